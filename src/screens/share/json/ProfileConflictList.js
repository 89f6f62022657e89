import {indexById} from '@facetwise/domain/collections.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Notice} from '../../../components/feedback/Notice';
import {RadioRow} from '../../../components/inputs/RadioRow';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {ScreenList} from '../../../components/lists/ScreenList';
import {Icon} from '../../../components/text/Icon';
import {selectFacetsById} from '../../../redux/selectors/facetSelectors';
import {WeightComparison} from './WeightComparison';

function ProfileConflictCard({conflict, facets, onChange}) {
  const {t} = useTranslation();
  const {positionId, isLocked, usesFileProfile} = conflict;
  return (
    <RowGroup>
      <WeightComparison conflict={conflict} facets={facets} />
      {isLocked && (
        <ListRow
          leading={<Icon name="lock-outline" />}
          title={t('files.conflicts.locked')}
          titleVariant="label"
          subtitle={t('files.conflicts.lockedDescription')}
        />
      )}
      {!isLocked && (
        <RadioRow
          title={t('files.conflicts.keepMine')}
          isSelected={!usesFileProfile}
          onPress={() => onChange(positionId, false)}
        />
      )}
      {!isLocked && (
        <RadioRow
          title={t('files.conflicts.useFile')}
          isSelected={usesFileProfile}
          onPress={() => onChange(positionId, true)}
        />
      )}
    </RowGroup>
  );
}

/** Lists the profile conflicts of `plan`. `onChange(positionId, usesFileProfile)` reports the user's choice. */
export function ProfileConflictList({plan, onChange}) {
  const {t} = useTranslation();
  const facets = {...useSelector(selectFacetsById), ...indexById(plan.changes.facets)};
  return (
    <ScreenList
      hasItemGap
      data={plan.profileConflicts}
      keyExtractor={conflict => conflict.positionId}
      renderItem={({item}) => <ProfileConflictCard conflict={item} facets={facets} onChange={onChange} />}
      ListHeaderComponent={<Notice message={t('files.conflicts.explanation')} />}
    />
  );
}
