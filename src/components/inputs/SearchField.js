import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../../constants/sizes';
import {useStyles} from '../../hooks/useStyles';
import {IconButton} from '../buttons/IconButton';
import {Icon} from '../text/Icon';
import {Input} from './Input';

export function SearchField({label, query, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <Input
        label={label}
        role="searchbox"
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="magnify" size={22} />
      </View>
      {query !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            size={20}
            label={t('common.search.clear')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    container: {justifyContent: 'center'},
    input: {paddingHorizontal: MIN_TOUCH_SIZE, backgroundColor: colors.surface},
    searchIcon: {position: 'absolute', left: SPACING.md, pointerEvents: 'none'},
    clearButton: {position: 'absolute', right: 0},
  });
}
