import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SwipeListView} from 'react-native-swipe-list-view';
import {RADIUS, SPACING} from '../../constants/sizes';
import {COMPACT_MAX_FONT_SCALE} from '../../constants/typography';
import {useStyles} from '../../hooks/useStyles';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';
import {CardList} from './CardList';

const DELETE_BUTTON_WIDTH = 84;

/** A CardList of records whose rows swipe to reveal Delete. Each row must also offer deletion without a swipe. */
export function SwipeToDeleteList({onDelete, ...listProps}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);

  function renderDeleteButton({item}, rowsByKey) {
    function handlePress() {
      rowsByKey[item.id].closeRow();
      onDelete(item);
    }

    return (
      <View aria-hidden style={styles.hiddenRow}>
        <Touchable
          testID="swipe-delete"
          label={t('common.delete')}
          tabIndex={-1}
          onPress={handlePress}
          style={styles.deleteButton}
        >
          <Icon name="trash-can-outline" size={20} color="onPrimary" />
          <AppText variant="chip" color="onPrimary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {t('common.delete')}
          </AppText>
        </Touchable>
      </View>
    );
  }

  return (
    <CardList
      List={SwipeListView}
      keyExtractor={item => item.id}
      renderHiddenItem={renderDeleteButton}
      rightOpenValue={-(DELETE_BUTTON_WIDTH + SPACING.md)}
      disableRightSwipe
      recalculateHiddenLayout
      useNativeDriver={false}
      {...listProps}
    />
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    hiddenRow: {flex: 1, alignItems: 'flex-end', padding: SPACING.xs},
    deleteButton: {
      flex: 1,
      width: DELETE_BUTTON_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.card,
      backgroundColor: colors.danger,
    },
  });
}
