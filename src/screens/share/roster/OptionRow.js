import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/chips/Chip';
import {ListRow} from '../../../components/lists/ListRow';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {joinDetails} from '../../../components/text/joinDetails';
import {useOpenSheet} from '../../../hooks/useOpenSheet';

/** A row that picks one of `options` in a sheet. It asks for a choice while no option has `value`. */
export function OptionRow({title, options, value, onChange}) {
  const {t} = useTranslation();
  const openSheet = useOpenSheet();
  const selectedOption = options.find(option => option.value === value);
  const subtitle = selectedOption && joinDetails(selectedOption.label, selectedOption.description);
  return (
    <ListRow
      label={`${title}: ${subtitle ?? t('roster.options.choose')}`}
      title={title}
      titleVariant="label"
      subtitle={subtitle}
      chip={!selectedOption && <Chip tone="yellow" label={t('roster.options.choose')} />}
      hasChevron
      onPress={() =>
        openSheet(<OptionSheet title={title} options={options} value={value} onChange={onChange} />)
      }
    />
  );
}
