import {MAX_EXTERNAL_ID_LENGTH, MAX_PERSON_NAME_LENGTH, MAX_TEAM_LENGTH} from '@facetwise/domain/limits.js';
import {getNameKey, normalizeName} from '@facetwise/domain/names.js';
import {useNavigation} from '@react-navigation/native';
import {FormikProvider, useFormik} from 'formik';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {object, string} from 'yup';
import {Button} from '../../../components/buttons/Button';
import {createNameFieldSchema} from '../../../components/inputs/fieldSchemas';
import {FormFooter} from '../../../components/layout/FormFooter';
import {ConfirmationSheet} from '../../../components/sheets/ConfirmationSheet';
import {useDispatchChange} from '../../../hooks/useDispatchChange';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {selectTeamFilter} from '../../../redux/selectors/peopleListSelectors';
import {selectHasNamesake} from '../../../redux/selectors/personSelectors';
import {addPerson, updatePerson} from '../../../redux/slices/peopleSlice';
import {PersonFields} from './PersonFields';

function createFormSchema(t, positions) {
  const positionMessage = t('evaluator.personForm.positionRequired');
  return object({
    name: createNameFieldSchema(t, MAX_PERSON_NAME_LENGTH).required(t('common.validation.nameRequired')),
    positionId: string()
      .required(positionMessage)
      .oneOf(
        positions.map(({id}) => id),
        positionMessage,
      ),
    externalId: createNameFieldSchema(t, MAX_EXTERNAL_ID_LENGTH),
    team: createNameFieldSchema(t, MAX_TEAM_LENGTH),
  });
}

function getFormValues({name = '', kind, positionId, externalId, team}) {
  return {name, kind, positionId, externalId: externalId ?? '', team: team ?? ''};
}

function hasChanges(person, values) {
  return Object.entries(getFormValues(person)).some(
    ([fieldName, value]) => normalizeName(values[fieldName]) !== value,
  );
}

/** Edits `person`, or adds one if `person` is null. */
export function PersonForm({person, initialKind, positions}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatchChange = useDispatchChange();
  const store = useStore();
  const openSheet = useOpenSheet();
  const team = useSelector(selectTeamFilter);
  const isAddingAnother = useRef(false);
  const form = useFormik({
    initialValues: getFormValues(
      person ?? {kind: initialKind, team, positionId: positions.length === 1 ? positions[0].id : ''},
    ),
    validationSchema: createFormSchema(t, positions),
    onSubmit: handleSubmit,
  });
  const {dirty, resetForm} = form;
  const releaseGuard = useUnsavedChangesGuard(dirty);

  // An unedited form follows a pull. Otherwise Save would restore the values that the pull replaced.
  useEffect(() => {
    if (person && !dirty) {
      resetForm({values: getFormValues(person)});
    }
  }, [dirty, person, resetForm]);

  /** Returns whether the store holds `values` afterwards. */
  function storeValues(values) {
    if (!person) {
      return dispatchChange(addPerson(values), t('evaluator.personForm.added'));
    }
    const action = updatePerson({id: person.id, ...values});
    return !hasChanges(person, values) || dispatchChange(action, t('evaluator.personForm.saved'));
  }

  function savePerson(values) {
    if (!storeValues(values)) {
      return;
    }
    if (isAddingAnother.current) {
      resetForm({values: {...values, name: '', externalId: ''}});
    } else {
      releaseGuard();
      navigation.goBack();
    }
  }

  function handleSubmit(values) {
    const hasNewNameOrPosition =
      !person ||
      getNameKey(values.name) !== getNameKey(person.name) ||
      values.positionId !== person.positionId;
    if (!hasNewNameOrPosition || !selectHasNamesake(store.getState(), {id: person?.id, ...values})) {
      savePerson(values);
      return;
    }
    openSheet(
      <ConfirmationSheet
        icon="account-multiple-outline"
        title={t('evaluator.personForm.namesakeTitle')}
        message={t('evaluator.personForm.namesakeMessage', {name: values.name.trim()})}
        confirmLabel={t('evaluator.personForm.namesakeConfirm')}
        onConfirm={() => savePerson(values)}
      />,
    );
  }

  function submitForm({shouldAddAnother}) {
    isAddingAnother.current = shouldAddAnother;
    form.submitForm();
  }

  return (
    <FormikProvider value={form}>
      <PersonFields positions={positions} isNewPerson={!person} />
      <FormFooter>
        {!person && (
          <Button
            variant="outlined"
            label={t('evaluator.personForm.addAnother')}
            onPress={() => submitForm({shouldAddAnother: true})}
          />
        )}
        <Button label={t('common.save')} onPress={() => submitForm({shouldAddAnother: false})} />
      </FormFooter>
    </FormikProvider>
  );
}
