import {useTranslation} from 'react-i18next';
import {DropdownField} from './DropdownField';

/** A DropdownField whose value is the id of one of `positions`. */
export function PositionField({positions, ...fieldProps}) {
  const {t} = useTranslation();
  return (
    <DropdownField
      placeholder={t('profiler.positions.choose')}
      options={positions.map(({id, title}) => ({value: id, label: title}))}
      {...fieldProps}
    />
  );
}
