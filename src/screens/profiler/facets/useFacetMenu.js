import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {ConfirmationSheet} from '../../../components/sheets/ConfirmationSheet';
import {DeletionSheet} from '../../../components/sheets/DeletionSheet';
import {MenuSheet} from '../../../components/sheets/MenuSheet';
import {useDispatchChange} from '../../../hooks/useDispatchChange';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {selectPositionsUsingFacet} from '../../../redux/selectors/positionSelectors';
import {deleteFacet, setFacetHidden} from '../../../redux/slices/facetsSlice';
import {selectFacetLockReasonKey} from './selectFacetLockReasonKey';

/** Returns a function that opens the menu of a facet: hide or unhide, and delete. */
export function useFacetMenu() {
  const {t} = useTranslation();
  const dispatchChange = useDispatchChange();
  const store = useStore();
  const openSheet = useOpenSheet();

  function toggleHidden({id, hidden}) {
    dispatchChange(
      setFacetHidden({id, hidden: !hidden}),
      hidden ? t('profiler.facets.unhidden') : t('profiler.facets.hidden'),
    );
  }

  function refuseDeletion(facet, positions) {
    openSheet(
      <ConfirmationSheet
        icon="eye-off-outline"
        title={t('profiler.facets.inUseTitle', {name: facet.name})}
        message={t('profiler.facets.inUseMessage', {count: positions.length, title: positions[0].title})}
        confirmLabel={t('profiler.facets.hide')}
        onConfirm={facet.hidden ? undefined : () => toggleHidden(facet)}
      />,
    );
  }

  function confirmDeletion({id, name}) {
    openSheet(
      <DeletionSheet
        title={t('common.deleteNamed', {name})}
        message={t('profiler.facets.deleteMessage')}
        onConfirm={() => dispatchChange(deleteFacet({id}), t('profiler.facets.deleted'))}
      />,
    );
  }

  function requestDeletion(facet) {
    const positions = selectPositionsUsingFacet(store.getState(), facet.id);
    if (positions.length > 0) {
      refuseDeletion(facet, positions);
    } else {
      confirmDeletion(facet);
    }
  }

  return function openMenu(facet) {
    const lockReasonKey = selectFacetLockReasonKey(store.getState(), facet);
    const visibilityItem = facet.hidden
      ? {icon: 'eye-outline', label: t('profiler.facets.unhide')}
      : {icon: 'eye-off-outline', label: t('profiler.facets.hide')};
    const items = [
      {...visibilityItem, onPress: () => toggleHidden(facet)},
      !lockReasonKey && {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => requestDeletion(facet),
      },
    ];
    openSheet(<MenuSheet title={facet.name} lockReason={lockReasonKey && t(lockReasonKey)} items={items} />);
  };
}
