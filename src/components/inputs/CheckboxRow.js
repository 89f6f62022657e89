import {ListRow} from '../lists/ListRow';
import {CheckboxIcon} from './CheckboxIcon';

/** A ListRow that toggles `isChecked`. */
export function CheckboxRow({isChecked, isDisabled = false, onChange, ...rowProps}) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      leading={<CheckboxIcon isChecked={isChecked} isDisabled={isDisabled} />}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
