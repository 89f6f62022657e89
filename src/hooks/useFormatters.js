import {weakMapMemoize} from '@reduxjs/toolkit';
import {useTranslation} from 'react-i18next';
import {createFormatters} from '../translations/createFormatters';
import {usePlatform} from './usePlatform';

const getFormatters = weakMapMemoize((locale, language) =>
  createFormatters({language, decimalSeparator: locale.getDecimalSeparator()}),
);

export function useFormatters() {
  const {i18n} = useTranslation();
  return getFormatters(usePlatform().locale, i18n.language);
}
