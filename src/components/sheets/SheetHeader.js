import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {BAR_MAX_FONT_SCALE} from '../../constants/typography';
import {useCloseSheet} from '../../hooks/useCloseSheet';
import {useStyles} from '../../hooks/useStyles';
import {IconButton} from '../buttons/IconButton';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';

export function SheetHeader({title}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const closeSheet = useCloseSheet();
  return (
    <Row gap="xs" style={styles.header}>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton icon="close" color="textPrimary" label={t('common.close')} onPress={closeSheet} />
    </Row>
  );
}

function createStyles({gutter}) {
  return StyleSheet.create({
    header: {paddingLeft: gutter, paddingRight: SPACING.xs},
    title: {flex: 1},
  });
}
