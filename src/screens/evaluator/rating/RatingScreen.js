import {isScored} from '@facetwise/domain/evaluations.js';
import {isProfiled} from '@facetwise/domain/records.js';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Screen} from '../../../components/layout/Screen';
import {AutomaticBack} from '../../../navigation/AutomaticBack';
import {selectEvaluation} from '../../../redux/selectors/evaluationSelectors';
import {selectPerson} from '../../../redux/selectors/personSelectors';
import {selectPosition} from '../../../redux/selectors/positionSelectors';
import {createId} from '../../../services/createId';
import {CorrectionEditor} from './CorrectionEditor';
import {DraftEditor} from './DraftEditor';
import {NoProfileState} from './NoProfileState';

/** Edits the evaluation `evaluationId` of `personId`, or starts one, in `periodLabel` if that is given. */
export function RatingScreen({route}) {
  const {personId, periodLabel} = route.params;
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
      return <NoProfileState position={position} />;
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
