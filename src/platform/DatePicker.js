import {StyleSheet} from 'react-native';
import NativeDatePicker from 'react-native-date-picker';

/** Mount one at a time: on Android, a picker that updates or unmounts removes the listeners of all others. */
export function DatePicker({date, onDateChange, language, isDark, accessibilityLabel}) {
  return (
    <NativeDatePicker
      mode="date"
      date={date}
      onDateChange={onDateChange}
      locale={language}
      theme={isDark ? 'dark' : 'light'}
      accessibilityLabel={accessibilityLabel}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center', maxWidth: '100%'},
});
