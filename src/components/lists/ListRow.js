import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {useTheme} from '../../hooks/useTheme';
import {Touchable} from '../buttons/Touchable';
import {Row} from '../layout/Row';
import {Icon} from '../text/Icon';
import {TitleBlock} from '../text/TitleBlock';

const MAX_LINE_COUNT = 3;

/**
 * From left to right: `leading`, the title block, `chip`, `trailing`, a chevron and `accessory`, which is a separate
 * control. `chip` moves under the title in a compact layout or with `isChipBelow`, and `trailing` in a single-column
 * layout. With `onPress` the row is a Touchable, labelled with its title and subtitle unless `label` is given.
 */
export function ListRow({
  leading,
  title,
  subtitle,
  titleVariant,
  titleColor,
  chip,
  isChipBelow = false,
  trailing,
  hasChevron = false,
  accessory,
  children,
  ...touchableProps
}) {
  const {isCompact, isSingleColumn} = useTheme();
  const isChipInline = !isChipBelow && !isCompact;
  const stackedChip = !isChipInline && chip;
  const stackedTrailing = isSingleColumn && trailing;
  const content = (
    <>
      {leading}
      <TitleBlock
        title={title}
        subtitle={subtitle}
        titleVariant={titleVariant}
        titleColor={titleColor}
        maxLineCount={MAX_LINE_COUNT}
      >
        {children}
        {(stackedChip || stackedTrailing) && (
          <Row gap="sm" isWrapping style={styles.stackedRow}>
            {stackedTrailing}
            {stackedChip}
          </Row>
        )}
      </TitleBlock>
      {isChipInline && chip}
      {!isSingleColumn && trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} />
        </View>
      )}
    </>
  );
  return (
    <View style={styles.container}>
      {touchableProps.onPress ? (
        <Touchable label={subtitle ? `${title}, ${subtitle}` : title} {...touchableProps} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row', alignItems: 'center'},
  row: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  stackedRow: {marginTop: SPACING.xs},
  chevron: {marginHorizontal: -SPACING.xs},
});
