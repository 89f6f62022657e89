import {groupBy} from '@facetwise/domain/collections.js';
import {isScored} from '@facetwise/domain/evaluations.js';
import {compareNames} from '@facetwise/domain/names.js';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {StatusChip} from '../../../components/chips/StatusChip';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {NoMatchState} from '../../../components/feedback/NoMatchState';
import {CheckboxRow} from '../../../components/inputs/CheckboxRow';
import {Column} from '../../../components/layout/Column';
import {RowGroup} from '../../../components/lists/RowGroup';
import {SectionCardList} from '../../../components/lists/SectionCardList';
import {AppText} from '../../../components/text/AppText';
import {joinDetails} from '../../../components/text/joinDetails';
import {useFormatters} from '../../../hooks/useFormatters';
import {ROUTES} from '../../../navigation/routeNames';
import {selectPositionsById} from '../../../redux/selectors/positionSelectors';
import {ExportFilters} from './ExportFilters';
import {SelectionHeader} from './SelectionHeader';

function createSections(evaluations, positions) {
  return [...groupBy(evaluations, evaluation => evaluation.positionId)]
    .map(([positionId, data]) => ({key: positionId, title: positions[positionId].title, data}))
    .sort((first, second) => compareNames(first.title, second.title));
}

function EvaluationRow({evaluation, selection}) {
  const {formatScore, formatShortDate} = useFormatters();
  const {personName, periodLabel, date, evaluatorName, status, score} = evaluation;
  return (
    <CheckboxRow
      title={personName}
      subtitle={joinDetails(periodLabel, formatShortDate(date), evaluatorName)}
      chip={status !== 'complete' && <StatusChip status={status} />}
      isChipBelow={isScored(evaluation)}
      trailing={isScored(evaluation) && <AppText variant="subtitle">{formatScore(score)}</AppText>}
      isChecked={selection.isSelected(evaluation)}
      onChange={isChecked => selection.setSelected([evaluation], isChecked)}
    />
  );
}

function SelectAllRow({evaluations, selection}) {
  const {t} = useTranslation();
  return (
    <RowGroup>
      <CheckboxRow
        title={t('common.selectAll')}
        titleVariant="label"
        isChecked={evaluations.every(selection.isSelected)}
        onChange={isChecked => selection.setSelected(evaluations, isChecked)}
      />
    </RowGroup>
  );
}

/** `filtering` is from useEvaluationFilters, and `selection` from useSelection. */
export function EvaluationPicker({filtering, selection}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const positions = useSelector(selectPositionsById);
  const {allEvaluations, evaluations, clearFilters} = filtering;
  const sections = useMemo(() => createSections(evaluations, positions), [evaluations, positions]);

  if (allEvaluations.length === 0) {
    return (
      <EmptyState
        illustration="rating"
        title={t('files.export.noEvaluations.title')}
        message={t('files.export.noEvaluations.message')}
        action={{
          label: t('files.success.viewPeople'),
          onPress: () => navigation.popTo(ROUTES.TABS, {screen: ROUTES.EVALUATOR}),
        }}
      />
    );
  }

  return (
    <SectionCardList
      sections={sections}
      renderHeader={({title, data}) => <SelectionHeader title={title} records={data} selection={selection} />}
      renderRow={evaluation => <EvaluationRow evaluation={evaluation} selection={selection} />}
      ListHeaderComponent={
        <Column>
          <ExportFilters filtering={filtering} />
          {sections.length > 1 && <SelectAllRow evaluations={evaluations} selection={selection} />}
        </Column>
      }
      ListEmptyComponent={<NoMatchState onClear={clearFilters} />}
    />
  );
}
