// A calendar date is a `YYYY-MM-DD` string. It has no time zone and is never converted through UTC.

const CALENDAR_DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
const CALENDAR_DATE_LENGTH = 'YYYY-MM-DD'.length;
const MONTHS_PER_QUARTER = 3;
const NOON_HOUR = 12;

function splitCalendarDate(calendarDate) {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return {year, month, day};
}

function padToTwoDigits(number) {
  return String(number).padStart(2, '0');
}

/** Returns the calendar date of `date` in the local time zone. */
export function getCalendarDate(date) {
  return `${date.getFullYear()}-${padToTwoDigits(date.getMonth() + 1)}-${padToTwoDigits(date.getDate())}`;
}

/** Returns local noon of `calendarDate`. Local midnight does not exist on some daylight-saving transitions. */
export function parseCalendarDate(calendarDate) {
  const {year, month, day} = splitCalendarDate(calendarDate);
  return new Date(year, month - 1, day, NOON_HOUR);
}

export function isCalendarDate(text) {
  if (!CALENDAR_DATE_PATTERN.test(text)) {
    return false;
  }
  const {year, month, day} = splitCalendarDate(text);
  return new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
}

/** Returns whether `text` is an ISO 8601 timestamp with a UTC offset. */
export function isTimestamp(text) {
  return (
    isCalendarDate(text.slice(0, CALENDAR_DATE_LENGTH)) && TIME_PATTERN.test(text.slice(CALENDAR_DATE_LENGTH))
  );
}

/** Returns the default periodLabel for `calendarDate`, such as `Q4 2026`. It is the same in every language. */
export function getQuarterLabel(calendarDate) {
  const {year, month} = splitCalendarDate(calendarDate);
  return `Q${Math.ceil(month / MONTHS_PER_QUARTER)} ${year}`;
}

/** Both bounds are inclusive, and a null bound is open. */
export function isInDateRange(calendarDate, {startDate, endDate}) {
  return (startDate === null || calendarDate >= startDate) && (endDate === null || calendarDate <= endDate);
}

export function isDateRangeReversed({startDate, endDate}) {
  return startDate !== null && endDate !== null && endDate < startDate;
}
