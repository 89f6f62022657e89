import {getCalendarDate} from '@facetwise/domain/dates.js';
import {countRatedFacets} from '@facetwise/domain/evaluations.js';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../../components/buttons/Button';
import {showToast} from '../../../components/feedback/showToast';
import {Footer} from '../../../components/layout/Footer';
import {useDispatchChange} from '../../../hooks/useDispatchChange';
import {ROUTES} from '../../../navigation/routeNames';
import {selectCurrentPeriodLabel} from '../../../redux/selectors/evaluationSelectors';
import {completeEvaluation, saveDraft} from '../../../redux/slices/evaluationsSlice';
import {RatingForm} from './RatingForm';
import {useEvaluationFields} from './useEvaluationFields';

/** Saves the draft at every change. `draft` is undefined until the first one. */
export function DraftEditor({evaluationId, draft, person, profile, initialPeriodLabel}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatchChange = useDispatchChange();
  const currentPeriodLabel = useSelector(selectCurrentPeriodLabel);
  const editor = useEvaluationFields(
    draft ?? {
      ratings: [],
      comment: '',
      periodLabel: initialPeriodLabel ?? currentPeriodLabel,
      date: getCalendarDate(new Date()),
    },
  );
  const {fields, isEdited} = editor;
  const unratedCount = profile.length - countRatedFacets(profile, fields.ratings);

  useEffect(() => {
    if (isEdited) {
      dispatchChange(saveDraft({id: evaluationId, personId: person.id, ...fields}));
    }
  }, [dispatchChange, evaluationId, fields, isEdited, person.id]);

  function handleSaveDraft() {
    if (draft) {
      showToast(t('evaluator.rating.draftSaved'));
    }
    navigation.goBack();
  }

  function handleComplete() {
    if (dispatchChange(completeEvaluation({id: evaluationId}))) {
      navigation.replace(ROUTES.EVALUATION_RESULT, {evaluationId, shouldOfferNextPerson: true});
    }
  }

  return (
    <>
      <RatingForm editor={editor} profile={profile} personKind={draft?.personKind ?? person.kind} />
      <Footer hint={unratedCount > 0 && t('evaluator.rating.remaining', {count: unratedCount})}>
        <Button variant="outlined" label={t('evaluator.rating.saveDraft')} onPress={handleSaveDraft} />
        <Button
          label={t('evaluator.rating.complete')}
          isDisabled={unratedCount > 0}
          onPress={handleComplete}
        />
      </Footer>
    </>
  );
}
