import en from './texts/en.js';
import es from './texts/es.js';
import pt from './texts/pt.js';

/** Texts of the seeded records by language. They are in domain/ because name uniqueness depends on them. */
export const CATALOG_TEXTS = {en, pt, es};
