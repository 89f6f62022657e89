import {getCalendarDate, isCalendarDate, parseCalendarDate} from '@facetwise/domain/dates.js';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../hooks/usePlatform';
import {useTheme} from '../../hooks/useTheme';
import {Column} from '../layout/Column';

/** An inline picker for a `YYYY-MM-DD` `value`. The native picker is reported to crash in a Modal, so never put it in a sheet. */
export function CalendarDatePicker({label, value, onChange}) {
  const {i18n} = useTranslation();
  const {isDark} = useTheme();
  const {DatePicker} = usePlatform();

  function handleDateChange(date) {
    const calendarDate = getCalendarDate(date);
    // The year wheel reaches years before 1000, which no record can store.
    if (isCalendarDate(calendarDate)) {
      onChange(calendarDate);
    }
  }

  return (
    <Column align="center">
      <DatePicker
        accessibilityLabel={label}
        date={parseCalendarDate(value)}
        language={i18n.language}
        isDark={isDark}
        onDateChange={handleDateChange}
      />
    </Column>
  );
}
