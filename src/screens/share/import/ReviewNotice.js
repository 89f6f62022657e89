import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {useCountText} from '../useCountText';

/** Points to `count` decisions on another tab of a preview, if there are any. */
export function ReviewNotice({messageKey, count, onReview}) {
  const {t} = useTranslation();
  const getCountText = useCountText();
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={getCountText(messageKey, count)}
      action={{label: t('files.import.review'), onPress: onReview}}
    />
  );
}
