import { PALETTES } from '../../constants/colors';

export function applyColorScheme(scheme) {
  const { classList, style } = document.documentElement;
  classList.toggle('dark', scheme === 'dark');
  style.colorScheme = scheme;
  style.backgroundColor = PALETTES[scheme].page;
}
