import {getCalendarDate, isDateRangeReversed} from '@facetwise/domain/dates.js';
import dayjs from 'dayjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipRow} from '../../../components/chips/ChipRow';
import {FilterChip} from '../../../components/chips/FilterChip';
import {FieldError} from '../../../components/inputs/FieldError';
import {useFormatters} from '../../../hooks/useFormatters';
import {DateRangeCard} from './DateRangeCard';

const ALL_DATES = {startDate: null, endDate: null};
const INITIAL_RANGE_MONTH_COUNT = 3;

export const NO_FILTERS = {kind: null, dateRange: ALL_DATES, isLatestOnly: false};

function createInitialDateRange() {
  const startDate = dayjs().subtract(INITIAL_RANGE_MONTH_COUNT, 'month').toDate();
  return {startDate: getCalendarDate(startDate), endDate: getCalendarDate(new Date())};
}

export function RankingFilters({filters: {dateRange, isLatestOnly}, onChange}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const [isEditingDates, setIsEditingDates] = useState(false);
  const hasDateRange = dateRange !== ALL_DATES;
  const datesText = hasDateRange
    ? `${formatShortDate(dateRange.startDate)} – ${formatShortDate(dateRange.endDate)}`
    : t('results.ranking.allDates');

  function toggleDateEditing() {
    if (hasDateRange) {
      setIsEditingDates(!isEditingDates);
    } else {
      onChange({dateRange: createInitialDateRange()});
      setIsEditingDates(true);
    }
  }

  return (
    <>
      <ChipRow>
        <FilterChip
          icon="calendar-blank-outline"
          label={datesText}
          accessibilityLabel={`${t('results.ranking.dateRange')}: ${datesText}`}
          isSelected={hasDateRange}
          onPress={toggleDateEditing}
        />
        <FilterChip
          icon={isLatestOnly && 'check'}
          label={t('results.ranking.latestOnly')}
          isSelected={isLatestOnly}
          onPress={() => onChange({isLatestOnly: !isLatestOnly})}
        />
      </ChipRow>
      {isDateRangeReversed(dateRange) && <FieldError message={t('results.ranking.reversedRange')} />}
      {hasDateRange && isEditingDates && (
        <DateRangeCard
          dateRange={dateRange}
          onChange={newDateRange => onChange({dateRange: newDateRange})}
          onClear={() => onChange({dateRange: ALL_DATES})}
          onClose={() => setIsEditingDates(false)}
        />
      )}
    </>
  );
}
