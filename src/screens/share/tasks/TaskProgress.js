import {ActivityIndicator, StyleSheet} from 'react-native';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {CenteredMessage} from '../../../components/feedback/CenteredMessage';
import {Illustration} from '../../../components/illustrations/Illustration';
import {Column} from '../../../components/layout/Column';
import {Caption} from '../../../components/text/Caption';
import {CONTROL_HEIGHT, SPACING} from '../../../constants/sizes';
import {useFormatters} from '../../../hooks/useFormatters';
import {useTheme} from '../../../hooks/useTheme';

/** Fills a screen while a task of useFileTask runs. */
export function TaskProgress({title, message, progress}) {
  const {colors} = useTheme();
  const {formatPercentage} = useFormatters();
  const percentage = progress.fraction === null ? null : Math.round(progress.fraction * 100);
  const valueProps = percentage !== null && {
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percentage,
  };
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={title}
      {...valueProps}
      gap="xl"
      style={styles.container}
    >
      <CenteredMessage graphic={<Illustration name="files" />} title={title} message={message} />
      <Column gap="sm" style={styles.indicator}>
        {percentage === null ? (
          <ActivityIndicator color={colors.primaryText} />
        ) : (
          <>
            <ProgressBar percentage={percentage} />
            <Caption align="center">{formatPercentage(percentage)}</Caption>
          </>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center', padding: SPACING.xxl},
  indicator: {minHeight: CONTROL_HEIGHT},
});
