import {PERSON_KINDS} from '@facetwise/domain/schemas/fields.js';
import {useTranslation} from 'react-i18next';
import {ChipRow} from '../../components/chips/ChipRow';
import {SelectChip} from '../../components/chips/SelectChip';

/** `filters` is `{periodLabel, kind}`, where null matches all. */
export function ReportFilters({filters, periodLabels, onChange}) {
  const {t} = useTranslation();
  const periodOptions = [...new Set([null, ...periodLabels, filters.periodLabel])].map(value => ({
    value,
    label: value ?? t('report.allPeriods'),
  }));
  const kindOptions = [null, ...PERSON_KINDS].map(value => ({
    value,
    label: value ? t(`common.kinds.${value}`) : t('report.everyone'),
  }));
  return (
    <ChipRow>
      <SelectChip
        title={t('common.period')}
        options={periodOptions}
        value={filters.periodLabel}
        onChange={periodLabel => onChange({...filters, periodLabel})}
      />
      <SelectChip
        title={t('evaluator.personForm.kind')}
        options={kindOptions}
        value={filters.kind}
        onChange={kind => onChange({...filters, kind})}
      />
    </ChipRow>
  );
}
