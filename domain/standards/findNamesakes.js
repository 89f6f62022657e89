import {groupBy} from '../collections.js';
import {canEditEvaluation} from '../evaluations.js';
import {getNameKey} from '../names.js';
import {getLiveRecords} from '../records.js';
import {isStandard} from './standardItems.js';

/**
 * Returns `{localPerson, standardPerson, evaluationCount}` for each standard person who has the name of a local
 * person with editable evaluations.
 */
export function findNamesakes({people, evaluations, syncQueue}) {
  const movableEvaluations = Object.values(evaluations).filter(
    evaluation => !isStandard(people[evaluation.personId]) && canEditEvaluation(evaluation, syncQueue),
  );
  if (movableEvaluations.length === 0) {
    return [];
  }
  const standardPeopleByName = groupBy(getLiveRecords(people).filter(isStandard), ({name}) =>
    getNameKey(name),
  );

  return [...groupBy(movableEvaluations, ({personId}) => personId)].flatMap(
    ([personId, personEvaluations]) => {
      const localPerson = people[personId];
      const standardPeople = standardPeopleByName.get(getNameKey(localPerson.name)) ?? [];
      return standardPeople.map(standardPerson => ({
        localPerson,
        standardPerson,
        evaluationCount: personEvaluations.length,
      }));
    },
  );
}
