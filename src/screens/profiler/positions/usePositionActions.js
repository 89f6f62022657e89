import {MAX_POSITION_TITLE_LENGTH} from '@facetwise/domain/limits.js';
import {createUniqueName, getNameKey} from '@facetwise/domain/names.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {MenuSheet} from '../../../components/sheets/MenuSheet';
import {useDispatchChange} from '../../../hooks/useDispatchChange';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {ROUTES} from '../../../navigation/routeNames';
import {selectCanEditRecord} from '../../../redux/selectors/permissionSelectors';
import {selectPositions} from '../../../redux/selectors/positionSelectors';
import {addPosition, renamePosition} from '../../../redux/slices/positionsSlice';
import {PositionTitleSheet} from './PositionTitleSheet';
import {usePositionDeletion} from './usePositionDeletion';

export function usePositionActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatchChange = useDispatchChange();
  const store = useStore();
  const openSheet = useOpenSheet();
  const requestDeletion = usePositionDeletion();

  function openProfile(positionId) {
    navigation.navigate(ROUTES.POSITION_PROFILE, {positionId});
  }

  function addAndOpenPosition(fields) {
    const action = addPosition(fields);
    if (dispatchChange(action)) {
      navigation.push(ROUTES.POSITION_PROFILE, {positionId: action.payload.id});
    }
  }

  function promptNewPosition(initialTitle) {
    openSheet(
      <PositionTitleSheet
        title={t('profiler.positions.add')}
        initialValue={initialTitle}
        onSubmit={title => addAndOpenPosition({title})}
      />,
    );
  }

  function promptDuplicate(position) {
    const copyTitle = createUniqueName({
      name: position.title,
      label: t('profiler.positions.copyLabel'),
      maxLength: MAX_POSITION_TITLE_LENGTH,
      usedNameKeys: new Set(selectPositions(store.getState()).map(({title}) => getNameKey(title))),
    });
    openSheet(
      <PositionTitleSheet
        title={t('profiler.positions.duplicate')}
        initialValue={copyTitle}
        onSubmit={title => addAndOpenPosition({title, sourcePositionId: position.id})}
      />,
    );
  }

  function promptRename(position) {
    openSheet(
      <PositionTitleSheet
        title={t('profiler.positions.rename')}
        positionId={position.id}
        initialValue={position.title}
        onSubmit={title =>
          title !== position.title && dispatchChange(renamePosition({id: position.id, title}))
        }
      />,
    );
  }

  function openMenu(position) {
    const canEdit = selectCanEditRecord(store.getState(), position);
    const items = [
      canEdit && {
        icon: 'pencil-outline',
        label: t('profiler.positions.rename'),
        onPress: () => promptRename(position),
      },
      {
        icon: 'content-copy',
        label: t('profiler.positions.duplicate'),
        onPress: () => promptDuplicate(position),
      },
      canEdit && {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => requestDeletion(position),
      },
    ];
    openSheet(
      <MenuSheet
        title={position.title}
        lockReason={!canEdit && t('profiler.positions.readOnly')}
        items={items}
      />,
    );
  }

  return {openProfile, openMenu, promptNewPosition, promptDuplicate};
}
