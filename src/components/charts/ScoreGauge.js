import {MAX_RATING} from '@facetwise/domain/limits.js';
import {useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useEntranceAnimation} from '../../hooks/useEntranceAnimation';
import {useFormatters} from '../../hooks/useFormatters';
import {useTheme} from '../../hooks/useTheme';
import {ReducedMotionContext} from '../../providers/ReducedMotionProvider';
import {Caption} from '../text/Caption';
import {ScoreText} from '../text/ScoreText';

const RADIUS = 100;
const STROKE_WIDTH = 16;
const CENTER = RADIUS + STROKE_WIDTH / 2;

/** An arc from the left end of the half circle over `fraction` of its length. */
function Arc({fraction, color}) {
  const {colors} = useTheme();
  const endX = CENTER - RADIUS * Math.cos(Math.PI * fraction);
  const endY = CENTER - RADIUS * Math.sin(Math.PI * fraction);
  return (
    <Path
      d={`M${CENTER - RADIUS} ${CENTER}A${RADIUS} ${RADIUS} 0 0 1 ${endX} ${endY}`}
      fill="none"
      stroke={colors[color]}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
    />
  );
}

// Animated cannot compute a path, so each frame is a render.
function AnimatedArc({fraction, color}) {
  const animatedProgress = useEntranceAnimation({durationMs: 700, useNativeDriver: false});
  const isMotionReduced = useContext(ReducedMotionContext);
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const listenerId = animatedProgress.addListener(({value}) => setProgress(value));
    return () => animatedProgress.removeListener(listenerId);
  }, [animatedProgress]);

  return <Arc fraction={isMotionReduced ? fraction : fraction * progress} color={color} />;
}

export function ScoreGauge({score}) {
  const {t} = useTranslation();
  const {formatScore} = useFormatters();

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatScore(score)} ${t('results.result.outOf')}`}
      style={styles.gauge}
    >
      <Svg width={2 * CENTER} height={CENTER + STROKE_WIDTH / 2}>
        <Arc fraction={1} color="track" />
        <AnimatedArc fraction={score / MAX_RATING} color="primaryText" />
      </Svg>
      <View style={styles.texts}>
        <ScoreText variant="display" score={score} maxFontSizeMultiplier={1} />
        <Caption maxFontSizeMultiplier={1}>{t('results.result.outOf')}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {alignSelf: 'center'},
  texts: {position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center'},
});
