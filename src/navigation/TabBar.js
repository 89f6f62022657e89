import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../components/buttons/Touchable';
import {AppText} from '../components/text/AppText';
import {Icon} from '../components/text/Icon';
import {SPACING} from '../constants/sizes';
import {COMPACT_MAX_FONT_SCALE} from '../constants/typography';
import {useStyles} from '../hooks/useStyles';
import {ROUTES} from './routeNames';

const TAB_ICONS = {
  [ROUTES.PROFILER]: 'tune-variant',
  [ROUTES.EVALUATOR]: 'account-star-outline',
  [ROUTES.SHARE]: 'share-variant-outline',
};

export function TabBar({state, navigation, insets}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryText' : 'textSecondary';
        const label = t(`common.tabs.${route.name}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[route.name]} size={26} color={color} />
            <AppText
              variant={isSelected ? 'chip' : 'tab'}
              color={color}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: {flex: 1, alignItems: 'center', paddingVertical: SPACING.sm},
  });
}
