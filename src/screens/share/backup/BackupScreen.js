import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '../../../components/buttons/Button';
import {IconDisc} from '../../../components/cards/IconDisc';
import {Notice} from '../../../components/feedback/Notice';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {Footer} from '../../../components/layout/Footer';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {selectEvaluations} from '../../../redux/selectors/evaluationSelectors';
import {selectFacets} from '../../../redux/selectors/facetSelectors';
import {selectPersonCount} from '../../../redux/selectors/personSelectors';
import {selectPositions} from '../../../redux/selectors/positionSelectors';
import {shareBackup} from '../../../redux/thunks/shareDataFiles';
import {useFileOpener} from '../import/useFileOpener';
import {RecordCounts} from '../RecordCounts';
import {TaskProgress} from '../tasks/TaskProgress';
import {useFileTask} from '../tasks/useFileTask';
import {BackupStatus} from './BackupStatus';

export function BackupScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {progress, errorMessage, runTask} = useFileTask();
  const openFile = useFileOpener(runTask);
  const counts = {
    evaluations: useFocusedSelector(selectEvaluations).length,
    people: useFocusedSelector(selectPersonCount),
    positions: useFocusedSelector(selectPositions).length,
    facets: useFocusedSelector(selectFacets).filter(facet => facet.custom).length,
  };

  function createBackup() {
    const texts = {fileLabel: t('files.fileLabels.backup'), subject: t('files.backup.subject')};
    runTask(reportProgress => dispatch(shareBackup(texts, reportProgress)), 'shareFailed');
  }

  return (
    <Screen title={t('files.backup.title')}>
      {progress ? (
        <TaskProgress title={t('files.progress.preparing')} progress={progress} />
      ) : (
        <>
          <ScreenScrollView>
            {errorMessage && <Notice tone="error" message={errorMessage} />}
            <BackupStatus title={t('files.backup.thisPhone')} />
            <RowGroup>
              <ListRow
                leading={<IconDisc icon="cellphone-arrow-down" accent="purple" />}
                title={t('files.backup.restore')}
                subtitle={t('files.backup.restoreDescription')}
                hasChevron
                onPress={openFile}
              />
            </RowGroup>
            <SectionHeader title={t('files.backup.contents')} />
            <RecordCounts counts={counts} />
            <Notice icon="shield-lock-outline" message={t('files.backup.privacy')} />
          </ScreenScrollView>
          <Footer>
            <Button icon="export-variant" label={t('files.backup.create')} onPress={createBackup} />
          </Footer>
        </>
      )}
    </Screen>
  );
}
