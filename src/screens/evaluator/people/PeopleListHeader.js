import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {StatCard} from '../../../components/cards/StatCard';
import {TileRow} from '../../../components/cards/TileRow';
import {ChipRow} from '../../../components/chips/ChipRow';
import {SelectChip} from '../../../components/chips/SelectChip';
import {SearchField} from '../../../components/inputs/SearchField';
import {Column} from '../../../components/layout/Column';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {selectTeamFilter} from '../../../redux/selectors/peopleListSelectors';
import {selectTeams} from '../../../redux/selectors/personSelectors';
import {updateSettings} from '../../../redux/slices/settingsSlice';

const PROGRESS_CARDS = [
  {progress: 'done', icon: 'check', accent: 'green'},
  {progress: 'draft', icon: 'pencil-outline', accent: 'yellow'},
  {progress: 'notStarted', icon: 'clock-outline', accent: 'blue'},
];

function createOption(label) {
  return {value: label, label};
}

/** `filters` is the result of usePeopleFilters. */
export function PeopleListHeader({filters}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const teams = useFocusedSelector(selectTeams);
  const teamFilter = useFocusedSelector(selectTeamFilter);
  // During a search the cards would push the results under the keyboard. An active filter stays visible.
  const hasProgressCards = filters.query === '' || filters.progress !== null;

  return (
    <Column gap="sm">
      <ChipRow>
        <SelectChip
          title={t('common.period')}
          icon="calendar-blank-outline"
          options={filters.periodLabels.map(createOption)}
          value={filters.periodLabel}
          defaultValue={filters.periodLabels[0]}
          onChange={filters.setPeriodLabel}
        />
        {teams.length > 0 && (
          <SelectChip
            title={t('evaluator.personForm.team')}
            icon="account-group-outline"
            options={[{value: null, label: t('evaluator.people.allTeams')}, ...teams.map(createOption)]}
            value={teamFilter}
            onChange={team => dispatch(updateSettings({teamFilter: team}))}
          />
        )}
      </ChipRow>
      {hasProgressCards && (
        <TileRow>
          {PROGRESS_CARDS.map(({progress, icon, accent}) => (
            <StatCard
              key={progress}
              icon={icon}
              accent={accent}
              label={t(`evaluator.people.progress.${progress}`)}
              count={filters.rows.filter(row => row.progress === progress).length}
              isSelected={progress === filters.progress}
              onPress={() => filters.setProgress(progress === filters.progress ? null : progress)}
            />
          ))}
        </TileRow>
      )}
      <SearchField label={t('evaluator.people.search')} query={filters.query} onChange={filters.setQuery} />
    </Column>
  );
}
