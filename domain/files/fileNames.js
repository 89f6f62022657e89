import {getSearchKey} from '../names.js';

const MAX_LABEL_LENGTH = 40;

function createSlug(label) {
  return getSearchKey(label)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/^-|-$/g, '');
}

/**
 * Returns a name such as `facetwise-evaluations-cashier-2026-12-14.csv`. It is ASCII, so that it is the same as a
 * path and inside a `file://` URL. Null `labels` are omitted.
 */
export function createFileName({labels, date, extension}) {
  const slugs = labels.map(label => createSlug(label ?? '')).filter(slug => slug !== '');
  return `${['facetwise', ...slugs, date].join('-')}.${extension}`;
}
