const { PALETTES } = require('./src/constants/colors');

const kebab = (token) => token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const byToken = (palette, toEntry) =>
  Object.fromEntries(Object.entries(palette).map(([token, hex]) => toEntry(kebab(token), hex)));
const variables = (palette) => byToken(palette, (name, hex) => [`--color-${name}`, hex]);

module.exports = {
  darkMode: 'class',
  content: ['./src/**/*.js'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: { colors: byToken(PALETTES.light, (name) => [name, `var(--color-${name})`]) },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': variables(PALETTES.light), '.dark:root': variables(PALETTES.dark) }),
  ],
};
