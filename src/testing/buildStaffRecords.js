import {
  buildEvaluation,
  buildPerson,
  buildPosition,
  buildScoredFields,
} from '@facetwise/domain/testing/builders.js';

/** Returns the records of the position Barista and its one employee, Ana Ribeiro, with her `evaluations`. */
export function buildPersonRecords(evaluations = [], personOverrides = {}) {
  return {positions: [buildPosition()], people: [buildPerson(personOverrides)], evaluations};
}

/**
 * Returns the records of the position Barista with one person per row, whose id is their `name` by default. A row
 * with `values` (teamwork at weight 8, creativity at weight 2) has an evaluation, which `evaluation` overrides.
 */
export function buildStaffRecords(rows) {
  const people = [];
  const evaluations = [];
  for (const {values, evaluation, ...personFields} of rows) {
    const person = buildPerson({id: personFields.name, ...personFields});
    people.push(person);
    if (values) {
      const identity = {id: `evaluation-${person.id}`, personId: person.id, personKind: person.kind};
      evaluations.push(buildEvaluation({...identity, ...buildScoredFields(values), ...evaluation}));
    }
  }
  return {positions: [buildPosition()], people, evaluations};
}
