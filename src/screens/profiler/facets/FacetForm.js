import {MAX_FACET_NAME_LENGTH, MAX_FACET_TEXT_LENGTH} from '@facetwise/domain/limits.js';
import {RATING_LEVELS} from '@facetwise/domain/ratingLevels.js';
import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {array, object} from 'yup';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/feedback/Notice';
import {showToast} from '../../../components/feedback/showToast';
import {createNameFieldSchema, createTextFieldSchema} from '../../../components/inputs/fieldSchemas';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {FormFooter} from '../../../components/layout/FormFooter';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {selectFacetWithName} from '../../../redux/selectors/facetSelectors';
import {addFacet, setFacetHidden, updateFacet} from '../../../redux/slices/facetsSlice';
import {RatingGuideFields} from './RatingGuideFields';

function getInitialValues(facet) {
  return {
    name: facet?.name ?? '',
    description: facet?.description ?? '',
    levelDescriptions: facet?.levelDescriptions ?? RATING_LEVELS.map(() => ''),
    interviewQuestion: facet?.interviewQuestion ?? '',
  };
}

function createFormSchema(t, isNameAvailable) {
  const textSchema = createTextFieldSchema(t, MAX_FACET_TEXT_LENGTH);
  return object({
    name: createNameFieldSchema(t, MAX_FACET_NAME_LENGTH)
      .required(t('common.validation.nameRequired'))
      .test('unique', t('profiler.facetForm.nameInUse'), (name = '') => isNameAvailable(name)),
    description: textSchema,
    levelDescriptions: array(textSchema),
    interviewQuestion: textSchema,
  });
}

/** Edits `facet`, or adds one if `facet` is undefined, then calls `onSaved(facetId)`. */
export function FacetForm({facet, onSaved}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const form = useFormik({
    initialValues: getInitialValues(facet),
    validationSchema: createFormSchema(t, name => !selectFacetWithName(store.getState(), name, facet?.id)),
    onSubmit: saveFacet,
  });
  const releaseGuard = useUnsavedChangesGuard(form.dirty);
  const conflictingFacet = useSelector(state => selectFacetWithName(state, form.values.name, facet?.id));

  function saveFacet(values) {
    const {payload} = dispatch(facet ? updateFacet({id: facet.id, ...values}) : addFacet(values));
    showToast(t('profiler.facets.saved'));
    releaseGuard();
    onSaved(payload.id);
  }

  function unhideConflictingFacet() {
    dispatch(setFacetHidden({id: conflictingFacet.id, hidden: false}));
    showToast(t('profiler.facets.unhidden'));
    if (!facet) {
      releaseGuard();
      onSaved(conflictingFacet.id);
    }
  }

  return (
    <FormikProvider value={form}>
      <ScreenScrollView gap="lg">
        <FormTextField
          name="name"
          label={t('common.name')}
          placeholder={t('profiler.facetForm.nameExample')}
          autoFocus={!facet}
        />
        {conflictingFacet?.hidden && (
          <Notice
            icon="eye-off-outline"
            message={t('profiler.facetForm.hiddenMatch', {name: conflictingFacet.name})}
            action={{label: t('profiler.facets.unhide'), onPress: unhideConflictingFacet}}
          />
        )}
        <FormTextField
          name="description"
          label={t('profiler.facetForm.description')}
          detail={t('common.optional')}
          multiline
        />
        <RatingGuideFields
          isInitiallyExpanded={Boolean(facet?.levelDescriptions ?? facet?.interviewQuestion)}
        />
      </ScreenScrollView>
      <FormFooter>
        <Button label={t('common.save')} onPress={form.submitForm} />
      </FormFooter>
    </FormikProvider>
  );
}
