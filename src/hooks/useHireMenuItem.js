import {isStandard} from '@facetwise/domain/standards/standardItems.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ConfirmationSheet} from '../components/sheets/ConfirmationSheet';
import {selectCanEditRecord} from '../redux/selectors/permissionSelectors';
import {selectPerson} from '../redux/selectors/personSelectors';
import {hirePerson} from '../redux/slices/peopleSlice';
import {useDispatchChange} from './useDispatchChange';
import {useOpenSheet} from './useOpenSheet';

/** Returns the Hire item of a MenuSheet, or null unless `personId` is an editable candidate on this phone. */
export function useHireMenuItem(personId) {
  const {t} = useTranslation();
  const dispatchChange = useDispatchChange();
  const openSheet = useOpenSheet();
  const person = useSelector(state => selectPerson(state, personId));
  const canHire = useSelector(state => person?.kind === 'candidate' && selectCanEditRecord(state, person));

  function confirmHire() {
    openSheet(
      <ConfirmationSheet
        icon="account-check-outline"
        accent="green"
        title={t('results.person.hireTitle', {name: person.name})}
        message={t(isStandard(person) ? 'results.person.hireStandardMessage' : 'results.person.hireMessage')}
        confirmLabel={t('results.person.hire')}
        onConfirm={() => dispatchChange(hirePerson({id: personId}), t('results.person.hired'))}
      />,
    );
  }

  return canHire
    ? {icon: 'account-check-outline', label: t('results.person.hire'), onPress: confirmHire}
    : null;
}
