// Each function takes `{csvFormat, reportProgress}` as `options` and resolves to the file's text chunks.
import {translateFacetName} from '../catalog/translateRecords.js';
import {isDraft} from '../evaluations.js';
import {calculateShare, calculateTotalWeight, joinRatings} from '../score.js';
import {serializeCsv} from './serializeCsv.js';

const EVALUATION_COLUMNS = [
  {name: 'person'},
  {name: 'kind'},
  {name: 'position'},
  {name: 'date'},
  {name: 'period'},
  {name: 'facet'},
  {name: 'weight', formatNumber: String},
  {name: 'rating', formatNumber: String},
  {name: 'score', formatNumber: score => score.toFixed(1)},
];

const WORKSPACE_COLUMNS = [
  ...EVALUATION_COLUMNS,
  {name: 'evaluator'},
  {name: 'employee number'},
  {name: 'team'},
  {name: 'note'},
];

const PROFILE_COLUMNS = [
  {name: 'position'},
  {name: 'facet'},
  {name: 'weight', formatNumber: String},
  {name: 'share', formatNumber: String},
];

function getRatingRows(apiEvaluation) {
  return joinRatings(apiEvaluation.profileSnapshot, apiEvaluation.ratings).map(rating => ({
    person: apiEvaluation.personName,
    kind: apiEvaluation.personKind,
    position: apiEvaluation.positionTitle,
    date: apiEvaluation.date,
    period: apiEvaluation.periodLabel,
    facet: rating.facetName,
    weight: rating.weight,
    rating: rating.value,
    score: apiEvaluation.score,
    evaluator: apiEvaluation.evaluator?.displayName,
    'employee number': apiEvaluation.externalId,
    team: apiEvaluation.team,
    note: rating.note,
  }));
}

/**
 * `evaluations` is an array of phone records; `people`, `positions` and `facets` are indexed by id. Common facets are
 * named in `language`.
 */
export function createEvaluationCsv({evaluations, people, positions, facets, language}, options) {
  function getRows(evaluation) {
    const {title, profile} = positions[evaluation.positionId];
    return getRatingRows({
      ...evaluation,
      personName: people[evaluation.personId].name,
      positionTitle: title,
      profileSnapshot: isDraft(evaluation)
        ? profile.map(entry => ({...entry, facetName: facets[entry.facetId].name}))
        : evaluation.profileSnapshot.map(entry => ({
            ...entry,
            facetName: translateFacetName(entry, language),
          })),
    });
  }
  return serializeCsv({columns: EVALUATION_COLUMNS, items: evaluations, getRows}, options);
}

/** `positions` is an array of phone records; `facets` is indexed by id. */
export function createProfileCsv({positions, facets}, options) {
  function getRows({title, profile}) {
    const totalWeight = calculateTotalWeight(profile);
    return profile.map(({facetId, weight}) => ({
      position: title,
      facet: facets[facetId].name,
      weight,
      share: calculateShare(weight, totalWeight),
    }));
  }
  return serializeCsv({columns: PROFILE_COLUMNS, items: positions, getRows}, options);
}

/** `apiEvaluations` are the server's records, each with `evaluator`, `externalId` and `team`. */
export function createWorkspaceCsv(apiEvaluations, options) {
  return serializeCsv({columns: WORKSPACE_COLUMNS, items: apiEvaluations, getRows: getRatingRows}, options);
}
