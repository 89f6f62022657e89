import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectWorkspace} from '../../redux/selectors/connectionSelectors';
import {selectUnpublishedChangeCount} from '../../redux/selectors/standardsSelectors';
import {selectPendingCount} from '../../redux/selectors/syncSelectors';

/** Returns the sentences that say what disconnecting does to this phone, or an empty string without a workspace. */
export function useDisconnectWarning() {
  const {t} = useTranslation();
  const workspace = useSelector(selectWorkspace);
  const pendingCount = useSelector(selectPendingCount);
  const changeCount = useSelector(selectUnpublishedChangeCount);

  if (!workspace) {
    return '';
  }
  const sentences = [
    t('account.disconnect.effect'),
    pendingCount > 0 && t('account.disconnect.pending', {count: pendingCount}),
    changeCount > 0 && t('account.disconnect.unpublished', {count: changeCount}),
  ];
  return sentences.filter(Boolean).join(' ');
}
