import {indexById} from '../collections.js';
import {MAX_FACET_NAME_LENGTH, MAX_POSITION_TITLE_LENGTH} from '../limits.js';
import {createUniqueName, getNameKey} from '../names.js';
import {CATALOG_TEXTS} from './catalogTexts.js';
import {COMMON_FACET_IDS} from './commonFacets.js';
import {SEED_KEYS} from './seedPositions.js';

// The same word in all three languages.
const COLLISION_LABEL = 'original';

/** After a language change, a translated `name` can equal one that the user entered. */
function resolveCollision(name, usedNameKeys, maxLength) {
  return usedNameKeys.has(getNameKey(name))
    ? createUniqueName({name, label: COLLISION_LABEL, maxLength, usedNameKeys})
    : name;
}

function hasTranslatedTitle(position) {
  return position.seeded && position.origin === 'local' && SEED_KEYS.includes(position.seedKey);
}

/** Returns `positionsById` with the titles of local, never renamed seeded positions in `language`. */
export function translatePositions(positionsById, language) {
  const positions = Object.values(positionsById);
  const untranslatedPositions = positions.filter(
    position => !position.deleted && !hasTranslatedTitle(position),
  );
  const usedNameKeys = new Set(untranslatedPositions.map(({title}) => getNameKey(title)));

  function translatePosition(position) {
    const title = CATALOG_TEXTS[language].positionTitles[position.seedKey];
    return {...position, title: resolveCollision(title, usedNameKeys, MAX_POSITION_TITLE_LENGTH)};
  }

  return indexById(
    positions.map(position => (hasTranslatedTitle(position) ? translatePosition(position) : position)),
  );
}

/** Returns `facetsById` with the name, description and rating guide of common facets in `language`. */
export function translateFacets(facetsById, language) {
  const facets = Object.values(facetsById);
  const customFacets = facets.filter(facet => facet.custom && !facet.deleted);
  const usedNameKeys = new Set(customFacets.map(({name}) => getNameKey(name)));

  function translateFacet(facet) {
    const texts = CATALOG_TEXTS[language].facets[facet.id];
    return {...facet, ...texts, name: resolveCollision(texts.name, usedNameKeys, MAX_FACET_NAME_LENGTH)};
  }

  return indexById(
    facets.map(facet => (COMMON_FACET_IDS.includes(facet.id) ? translateFacet(facet) : facet)),
  );
}

/** Returns the name of a profileSnapshot entry: in `language` for a common facet, else the frozen `facetName`. */
export function translateFacetName({facetId, facetName}, language) {
  return COMMON_FACET_IDS.includes(facetId) ? CATALOG_TEXTS[language].facets[facetId].name : facetName;
}
