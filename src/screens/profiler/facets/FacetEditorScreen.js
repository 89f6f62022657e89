import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Screen} from '../../../components/layout/Screen';
import {AutomaticBack} from '../../../navigation/AutomaticBack';
import {ROUTES} from '../../../navigation/routeNames';
import {selectFacetsById} from '../../../redux/selectors/facetSelectors';
import {FacetDetails} from './FacetDetails';
import {FacetForm} from './FacetForm';
import {selectFacetLockReasonKey} from './selectFacetLockReasonKey';
import {useFacetMenu} from './useFacetMenu';

/** Without `facetId` it adds a facet. With `isForProfile` it passes that facet back to the Position profile. */
export function FacetEditorScreen({navigation, route}) {
  const {facetId, isForProfile} = route.params ?? {};
  const {t} = useTranslation();
  const facet = useSelector(state => selectFacetsById(state)[facetId]);
  const lockReasonKey = useSelector(state => facet && selectFacetLockReasonKey(state, facet));
  const openMenu = useFacetMenu();

  if (facet?.deleted) {
    return <AutomaticBack />;
  }

  function handleSaved(savedFacetId) {
    if (isForProfile) {
      navigation.popTo(ROUTES.POSITION_PROFILE, {addedFacetId: savedFacetId}, {merge: true});
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={facet?.name ?? t('profiler.facetForm.newTitle')}
      background={lockReasonKey ? 'canvas' : 'surface'}
      actions={[
        facet && {icon: 'dots-vertical', label: t('common.moreActions'), onPress: () => openMenu(facet)},
      ]}
    >
      {lockReasonKey ? (
        <FacetDetails facet={facet} lockReason={t(lockReasonKey)} />
      ) : (
        <FacetForm facet={facet} onSaved={handleSaved} />
      )}
    </Screen>
  );
}
