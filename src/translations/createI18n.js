import {DEFAULT_LANGUAGE} from '@facetwise/domain/languages.js';
import {createInstance} from 'i18next';
import en from './en';
import es from './es';
import pt from './pt';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: {en: {translation: en}, pt: {translation: pt}, es: {translation: es}},
    initAsync: false,
    saveMissing: __DEV__,
    missingKeyHandler: (_languages, _namespace, key) => console.error(`Missing translation key: ${key}`),
    // Text components do not interpret markup. Code that builds HTML escapes the translated string.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
