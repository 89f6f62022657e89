import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {useTheme} from '../../hooks/useTheme';
import {Column} from '../layout/Column';
import {Caption} from '../text/Caption';

export function LoadingState({graphic, message}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Column align="center" aria-live="polite" style={styles.container}>
      {graphic}
      <ActivityIndicator size={graphic ? 'small' : 'large'} color={colors.primaryText} />
      <Caption align="center">{message ?? t('common.loading')}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', padding: SPACING.xl},
});
