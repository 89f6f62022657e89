import {isScored} from '@facetwise/domain/evaluations.js';
import {hasDifferentWeights} from '@facetwise/domain/insights/weights.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card} from '../../../components/cards/Card';
import {PersonHeading} from '../../../components/cards/PersonHeading';
import {TrendChart} from '../../../components/charts/TrendChart';
import {StandardMark} from '../../../components/chips/StandardMark';
import {Caption} from '../../../components/text/Caption';
import {formatIdentification} from '../../../components/text/formatIdentification';
import {joinDetails} from '../../../components/text/joinDetails';
import {ScoreText} from '../../../components/text/ScoreText';
import {COMPACT_MAX_FONT_SCALE} from '../../../constants/typography';
import {selectPosition} from '../../../redux/selectors/positionSelectors';
import {DifferentWeightsNotice} from '../../../components/feedback/DifferentWeightsNotice';

const MAX_TREND_POINT_COUNT = 6;

/** `evaluations` are the person's, newest first. The trend covers the position of the latest score. */
export function PersonCard({person, evaluations}) {
  const {t} = useTranslation();
  const position = useSelector(state => selectPosition(state, person.positionId));
  const scoredEvaluations = evaluations.filter(isScored);
  const [latestEvaluation] = scoredEvaluations;
  const trendEvaluations = scoredEvaluations
    .filter(evaluation => evaluation.positionId === latestEvaluation.positionId)
    .slice(0, MAX_TREND_POINT_COUNT)
    .reverse();
  const identification = formatIdentification(person);

  return (
    <Card>
      <PersonHeading
        name={person.name}
        subtitle={joinDetails(t(`common.kind.${person.kind}`), position.title)}
        trailing={
          latestEvaluation && (
            <ScoreText
              variant="number"
              score={latestEvaluation.score}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            />
          )
        }
      >
        {identification ? <Caption>{identification}</Caption> : null}
        <StandardMark record={person} />
      </PersonHeading>
      {trendEvaluations.length > 1 && (
        <TrendChart points={trendEvaluations.map(({periodLabel, score}) => ({label: periodLabel, score}))} />
      )}
      {hasDifferentWeights(trendEvaluations) && <DifferentWeightsNotice />}
    </Card>
  );
}
