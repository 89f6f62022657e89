import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {CheckboxRow} from '../../../components/inputs/CheckboxRow';
import {CardList} from '../../../components/lists/CardList';
import {useProfileChooser} from '../../../hooks/useProfileChooser';
import {SelectionHeader} from './SelectionHeader';

export function ProfilePicker({positions, selection}) {
  const {t} = useTranslation();
  const choosePositionToProfile = useProfileChooser();

  if (positions.length === 0) {
    return (
      <EmptyState
        illustration="profile"
        title={t('files.export.noProfiles.title')}
        message={t('files.export.noProfiles.message')}
        action={{label: t('profiler.positions.profileOne'), onPress: choosePositionToProfile}}
      />
    );
  }

  return (
    <CardList
      data={positions}
      renderRow={position => (
        <CheckboxRow
          title={position.title}
          subtitle={t('common.facetCount', {count: position.profile.length})}
          isChecked={selection.isSelected(position)}
          onChange={isChecked => selection.setSelected([position], isChecked)}
        />
      )}
      ListHeaderComponent={
        <SelectionHeader
          title={t('files.counts.positions.title')}
          records={positions}
          selection={selection}
        />
      }
    />
  );
}
