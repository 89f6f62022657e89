import dayjs from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/pt-br';

const DATE_FORMATS = {
  en: {locale: 'en', withoutYear: 'MMM D', withYear: 'MMM D, YYYY', time: 'h:mm A'},
  pt: {locale: 'pt-br', withoutYear: 'D MMM', withYear: 'D MMM YYYY', time: 'HH:mm'},
  es: {locale: 'es', withoutYear: 'D MMM', withYear: 'D MMM YYYY', time: 'H:mm'},
};
const MISSING_SCORE_TEXT = '–';

/** Dates follow the app's `language`, and numbers the `decimalSeparator` of the phone's region. */
export function createFormatters({language, decimalSeparator}) {
  const {locale, withoutYear, withYear, time} = DATE_FORMATS[language];
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';

  function formatScore(score) {
    return score === null ? MISSING_SCORE_TEXT : score.toFixed(1).replace('.', decimalSeparator);
  }

  function formatScoreChange(scoreChange) {
    const sign = scoreChange > 0 ? '+' : '−';
    return scoreChange === 0 ? formatScore(0) : sign + formatScore(Math.abs(scoreChange));
  }

  function formatPercentage(percentage) {
    return `${percentage}%`.replace('.', decimalSeparator);
  }

  function formatCount(count) {
    return String(count).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  }

  // In the date functions, `date` is a calendar date or a timestamp. dayjs reads a calendar date as local time.
  function formatDate(date) {
    return dayjs(date).locale(locale).format(withYear);
  }

  /** Omits the year if it is the current one. */
  function formatShortDate(date) {
    return dayjs(date).isSame(dayjs(), 'year')
      ? dayjs(date).locale(locale).format(withoutYear)
      : formatDate(date);
  }

  function formatDateTime(date) {
    return `${formatShortDate(date)}, ${dayjs(date).format(time)}`;
  }

  return {
    formatScore,
    formatScoreChange,
    formatPercentage,
    formatCount,
    formatDate,
    formatShortDate,
    formatDateTime,
  };
}
