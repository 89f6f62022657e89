import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row} from '../../components/layout/Row';
import {RADIUS, SPACING} from '../../constants/sizes';
import {useStyles} from '../../hooks/useStyles';

export function PageIndicator({pageIndex, pageCount}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const label = t('settings.onboarding.page', {pageNumber: pageIndex + 1, pageCount});
  return (
    <Row gap="sm" justify="center" accessible aria-label={label} style={styles.row}>
      {Array.from({length: pageCount}, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </Row>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    row: {paddingTop: SPACING.sm, paddingBottom: SPACING.xl},
    dot: {width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.round, backgroundColor: colors.track},
    currentDot: {width: SPACING.xl, backgroundColor: colors.primaryText},
  });
}
