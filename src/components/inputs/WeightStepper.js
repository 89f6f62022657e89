import {MAX_WEIGHT, MIN_WEIGHT} from '@facetwise/domain/limits.js';
import {StyleSheet} from 'react-native';
import {AppText} from '../text/AppText';
import {Adjustable} from './Adjustable';

/** `valueText` is what a screen reader announces for `weight`. */
export function WeightStepper({label, weight, valueText, onChange}) {
  return (
    <Adjustable
      label={label}
      value={weight}
      valueText={valueText}
      minimum={MIN_WEIGHT}
      maximum={MAX_WEIGHT}
      step={1}
      onChange={onChange}
      style={styles.weight}
    >
      <AppText variant="subtitle" align="center">
        {weight}
      </AppText>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  weight: {minWidth: 28},
});
