import {SectionList, StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {CardSegment} from './CardSegment';
import {ScreenList} from './ScreenList';

/** A ScreenList of `sections` (`[{key, data}]`), each a `renderHeader(section)` over a card of `renderRow(item)`. */
export function SectionCardList({renderHeader, renderRow, ...listProps}) {
  function renderItem({item, index, section}) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
        {renderRow(item, section)}
      </CardSegment>
    );
  }

  return (
    <ScreenList
      List={SectionList}
      stickySectionHeadersEnabled={false}
      renderItem={renderItem}
      renderSectionHeader={({section}) => <View style={styles.header}>{renderHeader(section)}</View>}
      renderSectionFooter={() => <View style={styles.footer} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: SPACING.xs, paddingBottom: SPACING.md},
  footer: {height: SPACING.md},
});
