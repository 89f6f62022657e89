import {useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Dropdown} from 'react-native-element-dropdown';
import {RADIUS, SPACING} from '../../constants/sizes';
import {useStyles} from '../../hooks/useStyles';
import {useTheme} from '../../hooks/useTheme';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../text/Icon';
import {Field} from './Field';
import {createInputStyles} from './Input';
import {RadioRow} from './RadioRow';

function renderChevron() {
  return <Icon name="chevron-down" size={22} />;
}

/** Picks one of `options` (`[{value, label}]`). */
export function DropdownField({label, placeholder, hint, error, options, value, onChange}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const inputStyles = useStyles(createInputStyles);
  const dropdownRef = useRef(null);
  const valueLabel = options.find(option => option.value === value)?.label ?? placeholder;

  function selectOption(option) {
    dropdownRef.current.close();
    onChange(option.value);
  }

  function openList() {
    Keyboard.dismiss();
    dropdownRef.current.open();
  }

  function renderOption(option, isSelected) {
    return (
      <View style={styles.option}>
        <RadioRow title={option.label} isSelected={isSelected} onPress={() => selectOption(option)} />
      </View>
    );
  }

  return (
    <Field label={label} hint={hint} error={error}>
      {/* The library's trigger and items have no accessibility role, so our own controls cover them. */}
      <View>
        <Dropdown
          ref={dropdownRef}
          // The default mode misplaces the list on Android.
          mode="modal"
          data={options}
          labelField="label"
          valueField="value"
          value={value}
          placeholder={placeholder}
          autoScroll={false}
          onChange={selectOption}
          renderItem={renderOption}
          renderRightIcon={renderChevron}
          activeColor={colors.primaryTint}
          backgroundColor={colors.backdrop}
          style={[inputStyles.box, Boolean(error) && inputStyles.invalidBox]}
          containerStyle={styles.list}
          placeholderStyle={[inputStyles.text, styles.placeholder]}
          selectedTextStyle={inputStyles.text}
          selectedTextProps={{numberOfLines: 1, 'aria-hidden': true}}
        />
        <Touchable label={`${label}: ${valueLabel}`} onPress={openList} style={StyleSheet.absoluteFill} />
      </View>
    </Field>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    list: {
      maxHeight: '70%',
      overflow: 'hidden',
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    option: {paddingHorizontal: SPACING.lg},
    placeholder: {color: colors.textSecondary},
  });
}
