import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {CONTROL_HEIGHT, RADIUS, SPACING} from '../../constants/sizes';
import {INPUT_FONT} from '../../constants/typography';
import {useStyles} from '../../hooks/useStyles';
import {useTheme} from '../../hooks/useTheme';

/** A themed TextInput. `label` is for accessibility only; TextField also shows it. */
export function Input({label, hasError = false, onBlur, style, ...inputProps}) {
  const {colors} = useTheme();
  const styles = useStyles(createInputStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      // A multiline input grows instead of scrolling, so that iOS keeps the caret above the keyboard.
      scrollEnabled={!inputProps.multiline}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      style={[
        styles.box,
        styles.text,
        inputProps.multiline && styles.multiline,
        isFocused && styles.focusedBox,
        hasError && styles.invalidBox,
        style,
      ]}
      {...inputProps}
    />
  );
}

export function createInputStyles({colors}) {
  return StyleSheet.create({
    box: {
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: SPACING.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      backgroundColor: colors.input,
    },
    focusedBox: {borderColor: colors.primaryText, backgroundColor: colors.primaryTint},
    invalidBox: {borderColor: colors.errorText},
    text: {...INPUT_FONT, color: colors.textPrimary},
    multiline: {paddingTop: SPACING.md, paddingBottom: SPACING.md, verticalAlign: 'top'},
  });
}
