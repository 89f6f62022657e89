import {useOpenSheet} from '../../hooks/useOpenSheet';
import {OptionSheet} from '../sheets/OptionSheet';
import {FilterChip} from './FilterChip';

/** A filter that picks one of `options` (`[{value, label}]`) in a sheet. It is highlighted unless at `defaultValue`. */
export function SelectChip({title, icon, options, value, defaultValue = null, onChange}) {
  const openSheet = useOpenSheet();
  const label = options.find(option => option.value === value)?.label ?? title;
  return (
    <FilterChip
      label={label}
      accessibilityLabel={`${title}: ${label}`}
      icon={icon}
      trailingIcon="chevron-down"
      isSelected={value !== defaultValue}
      onPress={() =>
        openSheet(<OptionSheet title={title} options={options} value={value} onChange={onChange} />)
      }
    />
  );
}
