import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Screen} from '../../../components/layout/Screen';
import {AutomaticBack} from '../../../navigation/AutomaticBack';
import {selectCanEditRecord} from '../../../redux/selectors/permissionSelectors';
import {selectPosition} from '../../../redux/selectors/positionSelectors';
import {usePositionActions} from '../positions/usePositionActions';
import {ProfileEditor} from './ProfileEditor';
import {ReadOnlyProfile} from './ReadOnlyProfile';

/** The Facet editor returns here with the route parameter `addedFacetId`. */
export function PositionProfileScreen({route}) {
  const {positionId, addedFacetId} = route.params;
  const {t} = useTranslation();
  const position = useSelector(state => selectPosition(state, positionId));
  const canEdit = useSelector(state => selectCanEditRecord(state, position));
  const {openMenu, promptDuplicate} = usePositionActions();

  if (position.deleted) {
    return <AutomaticBack />;
  }

  return (
    <Screen
      title={position.title}
      subtitle={t('profiler.profile.title')}
      actions={[{icon: 'dots-vertical', label: t('common.moreActions'), onPress: () => openMenu(position)}]}
    >
      {canEdit ? (
        <ProfileEditor position={position} addedFacetId={addedFacetId} />
      ) : (
        <ReadOnlyProfile profile={position.profile} onDuplicate={() => promptDuplicate(position)} />
      )}
    </Screen>
  );
}
