const PLURAL_SUFFIXES = ['', '_one', '_other'];

// An accessibility label may continue with a subtitle or a value.
const END_OF_TEXT = '($|, |: | · )';

function getTranslation(language, key) {
  const [areaName, ...propertyNames] = key.split('.');
  const area = require(`../../../src/translations/${language}/${areaName}.json`);
  return propertyNames.reduce((parent, propertyName) => parent?.[propertyName], area);
}

function convertToPatternSource(translation) {
  return translation.replace(/[.?+*()]/g, '\\$&').replace(/{{\w+}}/g, '.+');
}

/** Returns a RegExp for the translation of `key`, in any plural form and with any placeholder values. */
function createTextPattern(language, key) {
  const translations = PLURAL_SUFFIXES.map(suffix => getTranslation(language, key + suffix)).filter(Boolean);
  if (translations.length === 0) {
    throw new Error(`translation key ${key} does not exist in language ${language}`);
  }
  return new RegExp(`^(${translations.map(convertToPatternSource).join('|')})${END_OF_TEXT}`);
}

module.exports = {createTextPattern};
