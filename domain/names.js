// NUL and unpaired surrogates, which PostgreSQL cannot store. With the `u` flag a surrogate pair does not match.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
// Printable Latin-1 text with single spaces is already sanitized, NFC and collapsed.
const NEEDS_NORMALIZATION_PATTERN = /[^ -~\u00a1-\u00ff]| {2}/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

const nameCollator = new Intl.Collator(undefined, {numeric: true, sensitivity: 'base'});

/** Removes the characters that the API refuses from user-entered `text`. */
export function sanitizeText(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Returns `name` in its stored form: sanitized, NFC, trimmed, with whitespace collapsed. */
export function normalizeName(name) {
  return NEEDS_NORMALIZATION_PATTERN.test(name)
    ? sanitizeText(name).normalize('NFC').trim().replace(/\s+/g, ' ')
    : name.trim();
}

/** Returns the key on which names are compared for equality. */
export function getNameKey(name) {
  return normalizeName(name).toLowerCase();
}

/** Returns the key on which `text` is searched: the name key without accents. */
export function getSearchKey(text) {
  return getNameKey(text).normalize('NFD').replace(COMBINING_MARKS, '');
}

/** Returns the `items` whose `getText(item)` contains `query`, ignoring case and accents. */
export function filterByQuery(items, query, getText) {
  const queryKey = getSearchKey(query);
  return queryKey === '' ? items : items.filter(item => getSearchKey(getText(item)).includes(queryKey));
}

/** Returns the name shown for an account or member. A new account's `displayName` is empty. */
export function getMemberName({displayName, email}) {
  return displayName || email;
}

export function compareNames(firstName, secondName) {
  return nameCollator.compare(firstName, secondName);
}

/**
 * Returns the first of "`name` (`label`)", "`name` (`label` 2)", … whose key is not in `usedNameKeys`. `name`
 * is truncated so that the result has at most `maxLength` characters.
 */
export function createUniqueName({name, label, maxLength, usedNameKeys}) {
  for (let sequenceNumber = 1; ; sequenceNumber += 1) {
    const suffix = sequenceNumber === 1 ? ` (${label})` : ` (${label} ${sequenceNumber})`;
    const uniqueName = normalizeName(name.slice(0, maxLength - suffix.length)) + suffix;
    if (!usedNameKeys.has(getNameKey(uniqueName))) {
      return uniqueName;
    }
  }
}
