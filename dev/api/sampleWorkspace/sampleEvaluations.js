import {CATALOG_TEXTS} from '@facetwise/domain/catalog/catalogTexts.js';
import {getCalendarDate, getQuarterLabel, parseCalendarDate} from '@facetwise/domain/dates.js';
import {MAX_RATING, MIN_RATING, RATING_STEP} from '@facetwise/domain/limits.js';
import {calculateScore, joinRatings} from '@facetwise/domain/score.js';
import {createSeededRandom} from '@facetwise/domain/testing/seededRandom.js';
import {COMMENTS_BY_KIND, NOTES_BY_KIND} from './sampleNotes.js';
import {SAMPLE_PEOPLE} from './samplePeople.js';
import {SAMPLE_FACETS} from './sampleStandards.js';

const SEED = 11;
const QUARTER_OFFSETS = [-3, -2, -1, 0];
const UNEVALUATED_PERSON_INTERVAL = 5;
const NOTE_PROBABILITY = 0.6;
const HIGH_RATING = 80;
const LOW_RATING = 60;

/** Returns today for offset 0, and otherwise a date near the end of that quarter. */
function getEvaluationDate(today, quarterOffset) {
  const lastMonthIndex = 3 * (Math.floor(today.getMonth() / 3) + quarterOffset) + 2;
  return getCalendarDate(quarterOffset === 0 ? today : new Date(today.getFullYear(), lastMonthIndex, 16));
}

function getQuarterOffsets(person, personIndex) {
  if (person.kind === 'candidate' || !person.isPublished) {
    return [0];
  }
  return (personIndex + 1) % UNEVALUATED_PERSON_INTERVAL === 0
    ? QUARTER_OFFSETS.slice(0, -1)
    : QUARTER_OFFSETS;
}

function getFacetName(facetId) {
  return (SAMPLE_FACETS.find(({id}) => id === facetId) ?? CATALOG_TEXTS.en.facets[facetId]).name;
}

function selectText({high, low}, value) {
  if (value >= HIGH_RATING) {
    return high;
  }
  return value <= LOW_RATING ? low : '';
}

function createRating({random, kind, facetId, meanRating}) {
  const steppedValue = RATING_STEP * Math.round(random.sampleNormal(meanRating, 9) / RATING_STEP);
  const value = Math.min(MAX_RATING, Math.max(MIN_RATING, steppedValue));
  const hasNote = random.sampleUniform() < NOTE_PROBABILITY;
  return {facetId, value, note: hasNote ? selectText(NOTES_BY_KIND[kind][facetId], value) : ''};
}

function createEvaluation({random, id, person, date, meanRating}) {
  const {kind, position} = person;
  const ratings = position.profile.map(({facetId}) => createRating({random, kind, facetId, meanRating}));
  const score = calculateScore(joinRatings(position.profile, ratings));
  return {
    id,
    personId: person.id,
    personName: person.name,
    personKind: kind,
    positionId: position.id,
    positionTitle: position.title,
    periodLabel: getQuarterLabel(date),
    date,
    createdAt: parseCalendarDate(date).toISOString(),
    score,
    comment: selectText(COMMENTS_BY_KIND[kind], score),
    profileSnapshot: position.profile.map(entry => ({...entry, facetName: getFacetName(entry.facetId)})),
    ratings,
  };
}

/** Returns `{evaluatorEmail, evaluation}` entries for the quarter of the Date `today` and three before it. */
export function createSampleSubmissions(today) {
  const random = createSeededRandom(SEED);
  return SAMPLE_PEOPLE.flatMap((person, personIndex) => {
    const trueScore = random.sampleNormal(person.kind === 'candidate' ? 70 : 76, 9);
    return getQuarterOffsets(person, personIndex).flatMap(quarterOffset =>
      person.evaluators.map((evaluator, evaluatorIndex) => ({
        evaluatorEmail: evaluator.email,
        evaluation: createEvaluation({
          random,
          id: `${person.id}_${quarterOffset}_${evaluatorIndex}`,
          person,
          date: getEvaluationDate(today, quarterOffset),
          meanRating: trueScore + evaluator.scoreOffset + quarterOffset,
        }),
      })),
    );
  });
}
