import {isScored} from '@facetwise/domain/evaluations.js';
import {isProfiled} from '@facetwise/domain/records.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {AutomaticBack} from '../../../navigation/AutomaticBack';
import {ROUTES} from '../../../navigation/routeNames';
import {selectEvaluation} from '../../../redux/selectors/evaluationSelectors';
import {selectPerson} from '../../../redux/selectors/personSelectors';
import {selectPosition} from '../../../redux/selectors/positionSelectors';
import {createId} from '../../../services/createId';
import {CorrectionEditor} from './CorrectionEditor';
import {DraftEditor} from './DraftEditor';

/** Edits the evaluation `evaluationId` of `personId`, or starts one, in `periodLabel` if that is given. */
export function RatingScreen({navigation, route}) {
  const {personId, periodLabel} = route.params;
  const {t} = useTranslation();
  const [evaluationId] = useState(() => route.params.evaluationId ?? createId());
  // A new evaluation is not stored until its first change.
  const evaluation = useSelector(state => selectEvaluation(state, evaluationId));
  const person = useSelector(state => selectPerson(state, personId));
  const position = useSelector(state => selectPosition(state, evaluation?.positionId ?? person?.positionId));
  const [isCorrection] = useState(evaluation !== undefined && isScored(evaluation));

  if (!person) {
    return <AutomaticBack />;
  }

  function renderContent() {
    if (isCorrection) {
      return <CorrectionEditor evaluation={evaluation} />;
    }
    if (!isProfiled(position)) {
      return (
        <EmptyState
          illustration="profile"
          title={t('evaluator.rating.noProfileTitle')}
          message={t('evaluator.rating.noProfileMessage', {title: position.title})}
          action={{
            label: t('evaluator.rating.openProfile'),
            onPress: () => navigation.navigate(ROUTES.POSITION_PROFILE, {positionId: position.id}),
          }}
        />
      );
    }
    return (
      <DraftEditor
        evaluationId={evaluationId}
        draft={evaluation}
        person={person}
        profile={position.profile}
        initialPeriodLabel={periodLabel}
      />
    );
  }

  return (
    <Screen title={person.name} subtitle={position.title}>
      {renderContent()}
    </Screen>
  );
}
