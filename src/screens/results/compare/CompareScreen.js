import {compareEvaluations} from '@facetwise/domain/insights/comparison.js';
import {hasDifferentWeights} from '@facetwise/domain/insights/weights.js';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import {Card} from '../../../components/cards/Card';
import {FacetComparison} from '../../../components/charts/FacetComparison';
import {DifferentWeightsNotice} from '../../../components/feedback/DifferentWeightsNotice';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {Caption} from '../../../components/text/Caption';
import {AutomaticBack} from '../../../navigation/AutomaticBack';
import {selectEvaluation} from '../../../redux/selectors/evaluationSelectors';
import {selectPeopleById} from '../../../redux/selectors/personSelectors';
import {selectPosition} from '../../../redux/selectors/positionSelectors';
import {ComparedScores} from './ComparedScores';
import {LeadCard} from './LeadCard';

/** Numbers the `names` if two are equal, as for two evaluations of one person. */
function createSeriesNames(names) {
  return new Set(names).size === names.length ? names : names.map((name, index) => `${index + 1}. ${name}`);
}

export function CompareScreen({route}) {
  const {t, i18n} = useTranslation();
  const evaluations = useSelector(
    state => route.params.evaluationIds.map(id => selectEvaluation(state, id)),
    shallowEqual,
  );
  const position = useSelector(state => selectPosition(state, evaluations[0]?.positionId));
  const peopleById = useSelector(selectPeopleById);

  if (evaluations.includes(undefined)) {
    return <AutomaticBack />;
  }

  const people = evaluations.map(({personId}) => peopleById[personId]);
  const seriesNames = createSeriesNames(people.map(person => person.name));
  const comparison = compareEvaluations(evaluations, i18n.language);

  return (
    <Screen title={t('results.compare.title')} subtitle={position.title}>
      <ScreenScrollView>
        <ComparedScores evaluations={evaluations} people={people} seriesNames={seriesNames} />
        <LeadCard comparison={comparison} seriesNames={seriesNames} />
        {hasDifferentWeights(evaluations) && <DifferentWeightsNotice />}
        <Card title={t('results.byFacet')}>
          {comparison.sharedFacets.map(facet => (
            <FacetComparison key={facet.facetId} facet={facet} seriesNames={seriesNames} />
          ))}
          {comparison.unsharedFacetCount > 0 && (
            <Caption>{t('results.compare.unshared', {count: comparison.unsharedFacetCount})}</Caption>
          )}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
