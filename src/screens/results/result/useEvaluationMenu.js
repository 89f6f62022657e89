import {
  canDeleteEvaluation,
  canEditEvaluation,
  getEvaluationStatus,
  isImported,
} from '@facetwise/domain/evaluations.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {MenuSheet} from '../../../components/sheets/MenuSheet';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {ROUTES} from '../../../navigation/routeNames';
import {useEvaluationDeletion} from '../useEvaluationDeletion';

/** Returns a function that opens the menu of the scored `evaluation`. */
export function useEvaluationMenu(evaluation) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const openSheet = useOpenSheet();
  const confirmDeletion = useEvaluationDeletion();

  return function openMenu() {
    const {id: evaluationId, personId, positionId} = evaluation;
    const {syncQueue} = store.getState();
    const canEdit = canEditEvaluation(evaluation, syncQueue);
    const lockCause = isImported(evaluation) ? 'imported' : getEvaluationStatus(evaluation, syncQueue);
    const items = [
      canEdit && {
        icon: 'pencil-outline',
        label: t('results.result.correct'),
        onPress: () => navigation.navigate(ROUTES.RATING, {personId, evaluationId}),
      },
      {
        icon: 'podium',
        label: t('results.ranking.open'),
        onPress: () => navigation.navigate(ROUTES.RANKING, {positionId}, {pop: true}),
      },
      canDeleteEvaluation(evaluation, syncQueue) && {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => confirmDeletion(evaluation),
      },
    ];
    openSheet(
      <MenuSheet
        title={evaluation.periodLabel}
        lockReason={!canEdit && t(`results.result.readOnly.${lockCause}`)}
        items={items}
      />,
    );
  };
}
