import {ListRow} from '../lists/ListRow';
import {Icon} from '../text/Icon';

/** A ListRow that toggles `isChecked`. */
export function CheckboxRow({isChecked, isDisabled = false, onChange, ...rowProps}) {
  const color = isChecked && !isDisabled ? 'primaryText' : 'textSecondary';
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      leading={<Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={color} />}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
