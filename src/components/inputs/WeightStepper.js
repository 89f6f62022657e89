import {MAX_WEIGHT, MIN_WEIGHT} from '@facetwise/domain/limits.js';
import {StyleSheet} from 'react-native';
import {AppText} from '../text/AppText';
import {Adjustable} from './Adjustable';

export function WeightStepper({label, weight, onChange}) {
  return (
    <Adjustable
      label={label}
      value={weight}
      valueText={String(weight)}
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
