import {getCalendarDate, parseCalendarDate} from '@facetwise/domain/dates.js';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../hooks/usePlatform';
import {useTheme} from '../../hooks/useTheme';
import {Column} from '../layout/Column';

/** An inline picker for a `YYYY-MM-DD` `value`. The native picker is reported to crash in a Modal, so never put it in a sheet. */
export function CalendarDatePicker({label, value, onChange}) {
  const {i18n} = useTranslation();
  const {isDark} = useTheme();
  const {DatePicker} = usePlatform();
  return (
    <Column align="center">
      <DatePicker
        accessibilityLabel={label}
        date={parseCalendarDate(value)}
        language={i18n.language}
        isDark={isDark}
        onDateChange={date => onChange(getCalendarDate(date))}
      />
    </Column>
  );
}
