import {SIGN_IN_CODE_LENGTH} from '@facetwise/domain/limits.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {createInputStyles} from '../../../components/inputs/Input';
import {AppText} from '../../../components/text/AppText';
import {SPACING} from '../../../constants/sizes';
import {COMPACT_MAX_FONT_SCALE} from '../../../constants/typography';
import {useStyles} from '../../../hooks/useStyles';

const MAX_CELL_WIDTH = 48;
const CELL_HEIGHT = 56;

export function CodeInput({code, hasError, onChange}) {
  const {t} = useTranslation();
  const inputStyles = useStyles(createInputStyles);

  function renderCell({index, symbol, isFocused}) {
    return (
      <View
        key={index}
        aria-hidden
        style={[
          inputStyles.box,
          styles.cell,
          isFocused && inputStyles.focusedBox,
          hasError && inputStyles.invalidBox,
        ]}
      >
        <AppText variant="headline" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {symbol}
        </AppText>
      </View>
    );
  }

  return (
    <CodeField
      aria-label={t('account.code.label')}
      value={code}
      cellCount={SIGN_IN_CODE_LENGTH}
      // The library's default limit would truncate pasted text such as "481 072" before it is filtered.
      maxLength={undefined}
      onChangeText={text => onChange(text.replace(/\D/g, ''))}
      autoFocus
      caretHidden={code !== ''}
      keyboardType="number-pad"
      textContentType="oneTimeCode"
      rootStyle={styles.cells}
      renderCell={renderCell}
    />
  );
}

const styles = StyleSheet.create({
  cells: {justifyContent: 'center', gap: SPACING.sm},
  cell: {
    flex: 1,
    maxWidth: MAX_CELL_WIDTH,
    height: CELL_HEIGHT,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
