import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../../components/buttons/Button';
import {showToast} from '../../../components/feedback/showToast';
import {TopTabs} from '../../../components/headers/TopTabs';
import {Footer} from '../../../components/layout/Footer';
import {Screen} from '../../../components/layout/Screen';
import {useSelection} from '../../../hooks/useSelection';
import {selectProfiledPositions} from '../../../redux/selectors/positionSelectors';
import {TaskProgress} from '../tasks/TaskProgress';
import {useCountText} from '../useCountText';
import {EvaluationPicker} from './EvaluationPicker';
import {ProfilePicker} from './ProfilePicker';
import {useEvaluationFilters} from './useEvaluationFilters';
import {useExport} from './useExport';

const TABS = ['evaluations', 'profiles'];

/** The optional route param `positionId` limits the initial selection to one position. */
export function ExportScreen({route}) {
  const positionId = route.params?.positionId ?? null;
  const {t} = useTranslation();
  const getCountText = useCountText();
  const [tab, setTab] = useState('evaluations');
  const filtering = useEvaluationFilters(positionId);
  const positions = useSelector(selectProfiledPositions);
  const evaluationSelection = useSelection({isSelectedByDefault: true});
  const positionSelection = useSelection({
    isSelectedByDefault: positionId === null,
    initialExceptions: positions.filter(({id}) => id === positionId),
  });
  const {progress, errorMessage, startExport} = useExport();

  useEffect(() => {
    if (errorMessage) {
      showToast(errorMessage, 'error');
    }
  }, [errorMessage]);

  if (progress) {
    return (
      <Screen title={t('files.export.title')}>
        <TaskProgress title={t('files.progress.preparing')} progress={progress} />
      </Screen>
    );
  }

  const isProfilesOnly = tab === 'profiles';
  const hasRecords = (isProfilesOnly ? positions : filtering.allEvaluations).length > 0;
  const selectedRecords = isProfilesOnly
    ? positions.filter(positionSelection.isSelected)
    : filtering.evaluations.filter(evaluationSelection.isSelected);
  const isEmpty = selectedRecords.length === 0;

  function handleExport() {
    startExport(
      isProfilesOnly
        ? {evaluations: [], positionIds: selectedRecords.map(position => position.id)}
        : {
            evaluations: selectedRecords,
            positionIds: [...new Set(selectedRecords.map(evaluation => evaluation.positionId))],
          },
    );
  }

  const tabs = TABS.map(value => ({value, label: t(`files.export.${value}.tab`)}));
  return (
    <Screen
      title={t('files.export.title')}
      headerContent={<TopTabs tabs={tabs} value={tab} onChange={setTab} />}
    >
      {isProfilesOnly ? (
        <ProfilePicker positions={positions} selection={positionSelection} />
      ) : (
        <EvaluationPicker filtering={filtering} selection={evaluationSelection} />
      )}
      {hasRecords && (
        <Footer hint={isEmpty && t(`files.export.${tab}.hint`)}>
          <Button
            label={
              isEmpty ? t('common.export') : getCountText(`files.export.${tab}.start`, selectedRecords.length)
            }
            isDisabled={isEmpty}
            onPress={handleExport}
          />
        </Footer>
      )}
    </Screen>
  );
}
