import {indexById} from '../collections.js';
import {DEFAULT_LANGUAGE} from '../languages.js';
import {createFacet, createPosition} from '../records.js';
import {CATALOG_TEXTS} from './catalogTexts.js';
import {COMMON_FACET_IDS} from './commonFacets.js';
import {SEED_KEYS} from './seedPositions.js';

const STORED_TEXTS = CATALOG_TEXTS[DEFAULT_LANGUAGE];

/** Returns the common facets by id. */
export function createCommonFacets() {
  return indexById(
    COMMON_FACET_IDS.map(id => {
      const {name, description} = STORED_TEXTS.facets[id];
      return createFacet({id, name, description, custom: false});
    }),
  );
}

/** Returns the `facets` and `positions` of a fresh install, by id. `createId` receives the position's seedKey. */
export function createSeedRecords({createId, timestamp}) {
  const positions = SEED_KEYS.map(seedKey =>
    createPosition({
      id: createId(seedKey),
      title: STORED_TEXTS.positionTitles[seedKey],
      seeded: true,
      seedKey,
      updatedAt: timestamp,
    }),
  );
  return {facets: createCommonFacets(), positions: indexById(positions)};
}
