import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  getCalendarDate,
  getQuarterLabel,
  isCalendarDate,
  isDateRangeReversed,
  isInDateRange,
  isTimestamp,
  parseCalendarDate,
} from './dates.js';

describe('getCalendarDate', () => {
  it('returns 31 March at 22:30 in São Paulo, when it is 1 April in UTC', () => {
    process.env.TZ = 'America/Sao_Paulo';
    assert.equal(getCalendarDate(new Date('2026-04-01T01:30:00Z')), '2026-03-31');
  });
});

describe('parseCalendarDate', () => {
  for (const timeZone of ['Pacific/Kiritimati', 'America/Sao_Paulo', 'Pacific/Pago_Pago']) {
    it(`keeps the day in ${timeZone}`, () => {
      process.env.TZ = timeZone;
      assert.equal(getCalendarDate(parseCalendarDate('2026-03-31')), '2026-03-31');
    });
  }
});

describe('isCalendarDate', () => {
  it('accepts 29 February of a leap year', () => {
    assert.equal(isCalendarDate('2028-02-29'), true);
  });

  for (const text of ['2026-02-29', '2026-02-30', '2026-13-01', '2026-01-00', '0000-01-01', '2026-1-1']) {
    it(`rejects ${text}`, () => {
      assert.equal(isCalendarDate(text), false);
    });
  }
});

describe('isTimestamp', () => {
  it('accepts the output of toISOString', () => {
    assert.equal(isTimestamp(new Date(0).toISOString()), true);
  });

  for (const text of ['2026-02-30T10:00:00Z', '2026-03-01T25:00:00Z', '2026-03-01T10:00:00']) {
    it(`rejects ${text}`, () => {
      assert.equal(isTimestamp(text), false);
    });
  }
});

describe('getQuarterLabel', () => {
  it('changes on the first day of a quarter', () => {
    assert.deepEqual(['2026-09-30', '2026-10-01'].map(getQuarterLabel), ['Q3 2026', 'Q4 2026']);
  });
});

describe('isInDateRange', () => {
  it('includes both bounds', () => {
    const dateRange = {startDate: '2026-03-01', endDate: '2026-03-31'};
    const dates = ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01'];
    assert.deepEqual(
      dates.filter(date => isInDateRange(date, dateRange)),
      ['2026-03-01', '2026-03-31'],
    );
  });
});

describe('isDateRangeReversed', () => {
  it('detects an endDate before the startDate', () => {
    assert.equal(isDateRangeReversed({startDate: '2026-06-30', endDate: '2026-04-01'}), true);
  });
});
