import {CATALOG_TEXTS} from '@facetwise/domain/catalog/catalogTexts.js';
import {COMMON_FACET_IDS} from '@facetwise/domain/catalog/commonFacets.js';
import {getCalendarDate, getQuarterLabel} from '@facetwise/domain/dates.js';
import {MAX_RATING, MAX_WEIGHT, MIN_WEIGHT, RATING_STEP} from '@facetwise/domain/limits.js';
import {calculateScore} from '@facetwise/domain/score.js';
import {buildEvaluation, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {createSeededRandom} from '@facetwise/domain/testing/seededRandom.js';
import {buildState} from './buildState';

const FIRST_NAMES = ['Ana', 'Bruno', 'Chloé', 'Daniel', 'Helen', 'José', 'Marcus', 'Maria', 'Priya', 'Wei'];
const LAST_NAMES = ['Adams', 'Chen', 'García', 'Khan', 'Lima', 'Muñoz', 'Okafor', 'Park', 'Reed', 'Souza'];
const NOTE = 'Stayed calm with a long queue, and helped a new colleague find what the customer needed.';
const RATING_COUNT = 10;
const DAY_COUNT = 730;

/** Returns `count` records from `buildRecord(id, index)`. Each id has the length of a UUID. */
function generateRecords(idPrefix, count, buildRecord) {
  return Array.from({length: count}, (_, index) =>
    buildRecord(`${idPrefix}-${index}`.padEnd(36, '_'), index),
  );
}

function generateProfile(random) {
  return random
    .sampleItems(COMMON_FACET_IDS, RATING_COUNT)
    .map(facetId => ({facetId, weight: MIN_WEIGHT + random.sampleInteger(MAX_WEIGHT)}));
}

function generateName(random) {
  return [FIRST_NAMES, FIRST_NAMES, LAST_NAMES, LAST_NAMES]
    .map(names => names[random.sampleInteger(names.length)])
    .join(' ');
}

function generateEvaluationFields(random, profile) {
  const values = profile.map(() => RATING_STEP * random.sampleInteger(MAX_RATING / RATING_STEP + 1));
  const date = getCalendarDate(new Date(2025, 0, 1 + random.sampleInteger(DAY_COUNT)));
  return {
    profileSnapshot: profile.map(({facetId, weight}) => ({
      facetId,
      facetName: CATALOG_TEXTS.en.facets[facetId].name,
      weight,
    })),
    ratings: profile.map(({facetId}, index) => ({facetId, value: values[index], note: NOTE})),
    score: calculateScore(profile.map(({weight}, index) => ({weight, value: values[index]}))),
    date,
    periodLabel: getQuarterLabel(date),
    createdAt: `${date}T12:00:00.000Z`,
  };
}

/** Returns a seeded state of employees and complete evaluations of 10 ratings, spread evenly over the positions. */
export function generateState({positionCount = 10, personCount, evaluationCount, ...otherState}) {
  const random = createSeededRandom(1);
  const positions = generateRecords('position', positionCount, (id, index) =>
    buildPosition({id, title: `Position ${index + 1}`, profile: generateProfile(random)}),
  );
  const people = generateRecords('person', personCount, (id, index) =>
    buildPerson({
      id,
      name: generateName(random),
      externalId: `E${index}`,
      positionId: positions[index % positionCount].id,
    }),
  );
  const evaluations = generateRecords('evaluation', evaluationCount, (id, index) => {
    const personIndex = index % personCount;
    const {id: positionId, profile} = positions[personIndex % positionCount];
    return buildEvaluation({
      id,
      personId: people[personIndex].id,
      positionId,
      ...generateEvaluationFields(random, profile),
    });
  });
  return buildState({positions, people, evaluations, ...otherState});
}
