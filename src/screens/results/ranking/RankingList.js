import {hasDifferentWeights} from '@facetwise/domain/insights/weights.js';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {MarkerLegend} from '../../../components/charts/MarkerLegend';
import {DifferentWeightsNotice} from '../../../components/feedback/DifferentWeightsNotice';
import {NoMatchState} from '../../../components/feedback/NoMatchState';
import {Column} from '../../../components/layout/Column';
import {ScreenList} from '../../../components/lists/ScreenList';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {useFormatters} from '../../../hooks/useFormatters';
import {ROUTES} from '../../../navigation/routeNames';
import {selectEmployeeAverage} from '../../../redux/selectors/insightSelectors';
import {selectPeopleById} from '../../../redux/selectors/personSelectors';
import {ComparisonFooter} from './ComparisonFooter';
import {RankCard} from './RankCard';
import {useComparisonSelection} from './useComparisonSelection';

export function RankingList({positionId, ranking, filterControls, onClearFilters}) {
  const {t} = useTranslation();
  const {formatScore} = useFormatters();
  const navigation = useNavigation();
  const peopleById = useFocusedSelector(selectPeopleById);
  const averageScore = useFocusedSelector(state => selectEmployeeAverage(state, positionId)?.score ?? null);
  const hasMixedWeights = useMemo(() => hasDifferentWeights(ranking), [ranking]);
  const selection = useComparisonSelection(ranking);

  function handleCardPress(evaluationId) {
    if (selection.isSelecting) {
      selection.toggleEvaluation(evaluationId);
    } else {
      navigation.navigate(ROUTES.EVALUATION_RESULT, {evaluationId});
    }
  }

  return (
    <>
      <ScreenList
        hasItemGap
        data={ranking}
        renderItem={({item: evaluation}) => (
          <RankCard
            evaluation={evaluation}
            person={peopleById[evaluation.personId]}
            averageScore={averageScore}
            isSelectable={selection.isSelecting}
            isSelected={selection.selectedIds.includes(evaluation.id)}
            onPress={() => handleCardPress(evaluation.id)}
          />
        )}
        ListHeaderComponent={
          <Column gap="sm">
            {filterControls}
            {hasMixedWeights && <DifferentWeightsNotice />}
            {averageScore !== null && ranking.length > 0 && (
              <MarkerLegend label={t('results.employeeAverageValue', {score: formatScore(averageScore)})} />
            )}
          </Column>
        }
        ListEmptyComponent={<NoMatchState onClear={onClearFilters} />}
      />
      <ComparisonFooter ranking={ranking} selection={selection} />
    </>
  );
}
