import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from './AppText';

/** A score with one decimal place, or a dash if `score` is null. */
export function ScoreText({score, ...textProps}) {
  const {formatScore} = useFormatters();
  return (
    <AppText variant="subtitle" {...textProps}>
      {formatScore(score)}
    </AppText>
  );
}
