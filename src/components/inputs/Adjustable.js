import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {StepButton} from '../buttons/StepButton';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Puts − and + buttons around `children`, which screen readers see as one adjustable element. */
export function Adjustable({label, value, valueText, minimum, maximum, step, onChange, style, children}) {
  const {t} = useTranslation();

  function changeValueBy(difference) {
    onChange(Math.min(maximum, Math.max(minimum, value + difference)));
  }

  return (
    <View style={styles.row}>
      <StepButton
        icon="minus"
        label={t('common.decrease', {label})}
        isDisabled={value <= minimum}
        onPress={() => changeValueBy(-step)}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          changeValueBy(nativeEvent.actionName === 'increment' ? step : -step)
        }
        style={style}
      >
        {children}
      </View>
      <StepButton
        icon="plus"
        label={t('common.increase', {label})}
        isDisabled={value >= maximum}
        onPress={() => changeValueBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding of the buttons' touch targets.
  row: {flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.xs},
});
