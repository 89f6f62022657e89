import {MAX_RATING} from '@facetwise/domain/limits.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
// The package's root module requires a gradient library.
import {LineChart} from 'react-native-gifted-charts/dist/LineChart';
import {SPACING} from '../../constants/sizes';
import {TEXT_VARIANTS} from '../../constants/typography';
import {useFormatters} from '../../hooks/useFormatters';
import {useTheme} from '../../hooks/useTheme';
import {Caption} from '../text/Caption';
import {ScoreText} from '../text/ScoreText';

const PLOT_HEIGHT = 110;
const Y_AXIS_WIDTH = 32;
const Y_AXIS_STEP = 25;
const MAX_AXIS_MINIMUM = 50;

/** A line through `points` (`[{label, score}]`, oldest first). */
export function TrendChart({points}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatScore} = useFormatters();
  const [width, setWidth] = useState(0);
  const plotWidth = width - Y_AXIS_WIDTH;
  const spacing = plotWidth / points.length;
  const lowestScore = Math.min(...points.map(point => point.score));
  const axisMinimum = Math.min(MAX_AXIS_MINIMUM, Math.floor(lowestScore / Y_AXIS_STEP) * Y_AXIS_STEP);
  const scoresText = points.map(({label, score}) => `${label}: ${formatScore(score)}`).join('; ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('results.history.trend', {scores: scoresText})}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={styles.plot}>
        {width > 0 && (
          <LineChart
            // The chart computes its paths on mount.
            key={`${width} ${scoresText}`}
            data={points.map(({score}) => ({value: score}))}
            width={plotWidth}
            height={PLOT_HEIGHT}
            spacing={spacing}
            initialSpacing={spacing / 2}
            endSpacing={0}
            disableScroll
            yAxisOffset={axisMinimum}
            maxValue={MAX_RATING - axisMinimum}
            stepValue={Y_AXIS_STEP}
            noOfSections={(MAX_RATING - axisMinimum) / Y_AXIS_STEP}
            showFractionalValues={false}
            roundToDigits={0}
            yAxisLabelWidth={Y_AXIS_WIDTH}
            yAxisThickness={0}
            yAxisTextStyle={[TEXT_VARIANTS.axis, {color: colors.textSecondary}]}
            xAxisColor={colors.border}
            rulesType="solid"
            rulesColor={colors.border}
            color={colors.primaryText}
            thickness={2.5}
            dataPointsColor={colors.primaryText}
            dataPointsRadius={4.5}
            areaChart
            startFillColor={colors.primaryText}
            endFillColor={colors.primaryText}
            startOpacity={0.2}
            endOpacity={0.04}
          />
        )}
      </View>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.labels]}>
        {points.map(({score}, index) => (
          <ScoreText
            key={index}
            variant="chip"
            align="center"
            score={score}
            maxFontSizeMultiplier={1}
            style={[
              styles.label,
              {marginTop: (PLOT_HEIGHT * (MAX_RATING - score)) / (MAX_RATING - axisMinimum)},
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.labels}>
        {points.map(({label}, index) => (
          <Caption
            key={index}
            variant="axis"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {label}
          </Caption>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The top margin puts each point under its score.
  plot: {height: PLOT_HEIGHT + SPACING.lg, marginTop: SPACING.lg, pointerEvents: 'none'},
  labels: {flexDirection: 'row', paddingLeft: Y_AXIS_WIDTH},
  label: {flex: 1},
});
