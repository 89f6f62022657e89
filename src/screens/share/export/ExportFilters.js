import {compareNames} from '@facetwise/domain/names.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SelectChip} from '../../../components/chips/SelectChip';
import {Row} from '../../../components/layout/Row';
import {selectPeriodLabels} from '../../../redux/selectors/evaluationSelectors';
import {selectPositionsById} from '../../../redux/selectors/positionSelectors';

const STATUSES = ['draft', 'complete', 'pending', 'submitted'];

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
    <Row gap="sm" isWrapping>
      {Object.entries(optionsByField).map(([field, options]) => (
        <SelectChip
          key={field}
          title={t(`files.export.filters.${field}.title`)}
          options={[{value: null, label: t(`files.export.filters.${field}.all`)}, ...options]}
          value={filters[field]}
          onChange={value => setFilter(field, value)}
        />
      ))}
    </Row>
  );
}
