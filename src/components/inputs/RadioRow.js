import {ListRow} from '../lists/ListRow';
import {Icon} from '../text/Icon';

/** A ListRow that is one of several exclusive choices. */
export function RadioRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      titleVariant="label"
      leading={
        isSelected ? <Icon name="radiobox-marked" color="primaryText" /> : <Icon name="radiobox-blank" />
      }
      {...rowProps}
    />
  );
}
