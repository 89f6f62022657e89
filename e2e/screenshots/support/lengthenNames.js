const PADDING = ' de Albuquerque Figueiredo Vasconcelos Nascimento Bittencourt Cavalcanti';

function getMaxLength({limits, record, fieldName}) {
  const isFacet = 'levelDescriptions' in record;
  const maxLengthsByField = {
    displayName: limits.MAX_DISPLAY_NAME_LENGTH,
    name: isFacet ? limits.MAX_FACET_NAME_LENGTH : limits.MAX_PERSON_NAME_LENGTH,
    periodLabel: limits.MAX_PERIOD_LABEL_LENGTH,
    personName: limits.MAX_PERSON_NAME_LENGTH,
    positionTitle: limits.MAX_POSITION_TITLE_LENGTH,
    team: limits.MAX_TEAM_LENGTH,
    title: limits.MAX_POSITION_TITLE_LENGTH,
    userName: limits.MAX_DISPLAY_NAME_LENGTH,
  };
  return maxLengthsByField[fieldName];
}

/** Resolves to the JSON text `json` with each name, title, team and period padded to its maximum length. */
async function lengthenNames(json) {
  const limits = await import('@facetwise/domain/limits.js');

  // JSON.parse binds `this` to the record that has `fieldName`.
  function lengthenField(fieldName, value) {
    if (fieldName === 'seeded') {
      // A seeded position shows its translated title instead of the stored one.
      return value && this.profile.length === 0;
    }
    const maxLength = getMaxLength({limits, record: this, fieldName});
    return maxLength && value ? value.padEnd(maxLength, PADDING).trimEnd() : value;
  }

  return JSON.stringify(JSON.parse(json, lengthenField));
}

module.exports = {lengthenNames};
