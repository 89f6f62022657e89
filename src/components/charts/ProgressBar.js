import {Animated, StyleSheet, View} from 'react-native';
import {RADIUS} from '../../constants/sizes';
import {useEntranceAnimation} from '../../hooks/useEntranceAnimation';
import {useStyles} from '../../hooks/useStyles';
import {useTheme} from '../../hooks/useTheme';

/**
 * A horizontal bar filled to `percentage`, with an optional mark at `markerPercentage`. It is decorative: the
 * adjacent text gives the value.
 */
export function ProgressBar({percentage, color = 'primaryText', markerPercentage = null}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const scaleX = useEntranceAnimation({durationMs: 500, useNativeDriver: true});
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View
        style={[
          styles.fill,
          {width: `${percentage}%`, backgroundColor: colors[color], transform: [{scaleX}]},
        ]}
      />
      {markerPercentage !== null && <View style={[styles.marker, {left: `${markerPercentage}%`}]} />}
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    track: {height: 8, borderRadius: RADIUS.round, backgroundColor: colors.track},
    fill: {height: 8, borderRadius: RADIUS.round, transformOrigin: 'left'},
    marker: {
      position: 'absolute',
      top: -4,
      width: 2,
      height: 16,
      marginLeft: -1,
      backgroundColor: colors.textPrimary,
    },
  });
}
