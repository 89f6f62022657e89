import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {IconDisc} from '../../../components/cards/IconDisc';
import {Chip} from '../../../components/chips/Chip';
import {Notice} from '../../../components/feedback/Notice';
import {Column} from '../../../components/layout/Column';
import {CardList} from '../../../components/lists/CardList';
import {ListRow} from '../../../components/lists/ListRow';
import {getFacetIcon} from '../../../constants/icons';
import {selectFacetsById} from '../../../redux/selectors/facetSelectors';
import {ShareCard} from './ShareCard';
import {ShareLabel} from './ShareLabel';

/** The profile of a standard position, as an evaluator sees it. */
export function ReadOnlyProfile({profile, onDuplicate}) {
  const {t} = useTranslation();
  const facetsById = useSelector(selectFacetsById);
  return (
    <CardList
      data={profile}
      keyExtractor={entry => entry.facetId}
      ListHeaderComponent={
        <Column>
          <Notice
            icon="lock-outline"
            message={t('profiler.positions.readOnly')}
            action={{label: t('profiler.positions.duplicate'), onPress: onDuplicate}}
          />
          <ShareCard profile={profile} />
        </Column>
      }
      renderRow={entry => (
        <ListRow
          leading={<IconDisc icon={getFacetIcon(facetsById[entry.facetId])} />}
          title={facetsById[entry.facetId].name}
          chip={<Chip label={t('common.weight', {weight: entry.weight})} />}
        >
          <ShareLabel profile={profile} entryIndex={profile.indexOf(entry)} />
        </ListRow>
      )}
    />
  );
}
