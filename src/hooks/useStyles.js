import {weakMapMemoize} from '@reduxjs/toolkit';
import {useTheme} from './useTheme';

const getStyles = weakMapMemoize((createStyles, theme) => createStyles(theme));

/** Returns `createStyles(theme)`, built once per theme for all instances of a component. */
export function useStyles(createStyles) {
  return getStyles(createStyles, useTheme());
}
