import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/cards/Card';
import {Disc} from '../../../components/cards/Disc';
import {NumberDisc} from '../../../components/cards/NumberDisc';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {KindChip} from '../../../components/chips/KindChip';
import {CheckboxIcon} from '../../../components/inputs/CheckboxIcon';
import {ListRow} from '../../../components/lists/ListRow';
import {Caption} from '../../../components/text/Caption';
import {formatIdentification} from '../../../components/text/formatIdentification';
import {joinDetails} from '../../../components/text/joinDetails';
import {ScoreText} from '../../../components/text/ScoreText';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatAuthor} from '../formatAuthor';

export function RankCard({evaluation, person, averageScore, isSelectable, isSelected, onPress}) {
  const {rank, score, personKind} = evaluation;
  const {t} = useTranslation();
  const {formatScore, formatShortDate} = useFormatters();
  const subtitle = joinDetails(
    formatShortDate(evaluation.date),
    evaluation.periodLabel,

    formatAuthor(evaluation, t),
  );
  const identification = formatIdentification(person);
  const label = joinDetails(
    t('results.ranking.rank', {rank}),
    person.name,
    t(`common.kind.${personKind}`),
    formatScore(score),
    subtitle,
    identification,
  );
  const selectionProps = isSelectable ? {role: 'checkbox', 'aria-checked': isSelected, isSelected} : {};

  return (
    <Card label={label} onPress={onPress} style={styles.card} {...selectionProps}>
      <ListRow
        leading={
          isSelectable ? (
            <Disc color="transparent">
              <CheckboxIcon isChecked={isSelected} />
            </Disc>
          ) : (
            <NumberDisc number={rank} isHighlighted={rank === 1} />
          )
        }
        title={person.name}
        subtitle={subtitle}
        chip={<KindChip kind={personKind} />}
        trailing={<ScoreText score={score} />}
      >
        {identification ? <Caption numberOfLines={1}>{identification}</Caption> : null}
      </ListRow>
      <ProgressBar
        percentage={score}
        color={personKind === 'candidate' ? 'purple' : 'primaryText'}
        markerPercentage={averageScore}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // ListRow has its own vertical padding.
  card: {gap: 0, paddingTop: 0},
});
