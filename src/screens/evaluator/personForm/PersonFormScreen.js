import {MAX_PERSON_COUNT} from '@facetwise/domain/limits.js';
import {isProfiled} from '@facetwise/domain/records.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {useFormatters} from '../../../hooks/useFormatters';
import {useProfileChooser} from '../../../hooks/useProfileChooser';
import {AutomaticBack} from '../../../navigation/AutomaticBack';
import {selectCanEditRecord} from '../../../redux/selectors/permissionSelectors';
import {selectPerson, selectPersonCount} from '../../../redux/selectors/personSelectors';
import {selectPositions} from '../../../redux/selectors/positionSelectors';
import {PersonForm} from './PersonForm';

/** Edits the person `personId`, or adds one, with `kind` preselected if it is given. */
export function PersonFormScreen({route}) {
  const {personId, kind} = route.params ?? {};
  const {t} = useTranslation();
  const {formatCount} = useFormatters();
  const person = useSelector(state => selectPerson(state, personId));
  const canEdit = useSelector(state => selectCanEditRecord(state, person));
  const personCount = useSelector(selectPersonCount);
  // An imported person can keep an unprofiled position.
  const positions = useSelector(selectPositions).filter(
    position => isProfiled(position) || position.id === person?.positionId,
  );
  const choosePositionToProfile = useProfileChooser();

  if (personId && !canEdit) {
    return <AutomaticBack />;
  }

  function renderContent() {
    if (!person && personCount >= MAX_PERSON_COUNT) {
      return (
        <EmptyState
          illustration="people"
          title={t('evaluator.personForm.limitTitle')}
          message={t('evaluator.personForm.limitMessage', {maxCount: formatCount(MAX_PERSON_COUNT)})}
        />
      );
    }
    if (positions.length === 0) {
      return (
        <EmptyState
          illustration="profile"
          title={t('evaluator.personForm.noProfileTitle')}
          message={t('evaluator.people.noProfileMessage')}
          action={{label: t('profiler.positions.profileOne'), onPress: choosePositionToProfile}}
        />
      );
    }
    return <PersonForm person={person} initialKind={kind ?? 'employee'} positions={positions} />;
  }

  return (
    <Screen
      title={person ? t('evaluator.personForm.editTitle') : t('evaluator.people.add')}
      background="surface"
    >
      {renderContent()}
    </Screen>
  );
}
