export const LANGUAGES = ['en', 'pt', 'es'];
export const DEFAULT_LANGUAGE = 'en';

/** Returns the first supported language among BCP 47 `languageTags`, or DEFAULT_LANGUAGE. */
export function resolveLanguage(languageTags) {
  const languageCodes = languageTags.map(languageTag => languageTag.toLowerCase().split('-')[0]);
  return languageCodes.find(languageCode => LANGUAGES.includes(languageCode)) ?? DEFAULT_LANGUAGE;
}
