import {compareNames} from '@facetwise/domain/names.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ChipRow} from '../../../components/chips/ChipRow';
import {FilterChip} from '../../../components/chips/FilterChip';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {selectPeriodLabels} from '../../../redux/selectors/evaluationSelectors';
import {selectPositionsById} from '../../../redux/selectors/positionSelectors';

const STATUSES = ['draft', 'complete', 'pending', 'submitted'];

/** Unlike SelectChip, it shows only `title` while `value` is null, so that three chips fit on one line. */
function CompactSelectChip(props) {
  const {title, options, value} = props;
  const openSheet = useOpenSheet();
  const valueLabel = options.find(option => option.value === value)?.label ?? title;
  return (
    <FilterChip
      label={value === null ? title : valueLabel}
      accessibilityLabel={`${title}: ${valueLabel}`}
      trailingIcon="chevron-down"
      isSelected={value !== null}
      onPress={() => openSheet(<OptionSheet {...props} />)}
    />
  );
}

export function ExportFilters({filtering: {allEvaluations, filters, setFilter}}) {
  const {t} = useTranslation();
  const positions = useSelector(selectPositionsById);
  const periodLabels = useSelector(selectPeriodLabels);
  const evaluatedPositionIds = new Set(allEvaluations.map(evaluation => evaluation.positionId));
  const optionsByField = {
    positionId: Object.values(positions)
      .filter(({id}) => evaluatedPositionIds.has(id) || id === filters.positionId)
      .map(({id, title}) => ({value: id, label: title}))
      .sort((first, second) => compareNames(first.label, second.label)),
    periodLabel: periodLabels.map(periodLabel => ({value: periodLabel, label: periodLabel})),
    status: STATUSES.map(status => ({value: status, label: t(`common.status.${status}`)})),
  };

  return (
    <ChipRow>
      {Object.entries(optionsByField).map(([field, options]) => (
        <CompactSelectChip
          key={field}
          title={t(`files.export.filters.${field}.title`)}
          options={[{value: null, label: t(`files.export.filters.${field}.all`)}, ...options]}
          value={filters[field]}
          onChange={value => setFilter(field, value)}
        />
      ))}
    </ChipRow>
  );
}
