import {ScrollView, StyleSheet, View} from 'react-native';
import {HEADER_BORDER_WIDTH, MIN_TOUCH_SIZE, SPACING} from '../../constants/sizes';
import {useStyles} from '../../hooks/useStyles';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';

/** `tabs` is `[{value, label}]`. They scroll sideways if a large font makes them wider than the screen. */
export function TopTabs({tabs, value, onChange}) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.label}
              role="tab"
              label={tab.label}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'primaryText' : 'textSecondary'}
              >
                {tab.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    bar: {
      // Covers the border of the header above, so that both look like one bar.
      marginTop: -HEADER_BORDER_WIDTH,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    tabs: {flexGrow: 1},
    tab: {
      flexGrow: 1,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
      borderBottomWidth: 3,
      borderBottomColor: colors.transparent,
    },
    selectedTab: {borderBottomColor: colors.primaryText},
  });
}
