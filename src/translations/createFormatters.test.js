import {createFormatters} from './createFormatters';

const english = createFormatters({language: 'en', decimalSeparator: '.'});
const portuguese = createFormatters({language: 'pt', decimalSeparator: ','});

beforeAll(() => jest.useFakeTimers({now: new Date(2026, 11, 14)}));
afterAll(() => jest.useRealTimers());

it.each([
  ['formatScore', 76, '76.0', '76,0'],
  ['formatScore', 0, '0.0', '0,0'],
  ['formatScore', null, '–', '–'],
  ['formatScoreChange', 4.5, '+4.5', '+4,5'],
  ['formatScoreChange', -4, '−4.0', '−4,0'],
  ['formatScoreChange', 0, '0.0', '0,0'],
  ['formatPercentage', 80, '80%', '80%'],
  ['formatPercentage', 33.3, '33.3%', '33,3%'],
  ['formatCount', 20000, '20,000', '20.000'],
  ['formatDate', '2026-03-31', 'Mar 31, 2026', '31 mar 2026'],
  ['formatShortDate', '2026-01-01', 'Jan 1', '1 jan'],
  ['formatShortDate', '2025-12-31', 'Dec 31, 2025', '31 dez 2025'],
  ['formatDateTime', '2026-03-31T22:30:00', 'Mar 31, 10:30 PM', '31 mar, 22:30'],
])(
  '%s(%j) is %j in English and %j in Portuguese',
  (functionName, value, expectedEnglish, expectedPortuguese) => {
    expect(english[functionName](value)).toBe(expectedEnglish);
    expect(portuguese[functionName](value)).toBe(expectedPortuguese);
  },
);
