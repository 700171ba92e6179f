import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from '../constants/colors';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = () => PALETTES[useScheme()];

/** One style sheet per scheme, for the dense views where classes would cost too much. */
export const themedSheets = (build) => ({
  light: StyleSheet.create(build(PALETTES.light)),
  dark: StyleSheet.create(build(PALETTES.dark)),
});
