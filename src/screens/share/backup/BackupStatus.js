import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {IconDisc} from '../../../components/cards/IconDisc';
import {Notice} from '../../../components/feedback/Notice';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectPhoneOnlyEvaluationCount} from '../../../redux/selectors/fileSelectors';
import {selectSettings} from '../../../redux/selectors/settingsSelectors';
import {useCountText} from '../useCountText';

/** When the last backup file was made, and a warning while evaluations have no other copy. */
export function BackupStatus({title, onPress}) {
  const {t} = useTranslation();
  const getCountText = useCountText();
  const {formatDateTime} = useFormatters();
  const {lastBackupAt} = useSelector(selectSettings);
  const phoneOnlyCount = useFocusedSelector(selectPhoneOnlyEvaluationCount);
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconDisc icon="backup-restore" accent="orange" />}
          title={title}
          subtitle={
            lastBackupAt
              ? t('files.backup.last', {date: formatDateTime(lastBackupAt)})
              : t('files.backup.never')
          }
          hasChevron={Boolean(onPress)}
          onPress={onPress}
        />
      </RowGroup>
      {phoneOnlyCount > 0 && (
        <Notice tone="warning" message={getCountText('files.backup.phoneOnly', phoneOnlyCount)} />
      )}
    </>
  );
}
