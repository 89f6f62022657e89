import {Children} from 'react';
import {View} from 'react-native';
import {CardSegment} from './CardSegment';

/** A card of a few fixed rows with dividers. Rows from data belong in a CardList. */
export function RowGroup({children}) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}
