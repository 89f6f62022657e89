import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {ConfirmationSheet} from '../../../components/sheets/ConfirmationSheet';
import {DeletionSheet} from '../../../components/sheets/DeletionSheet';
import {MenuSheet} from '../../../components/sheets/MenuSheet';
import {useDispatchChange} from '../../../hooks/useDispatchChange';
import {useHireMenuItem} from '../../../hooks/useHireMenuItem';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {ROUTES} from '../../../navigation/routeNames';
import {
  selectHasPendingEvaluation,
  selectPersonEvaluations,
} from '../../../redux/selectors/evaluationSelectors';
import {selectCanEditRecord} from '../../../redux/selectors/permissionSelectors';
import {deletePerson} from '../../../redux/slices/peopleSlice';

/** Returns the header actions for `person`: edit, and a menu with Hire and Delete. */
export function usePersonActions(person) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatchChange = useDispatchChange();
  const store = useStore();
  const openSheet = useOpenSheet();
  const canEdit = useSelector(state => selectCanEditRecord(state, person));
  const hireItem = useHireMenuItem(person?.id);

  function handleDelete() {
    dispatchChange(deletePerson({id: person.id}), t('results.person.deleted'));
  }

  function requestDeletion() {
    if (selectHasPendingEvaluation(store.getState(), person.id)) {
      openSheet(
        <ConfirmationSheet
          icon="clock-outline"
          title={t('results.person.pendingTitle')}
          message={t('results.person.pendingMessage')}
        />,
      );
      return;
    }
    const count = selectPersonEvaluations(store.getState(), person.id).length;
    openSheet(
      <DeletionSheet
        title={t('common.deleteNamed', {name: person.name})}
        message={
          count === 0
            ? t('results.person.deleteUnevaluatedMessage')
            : t('results.person.deleteMessage', {count})
        }
        onConfirm={handleDelete}
      />,
    );
  }

  function openMenu() {
    const items = [
      {
        icon: 'podium',
        label: t('results.ranking.open'),
        onPress: () => navigation.navigate(ROUTES.RANKING, {positionId: person.positionId}),
      },
      hireItem,
      canEdit && {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: requestDeletion,
      },
    ];
    openSheet(
      <MenuSheet title={person.name} lockReason={!canEdit && t('results.person.readOnly')} items={items} />,
    );
  }

  return [
    canEdit && {
      icon: 'pencil-outline',
      label: t('evaluator.personForm.editTitle'),
      onPress: () => navigation.navigate(ROUTES.PERSON_FORM, {personId: person.id}),
    },
    {icon: 'dots-vertical', label: t('common.moreActions'), onPress: openMenu},
  ];
}
