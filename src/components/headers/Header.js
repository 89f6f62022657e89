import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_BORDER_WIDTH, SPACING} from '../../constants/sizes';
import {BAR_MAX_FONT_SCALE} from '../../constants/typography';
import {useStyles} from '../../hooks/useStyles';
import {IconButton} from '../buttons/IconButton';
import {AppText} from '../text/AppText';
import {Caption} from '../text/Caption';
import {HelpButton} from './HelpButton';

/** `actions` is `[{icon, label, onPress}]`, where a falsy entry is skipped. Help always follows them. */
export function Header({title, subtitle, actions = [], isRoot = false, hasBorder}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        isRoot && styles.rootHeader,
        hasBorder && styles.border,
        {paddingTop: insets.top},
      ]}
    >
      {!isRoot && (
        <IconButton
          icon="chevron-left"
          size={30}
          color="textPrimary"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isRoot ? 'title' : 'subtitle'}
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <Caption numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {subtitle}
          </Caption>
        ) : null}
      </View>
      {actions.filter(Boolean).map(action => (
        <IconButton key={action.icon} {...action} />
      ))}
      <HelpButton />
    </View>
  );
}

function createStyles({colors, gutter}) {
  return StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACING.xs,
      backgroundColor: colors.surface,
    },
    rootHeader: {paddingLeft: gutter},
    border: {borderBottomWidth: HEADER_BORDER_WIDTH, borderBottomColor: colors.border},
    titles: {flex: 1, minHeight: 56, justifyContent: 'center', paddingVertical: SPACING.xs},
  });
}
