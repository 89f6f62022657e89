import {FlatList, StyleSheet} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {useCloseSheet} from '../../hooks/useCloseSheet';
import {useStyles} from '../../hooks/useStyles';
import {RadioRow} from '../inputs/RadioRow';
import {SheetHeader} from './SheetHeader';

/** Picks one of `options` (`[{value, label, description?}]`). `onChange` runs after the sheet has closed. */
export function OptionSheet({title, options, value, onChange}) {
  const styles = useStyles(createStyles);
  const closeSheet = useCloseSheet();
  return (
    <>
      <SheetHeader title={title} />
      <FlatList
        data={options}
        keyExtractor={option => JSON.stringify(option.value)}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        renderItem={({item: option}) => (
          <RadioRow
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => closeSheet(() => onChange(option.value))}
          />
        )}
      />
    </>
  );
}

function createStyles({gutter}) {
  return StyleSheet.create({
    content: {paddingHorizontal: gutter, paddingBottom: SPACING.lg},
  });
}
