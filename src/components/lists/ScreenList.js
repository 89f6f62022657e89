import {FlatList, StyleSheet} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {useScreenScrollProps} from '../layout/useScreenScrollProps';

/** Number of viewport heights that stay mounted. */
const WINDOW_SIZE = 7;

/** The virtualized list that fills a screen. With `hasItemGap`, items are separate cards. */
export function ScreenList({List = FlatList, hasAddButton = false, hasItemGap = false, ...listProps}) {
  const scrollProps = useScreenScrollProps({hasAddButton, gap: hasItemGap ? SPACING.md : 0});
  return (
    <List
      {...scrollProps}
      initialNumToRender={15}
      windowSize={WINDOW_SIZE}
      ListHeaderComponentStyle={!hasItemGap && styles.header}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {marginBottom: SPACING.md},
});
