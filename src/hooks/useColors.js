import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { PALETTES } from '../constants/colors';

const readScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** One listener serves every component, where `useColorScheme` would add one for each. */
export const useScheme = create(readScheme);

Appearance.addChangeListener(() => useScheme.setState(readScheme(), true));

export const useColors = () => PALETTES[useScheme()];

/** One style sheet per scheme, for the dense views where classes would cost too much. */
export const themedSheets = (build) => ({
  light: StyleSheet.create(build(PALETTES.light)),
  dark: StyleSheet.create(build(PALETTES.dark)),
});
