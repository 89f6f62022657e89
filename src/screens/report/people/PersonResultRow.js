import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {NumberDisc} from '../../../components/cards/NumberDisc';
import {Chip} from '../../../components/chips/Chip';
import {Column} from '../../../components/layout/Column';
import {ListRow} from '../../../components/lists/ListRow';
import {Caption} from '../../../components/text/Caption';
import {formatIdentification} from '../../../components/text/formatIdentification';
import {joinDetails} from '../../../components/text/joinDetails';
import {ScoreText} from '../../../components/text/ScoreText';
import {COMPACT_MAX_FONT_SCALE} from '../../../constants/typography';
import {useFormatters} from '../../../hooks/useFormatters';
import {ROUTES} from '../../../navigation/routeNames';

export function PersonResultRow({result, filters, isAdjustedShown}) {
  const {personId, personName, positionId, positionTitle, rank, averageScore, evaluatorCount} = result;
  const {t} = useTranslation();
  const {formatScore} = useFormatters();
  const navigation = useNavigation();
  const kindText = t(`common.kind.${result.personKind}`);
  const identification = formatIdentification(result);
  const evaluatorCountText = t('report.evaluatorCount', {count: evaluatorCount});
  const scoreRangeText =
    evaluatorCount > 1 && `${formatScore(result.lowestScore)}–${formatScore(result.highestScore)}`;
  const details = joinDetails(scoreRangeText, identification);
  const adjustedText =
    isAdjustedShown && t('report.people.adjusted', {score: formatScore(result.adjustedScore)});
  const localText = result.origin === 'local' && t('report.people.local');

  return (
    <ListRow
      label={joinDetails(
        t('results.ranking.rank', {rank}),
        personName,
        formatScore(averageScore),
        adjustedText,
        evaluatorCountText,
        scoreRangeText,
        kindText,
        identification,
        localText,
      )}
      leading={<NumberDisc number={rank} isHighlighted={rank === 1} />}
      title={personName}
      subtitle={joinDetails(kindText, evaluatorCountText)}
      chip={localText && <Chip label={localText} />}
      trailing={
        <Column gap="none" align="flex-end">
          <ScoreText score={averageScore} />
          {adjustedText && <Caption maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>{adjustedText}</Caption>}
        </Column>
      }
      onPress={() =>
        navigation.navigate(ROUTES.PERSON_REPORT, {personId, personName, positionId, positionTitle, filters})
      }
    >
      {details ? <Caption numberOfLines={2}>{details}</Caption> : null}
    </ListRow>
  );
}
