import {filterByQuery} from '@facetwise/domain/names.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AddButton} from '../../../components/buttons/AddButton';
import {RowMenuButton} from '../../../components/buttons/RowMenuButton';
import {IconDisc} from '../../../components/cards/IconDisc';
import {StandardMark} from '../../../components/chips/StandardMark';
import {NoMatchState} from '../../../components/feedback/NoMatchState';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {SearchField} from '../../../components/inputs/SearchField';
import {ListRow} from '../../../components/lists/ListRow';
import {SectionCardList} from '../../../components/lists/SectionCardList';
import {getFacetIcon} from '../../../constants/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {selectFacets} from '../../../redux/selectors/facetSelectors';
import {useFacetMenu} from './useFacetMenu';

function createSections(facets) {
  return [
    {key: 'custom', data: facets.filter(facet => !facet.hidden && facet.custom)},
    {key: 'common', data: facets.filter(facet => !facet.hidden && !facet.custom)},
    {key: 'hidden', data: facets.filter(facet => facet.hidden)},
  ].filter(section => section.data.length > 0);
}

export function FacetList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const facets = useSelector(selectFacets);
  const [query, setQuery] = useState('');
  const openMenu = useFacetMenu();

  return (
    <>
      <SectionCardList
        hasAddButton
        initialNumToRender={20}
        sections={createSections(filterByQuery(facets, query, facet => facet.name))}
        renderHeader={({key, data}) => (
          <SectionHeader title={t(`profiler.facets.sections.${key}`)} detail={String(data.length)} />
        )}
        renderRow={facet => (
          <ListRow
            label={facet.name}
            leading={<IconDisc icon={facet.hidden ? 'eye-off-outline' : getFacetIcon(facet)} />}
            title={facet.name}
            subtitle={facet.description}
            accessory={<RowMenuButton name={facet.name} onPress={() => openMenu(facet)} />}
            onPress={() => navigation.navigate(ROUTES.FACET_EDITOR, {facetId: facet.id})}
          >
            <StandardMark record={facet} />
          </ListRow>
        )}
        ListHeaderComponent={
          <SearchField label={t('profiler.facets.search')} query={query} onChange={setQuery} />
        }
        ListEmptyComponent={<NoMatchState onClear={() => setQuery('')} />}
      />
      <AddButton label={t('profiler.facets.add')} onPress={() => navigation.navigate(ROUTES.FACET_EDITOR)} />
    </>
  );
}
