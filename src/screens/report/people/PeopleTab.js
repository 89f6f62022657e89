import {MAX_PERSON_NAME_LENGTH} from '@facetwise/domain/limits.js';
import {normalizeName} from '@facetwise/domain/names.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChip} from '../../../components/chips/FilterChip';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {LoadingState} from '../../../components/feedback/LoadingState';
import {NoMatchState} from '../../../components/feedback/NoMatchState';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {CheckboxRow} from '../../../components/inputs/CheckboxRow';
import {SearchField} from '../../../components/inputs/SearchField';
import {Column} from '../../../components/layout/Column';
import {Row} from '../../../components/layout/Row';
import {SectionCardList} from '../../../components/lists/SectionCardList';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {QueryStatus} from '../../../components/workspace/QueryStatus';
import {useRefreshControl} from '../useRefreshControl';
import {PersonResultRow} from './PersonResultRow';
import {UnevaluatedPersonRow} from './UnevaluatedPersonRow';
import {usePeopleLists} from './usePeopleLists';

const SEARCH_DELAY_MS = 300;

export function PeopleTab({filters, filterControls}) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [listName, setListName] = useState('evaluated');
  const [isAdjustedShown, setIsAdjustedShown] = useState(false);
  const search = useDebouncedValue(
    normalizeName(searchText.slice(0, MAX_PERSON_NAME_LENGTH)),
    SEARCH_DELAY_MS,
  );
  const lists = usePeopleLists({...filters, search});
  const {query, sections, emptyState} = lists[listName];

  function renderEmptyState() {
    if (query.isError || !query.currentData) {
      return <QueryStatus query={query} />;
    }
    return search === '' ? (
      <EmptyState {...emptyState} />
    ) : (
      <NoMatchState onClear={() => setSearchText('')} />
    );
  }

  function renderRow(item) {
    return listName === 'evaluated' ? (
      <PersonResultRow result={item} filters={filters} isAdjustedShown={isAdjustedShown} />
    ) : (
      <UnevaluatedPersonRow person={item} filters={filters} />
    );
  }

  const header = (
    <Column gap="sm">
      {filterControls}
      <SearchField label={t('evaluator.people.search')} query={searchText} onChange={setSearchText} />
      <Row gap="sm" isWrapping>
        {Object.entries(lists).map(([name, {label}]) => (
          <FilterChip
            key={name}
            label={label}
            isSelected={name === listName}
            onPress={() => setListName(name)}
          />
        ))}
      </Row>
      {lists[listName].hasAdjustedScore && (
        <CheckboxRow
          title={t('report.people.showAdjusted')}
          titleVariant="label"
          isChecked={isAdjustedShown}
          onChange={setIsAdjustedShown}
        />
      )}
    </Column>
  );

  return (
    <SectionCardList
      sections={sections}
      keyExtractor={item => item.personId ?? item.id}
      renderHeader={({title}) => <SectionHeader title={title} />}
      renderRow={renderRow}
      refreshControl={useRefreshControl()}
      onEndReached={() => query.hasNextPage && !query.isError && query.fetchNextPage()}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
    />
  );
}
