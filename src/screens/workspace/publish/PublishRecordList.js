import {filterByQuery} from '@facetwise/domain/names.js';
import {isProfiled} from '@facetwise/domain/records.js';
import {isStandard} from '@facetwise/domain/standards/standardItems.js';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {MissingProfileNotice} from '../../../components/feedback/MissingProfileNotice';
import {NoMatchState} from '../../../components/feedback/NoMatchState';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {SearchField} from '../../../components/inputs/SearchField';
import {Column} from '../../../components/layout/Column';
import {CardList} from '../../../components/lists/CardList';
import {joinDetails} from '../../../components/text/joinDetails';
import {ROUTES} from '../../../navigation/routeNames';
import {selectPeopleByOrigin, selectPositionsByReadiness} from '../../../redux/selectors/standardsSelectors';
import {SelectAllButton} from '../SelectAllButton';
import {usePersonDetails} from '../usePersonDetails';
import {PeriodRow} from './PeriodRow';
import {PublishRow} from './PublishRow';

/** The searchable positions or people of the Publish screen. */
export function PublishRecordList({collectionName, draft, onWithdraw}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getPersonDetails = usePersonDetails();
  const isPeopleList = collectionName === 'people';
  const records = useSelector(isPeopleList ? selectPeopleByOrigin : selectPositionsByReadiness);
  const [query, setQuery] = useState('');

  const selection = draft.selections[collectionName];
  const matchingRecords = useMemo(
    () => filterByQuery(records, query, record => record.title ?? joinDetails(record.name, record.team)),
    [records, query],
  );
  // "Select all" leaves out unprofiled positions, in which nobody can be rated.
  const selectableRecords = matchingRecords.filter(
    record => !isStandard(record) && (isPeopleList || isProfiled(record)),
  );
  const requiredPositionIds = new Set(
    isPeopleList ? [] : draft.items.people.map(({positionId}) => positionId),
  );

  function getDetails(record) {
    if (isPeopleList) {
      return joinDetails(t(`common.kind.${record.kind}`), getPersonDetails(record));
    }
    return isProfiled(record)
      ? t('common.facetCount', {count: record.profile.length})
      : t('common.unprofiled');
  }

  if (records.length === 0) {
    const screen = isPeopleList ? ROUTES.EVALUATOR : ROUTES.PROFILER;
    return (
      <EmptyState
        illustration={isPeopleList ? 'people' : 'profile'}
        title={t(`sync.publish.${collectionName}.emptyTitle`)}
        message={t(`sync.publish.${collectionName}.emptyMessage`)}
        action={{
          label: t(`sync.publish.${collectionName}.emptyAction`),
          onPress: () => navigation.navigate(ROUTES.TABS, {screen}, {pop: true}),
        }}
      />
    );
  }

  return (
    <CardList
      data={matchingRecords}
      renderRow={record => (
        <PublishRow
          record={record}
          details={getDetails(record)}
          selection={selection}
          isRequired={requiredPositionIds.has(record.id)}
          onWithdraw={() => onWithdraw(collectionName, record)}
        />
      )}
      ListEmptyComponent={<NoMatchState onClear={() => setQuery('')} />}
      ListHeaderComponent={
        <Column>
          <MissingProfileNotice />
          {!isPeopleList && (
            <PeriodRow newPeriodLabel={draft.newPeriodLabel} onChange={draft.setPeriodLabel} />
          )}
          <SearchField label={t(`sync.publish.${collectionName}.search`)} query={query} onChange={setQuery} />
          {selectableRecords.length > 0 && (
            <SectionHeader
              title={t('sync.publish.choose')}
              action={<SelectAllButton records={selectableRecords} selection={selection} />}
            />
          )}
        </Column>
      }
    />
  );
}
