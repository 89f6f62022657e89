import {Icon} from '../text/Icon';

export function CheckboxIcon({isChecked, isDisabled = false}) {
  const color = isChecked && !isDisabled ? 'primaryText' : 'textSecondary';
  return <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={color} />;
}
