import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {ConfirmationSheet} from '../../../components/sheets/ConfirmationSheet';
import {DeletionSheet} from '../../../components/sheets/DeletionSheet';
import {useDispatchChange} from '../../../hooks/useDispatchChange';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {ROUTES} from '../../../navigation/routeNames';
import {selectCanEditRecord} from '../../../redux/selectors/permissionSelectors';
import {selectPeopleInPosition} from '../../../redux/selectors/personSelectors';
import {deletePosition} from '../../../redux/slices/positionsSlice';

/** Returns a function that asks to delete a position, or leads to reassigning its people if it has any. */
export function usePositionDeletion() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatchChange = useDispatchChange();
  const store = useStore();
  const openSheet = useOpenSheet();

  function offerReassignment({id, title}, personCount) {
    openSheet(
      <ConfirmationSheet
        icon="account-switch-outline"
        title={t('profiler.deletion.blockedTitle', {count: personCount})}
        message={t('profiler.deletion.blockedMessage', {title})}
        confirmLabel={t('profiler.deletion.reassign')}
        onConfirm={() => navigation.navigate(ROUTES.REASSIGN_PEOPLE, {positionId: id})}
      />,
    );
  }

  function confirmDeletion({id, title}) {
    openSheet(
      <DeletionSheet
        title={t('common.deleteNamed', {name: title})}
        message={t('profiler.deletion.message')}
        onConfirm={() => dispatchChange(deletePosition({id}), t('profiler.deletion.done'))}
      />,
    );
  }

  return function requestDeletion(position) {
    const personCount = selectPeopleInPosition(store.getState(), position.id).length;
    if (!selectCanEditRecord(store.getState(), position)) {
      openSheet(
        <ConfirmationSheet
          icon="lock-outline"
          title={position.title}
          message={t('profiler.positions.readOnly')}
        />,
      );
    } else if (personCount > 0) {
      offerReassignment(position, personCount);
    } else {
      confirmDeletion(position);
    }
  };
}
