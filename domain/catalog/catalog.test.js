import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {LANGUAGES} from '../languages.js';
import {getNameKey} from '../names.js';
import {createValidator} from '../schemas/createValidator.js';
import {facetSchema, positionSchema} from '../schemas/phoneRecords.js';
import {buildFacet, buildPosition} from '../testing/builders.js';
import {COMMON_FACET_IDS} from './commonFacets.js';
import {createSeedRecords} from './createSeedRecords.js';
import {getSuggestedProfile, SEED_KEYS} from './seedPositions.js';
import {translateFacetName, translateFacets, translatePositions} from './translateRecords.js';

const SEEDS = createSeedRecords({createId: seedKey => seedKey, timestamp: '2026-01-01T00:00:00.000Z'});
const findFacetError = createValidator(facetSchema);
const findPositionError = createValidator(positionSchema);

function countDistinctTexts(texts) {
  return new Set(texts.filter(Boolean).map(getNameKey)).size;
}

for (const language of LANGUAGES) {
  describe(`seed records in ${language}`, () => {
    const positions = Object.values(translatePositions(SEEDS.positions, language));
    const facets = Object.values(translateFacets(SEEDS.facets, language));

    it('satisfy the record schemas', () => {
      assert.deepEqual(
        positions.filter(position => findPositionError(position)),
        [],
      );
      assert.deepEqual(
        facets.filter(facet => findFacetError(facet)),
        [],
      );
    });

    it('have 15 distinct titles and 12 distinct facet names', () => {
      assert.equal(countDistinctTexts(positions.map(({title}) => title)), 15);
      assert.equal(countDistinctTexts(facets.map(({name}) => name)), 12);
    });

    it('give each facet its own description, interview question and five level descriptions', () => {
      const texts = facets.flatMap(facet => [
        facet.description,
        facet.interviewQuestion,
        ...facet.levelDescriptions,
      ]);
      assert.equal(countDistinctTexts(texts), 12 * 7);
    });
  });
}

describe('getSuggestedProfile', () => {
  it('gives every seeded position a valid profile of 4 to 6 common facets', () => {
    for (const seedKey of SEED_KEYS) {
      const profile = getSuggestedProfile(seedKey);
      assert.ok(profile.length >= 4 && profile.length <= 6, seedKey);
      assert.ok(
        profile.every(({facetId}) => COMMON_FACET_IDS.includes(facetId)),
        seedKey,
      );
      assert.ok(!findPositionError(buildPosition({profile})), seedKey);
    }
  });

  it('is null for a position that the user added', () => {
    assert.equal(getSuggestedProfile(null), null);
  });
});

describe('translatePositions', () => {
  function translateDriverTitle(overrides, otherPosition = buildPosition()) {
    const positionsById = {
      driver: {...SEEDS.positions.driver, ...overrides},
      [otherPosition.id]: otherPosition,
    };
    return translatePositions(positionsById, 'pt').driver.title;
  }

  it('translates a seeded position', () => {
    assert.equal(translateDriverTitle({}), 'Motorista');
  });

  it('keeps the title of a renamed position', () => {
    assert.equal(translateDriverTitle({title: 'Courier', seeded: false}), 'Courier');
  });

  it('keeps the title of a standard', () => {
    assert.equal(translateDriverTitle({origin: 'standard'}), 'Driver');
  });

  it('adds a suffix to a translation that equals a title the user entered', () => {
    assert.equal(translateDriverTitle({}, buildPosition({title: 'motorista'})), 'Motorista (original)');
  });
});

describe('translateFacets', () => {
  it('adds a suffix to a translation that equals the name of a custom facet', () => {
    const facetsById = {...SEEDS.facets, 'facet-1': buildFacet({name: 'Criatividade'})};
    assert.equal(translateFacets(facetsById, 'pt').creativity.name, 'Criatividade (original)');
  });
});

describe('translateFacetName', () => {
  it('keeps the frozen name of a custom facet', () => {
    assert.equal(translateFacetName({facetId: 'facet-1', facetName: 'Safety'}, 'pt'), 'Safety');
  });
});
