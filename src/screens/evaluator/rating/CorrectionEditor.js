import {countRatedFacets, getScoredFacets} from '@facetwise/domain/evaluations.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {Footer} from '../../../components/layout/Footer';
import {useDispatchChange} from '../../../hooks/useDispatchChange';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {correctEvaluation} from '../../../redux/slices/evaluationsSlice';
import {RatingForm} from './RatingForm';
import {useEvaluationFields} from './useEvaluationFields';

/** Saves only on request, so that an accidental touch cannot change a completed score. */
export function CorrectionEditor({evaluation}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const dispatchChange = useDispatchChange();
  const editor = useEvaluationFields(evaluation);
  const releaseGuard = useUnsavedChangesGuard(editor.isEdited);
  const profile = getScoredFacets(evaluation, i18n.language);
  const unratedCount = profile.length - countRatedFacets(profile, editor.fields.ratings);

  function handleSave() {
    const action = correctEvaluation({id: evaluation.id, ...editor.fields});
    if (dispatchChange(action, t('evaluator.rating.correctionSaved'))) {
      releaseGuard();
      navigation.goBack();
    }
  }

  return (
    <>
      <RatingForm editor={editor} profile={profile} personKind={evaluation.personKind} />
      <Footer
        hint={
          unratedCount > 0
            ? t('evaluator.rating.remaining', {count: unratedCount})
            : t('evaluator.rating.correctionHint')
        }
      >
        <Button
          label={t('evaluator.rating.saveCorrection')}
          isDisabled={unratedCount > 0}
          onPress={handleSave}
        />
      </Footer>
    </>
  );
}
