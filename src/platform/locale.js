import {getLocales, getNumberFormatSettings} from 'react-native-localize';

export const locale = {
  getLanguageTags: () => getLocales().map(({languageTag}) => languageTag),
  getDecimalSeparator: () => getNumberFormatSettings().decimalSeparator,
};
