import {filterByQuery} from '@facetwise/domain/names.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AddButton} from '../../../components/buttons/AddButton';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {MissingProfileNotice} from '../../../components/feedback/MissingProfileNotice';
import {NoMatchState} from '../../../components/feedback/NoMatchState';
import {SearchField} from '../../../components/inputs/SearchField';
import {Column} from '../../../components/layout/Column';
import {SwipeToDeleteList} from '../../../components/lists/SwipeToDeleteList';
import {selectPositions} from '../../../redux/selectors/positionSelectors';
import {FirstScoreCard} from './FirstScoreCard';
import {PositionRow} from './PositionRow';
import {usePositionActions} from './usePositionActions';
import {usePositionDeletion} from './usePositionDeletion';

export function PositionList() {
  const {t} = useTranslation();
  const positions = useSelector(selectPositions);
  const [query, setQuery] = useState('');
  const {openProfile, openMenu, promptNewPosition} = usePositionActions();
  const requestDeletion = usePositionDeletion();
  const addAction = {label: t('profiler.positions.add'), onPress: () => promptNewPosition(query)};

  if (positions.length === 0) {
    return (
      <EmptyState
        illustration="profile"
        title={t('profiler.positions.emptyTitle')}
        message={t('profiler.positions.emptyMessage')}
        action={addAction}
      />
    );
  }

  return (
    <>
      <SwipeToDeleteList
        hasAddButton
        data={filterByQuery(positions, query, position => position.title)}
        renderRow={position => (
          <PositionRow
            position={position}
            onPress={() => openProfile(position.id)}
            onMenuPress={() => openMenu(position)}
          />
        )}
        onDelete={requestDeletion}
        ListHeaderComponent={
          <Column>
            <FirstScoreCard />
            <MissingProfileNotice />
            <SearchField label={t('profiler.positions.search')} query={query} onChange={setQuery} />
          </Column>
        }
        ListEmptyComponent={<NoMatchState onClear={() => setQuery('')} />}
      />
      <AddButton {...addAction} />
    </>
  );
}
