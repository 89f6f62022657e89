import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {Card} from '../../../components/cards/Card';
import {TopTabs} from '../../../components/headers/TopTabs';
import {CalendarDatePicker} from '../../../components/inputs/CalendarDatePicker';
import {useFormatters} from '../../../hooks/useFormatters';

const BOUND_NAMES = ['startDate', 'endDate'];

export function DateRangeCard({dateRange, onChange, onClear, onClose}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const [boundName, setBoundName] = useState('startDate');

  function getBoundLabel(name) {
    return t(`results.ranking.${name}`, {date: formatShortDate(dateRange[name])});
  }

  return (
    <Card>
      <TopTabs
        tabs={BOUND_NAMES.map(name => ({value: name, label: getBoundLabel(name)}))}
        value={boundName}
        onChange={setBoundName}
      />
      <CalendarDatePicker
        key={boundName}
        label={getBoundLabel(boundName)}
        value={dateRange[boundName]}
        onChange={date => onChange({...dateRange, [boundName]: date})}
      />
      <ButtonRow>
        <Button variant="outlined" label={t('results.ranking.allDates')} onPress={onClear} />
        <Button label={t('common.done')} onPress={onClose} />
      </ButtonRow>
    </Card>
  );
}
