import {groupBy, indexById} from '@facetwise/domain/collections.js';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {StatCard} from '../../../components/cards/StatCard';
import {TileRow} from '../../../components/cards/TileRow';
import {NoMatchState} from '../../../components/feedback/NoMatchState';
import {Notice} from '../../../components/feedback/Notice';
import {Column} from '../../../components/layout/Column';
import {CardList} from '../../../components/lists/CardList';
import {joinDetails} from '../../../components/text/joinDetails';
import {selectPositionsById} from '../../../redux/selectors/positionSelectors';
import {useCountText} from '../useCountText';
import {RosterRow} from './RosterRow';

const MAX_LISTED_TITLE_COUNT = 5;

const OUTCOME_CARDS = [
  {outcome: 'added', icon: 'account-plus-outline', accent: 'green'},
  {outcome: 'updated', icon: 'account-edit-outline', accent: 'blue'},
  {outcome: 'skipped', icon: 'account-off-outline', accent: 'yellow'},
];

function getCountedOutcome({outcome}) {
  return outcome === 'unassigned' ? 'added' : outcome;
}

function NewPositionsNotice({positions}) {
  const getCountText = useCountText();
  const titles = positions.slice(0, MAX_LISTED_TITLE_COUNT).map(({title}) => title);
  return (
    <Notice
      icon="briefcase-plus-outline"
      title={getCountText('roster.newPositions', positions.length)}
      message={joinDetails(...titles, positions.length > titles.length && '…')}
    />
  );
}

/** The rows of `plan`, below the counts that filter them and `children`. */
export function RosterRowList({plan: {rows, changes}, children}) {
  const {t} = useTranslation();
  const positions = {...useSelector(selectPositionsById), ...indexById(changes.positions)};
  const rowsByOutcome = useMemo(() => groupBy(rows, getCountedOutcome), [rows]);
  const [outcomeFilter, setOutcomeFilter] = useState(null);

  const header = (
    <Column>
      <TileRow>
        {OUTCOME_CARDS.map(({outcome, icon, accent}) => (
          <StatCard
            key={outcome}
            icon={icon}
            accent={accent}
            label={t(`roster.outcomeCounts.${outcome}`)}
            count={rowsByOutcome.get(outcome)?.length ?? 0}
            isSelected={outcome === outcomeFilter}
            onPress={() => setOutcomeFilter(outcome === outcomeFilter ? null : outcome)}
          />
        ))}
      </TileRow>
      {children}
      {changes.positions.length > 0 && <NewPositionsNotice positions={changes.positions} />}
    </Column>
  );

  return (
    <CardList
      data={outcomeFilter === null ? rows : (rowsByOutcome.get(outcomeFilter) ?? [])}
      keyExtractor={row => String(row.rowNumber)}
      renderRow={row => <RosterRow row={row} positions={positions} />}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoMatchState onClear={() => setOutcomeFilter(null)} />}
    />
  );
}
