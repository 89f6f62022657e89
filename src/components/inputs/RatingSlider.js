import {MAX_RATING, MIN_RATING, RATING_STEP} from '@facetwise/domain/limits.js';
import Slider from '@react-native-community/slider';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../../constants/sizes';
import {useTheme} from '../../hooks/useTheme';
import {Adjustable} from './Adjustable';

/** An unrated slider is grey with its thumb in the middle, so that it does not look like a rating of 0. */
const UNRATED_THUMB_VALUE = 50;

// The native slider reports floats.
function roundToStep(value) {
  return Math.round(value / RATING_STEP) * RATING_STEP;
}

/** `value` is null while unrated. `onDrag` reports each value during a drag, and `onChange` the final one. */
export function RatingSlider({label, value, isDragging, onDrag, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const thumbValue = value ?? UNRATED_THUMB_VALUE;
  const fillColor = value === null && !isDragging ? colors.track : colors.primaryText;
  const isSliding = useRef(false);

  function handleSlidingStart() {
    isSliding.current = true;
  }

  // A hardware keyboard or an assistive service changes the value with no `onSlidingComplete` to follow.
  function handleValueChange(newValue) {
    const reportValue = isSliding.current ? onDrag : onChange;
    reportValue(roundToStep(newValue));
  }

  function handleSlidingComplete(finalValue) {
    isSliding.current = false;
    onChange(roundToStep(finalValue));
  }

  return (
    <Adjustable
      label={label}
      value={thumbValue}
      valueText={value === null ? t('common.notRated') : `${value}%`}
      minimum={MIN_RATING}
      maximum={MAX_RATING}
      step={RATING_STEP}
      onChange={onChange}
      style={styles.track}
    >
      <Slider
        testID="rating-slider"
        importantForAccessibility="no"
        tapToSeek
        value={thumbValue}
        minimumValue={MIN_RATING}
        maximumValue={MAX_RATING}
        step={RATING_STEP}
        thumbSize={24}
        thumbTintColor={fillColor}
        minimumTrackTintColor={fillColor}
        maximumTrackTintColor={colors.track}
        onSlidingStart={handleSlidingStart}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
        style={styles.slider}
      />
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  track: {flex: 1, marginHorizontal: SPACING.sm},
  slider: {height: MIN_TOUCH_SIZE},
});
