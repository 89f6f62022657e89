import {getScoredFacets} from '@facetwise/domain/evaluations.js';
import {findLargestPotentialGain} from '@facetwise/domain/insights/evaluationInsights.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card} from '../../../components/cards/Card';
import {InsightCard} from '../../../components/cards/InsightCard';
import {Footer} from '../../../components/layout/Footer';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {AppText} from '../../../components/text/AppText';
import {joinDetails} from '../../../components/text/joinDetails';
import {SubmitButton} from '../../../components/workspace/SubmitButton';
import {SubmitNotice} from '../../../components/workspace/SubmitNotice';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {useFormatters} from '../../../hooks/useFormatters';
import {AutomaticBack} from '../../../navigation/AutomaticBack';
import {selectEvaluation} from '../../../redux/selectors/evaluationSelectors';
import {selectEvaluationInsights} from '../../../redux/selectors/insightSelectors';
import {selectPerson} from '../../../redux/selectors/personSelectors';
import {selectPosition} from '../../../redux/selectors/positionSelectors';
import {FacetScoresCard} from './FacetScoresCard';
import {NextPersonCard} from './NextPersonCard';
import {ScoreCard} from './ScoreCard';
import {SharePdfButton} from './SharePdfButton';
import {useEvaluationMenu} from './useEvaluationMenu';

function EvaluationResult({evaluation, shouldOfferNextPerson}) {
  const {t, i18n} = useTranslation();
  const {formatScore} = useFormatters();
  const person = useSelector(state => selectPerson(state, evaluation.personId));
  const position = useSelector(state => selectPosition(state, evaluation.positionId));
  const insights = useFocusedSelector(state => selectEvaluationInsights(state, evaluation));
  const openMenu = useEvaluationMenu(evaluation);
  const scoredFacets = getScoredFacets(evaluation, i18n.language);
  const largestGain = findLargestPotentialGain(scoredFacets);

  return (
    <Screen
      title={person.name}
      subtitle={joinDetails(position.title, evaluation.periodLabel)}
      actions={[{icon: 'dots-vertical', label: t('common.moreActions'), onPress: openMenu}]}
      footer={
        <Footer>
          <SharePdfButton evaluation={evaluation} person={person} positionTitle={position.title} />
          <SubmitButton evaluationId={evaluation.id} />
        </Footer>
      }
    >
      <ScreenScrollView>
        <SubmitNotice evaluationId={evaluation.id} />
        <ScoreCard evaluation={evaluation} insights={insights} />
        {shouldOfferNextPerson && <NextPersonCard evaluation={evaluation} />}
        <FacetScoresCard scoredFacets={scoredFacets} employeeAverage={insights.employeeAverage} />
        {largestGain && (
          <InsightCard
            icon="trending-up"
            accent="yellow"
            title={t('results.result.mostToGain', {name: largestGain.facetName})}
            description={t('results.result.potentialGain', {points: formatScore(largestGain.potentialGain)})}
          />
        )}
        {evaluation.comment !== '' && (
          <Card title={t('evaluator.rating.comment')}>
            <AppText selectable>{evaluation.comment}</AppText>
          </Card>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function EvaluationResultScreen({route}) {
  const {evaluationId, shouldOfferNextPerson} = route.params;
  const evaluation = useSelector(state => selectEvaluation(state, evaluationId));
  return evaluation ? (
    <EvaluationResult evaluation={evaluation} shouldOfferNextPerson={shouldOfferNextPerson} />
  ) : (
    <AutomaticBack />
  );
}
