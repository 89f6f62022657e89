import dayjs from 'dayjs';

const MONTH_COUNT = 12;
const YEARS_AROUND_SELECTION = 10;

function createRange(firstValue, length) {
  return Array.from({length}, (_, index) => firstValue + index);
}

/** The three columns of the phone's inline picker, as selects in the order of `language`. */
export function DatePicker({date, onDateChange, language, isDark, accessibilityLabel}) {
  const selectedDay = dayjs(date);
  const monthFormat = new Intl.DateTimeFormat(language, {month: 'long'});
  const columnsByType = {
    day: {unit: 'date', values: createRange(1, selectedDay.daysInMonth()), formatValue: String},
    month: {
      unit: 'month',
      values: createRange(0, MONTH_COUNT),
      formatValue: monthIndex => monthFormat.format(selectedDay.month(monthIndex).toDate()),
    },
    year: {
      unit: 'year',
      values: createRange(selectedDay.year() - YEARS_AROUND_SELECTION, 2 * YEARS_AROUND_SELECTION + 1),
      formatValue: String,
    },
  };
  const columns = new Intl.DateTimeFormat(language)
    .formatToParts(date)
    .filter(({type}) => type in columnsByType)
    .map(({type}) => ({type, ...columnsByType[type]}));
  const colorScheme = isDark ? 'dark' : 'light';

  return (
    <div className="date-picker" role="group" aria-label={accessibilityLabel} style={{colorScheme}}>
      {columns.map(({type, unit, values, formatValue}) => (
        <select
          key={type}
          aria-label={type}
          value={selectedDay.get(unit)}
          onChange={event => onDateChange(selectedDay.set(unit, Number(event.target.value)).toDate())}
        >
          {values.map(value => (
            <option key={value} value={value}>
              {formatValue(value)}
            </option>
          ))}
        </select>
      ))}
    </div>
  );
}
