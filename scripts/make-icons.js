// Draws the app's icons into assets/. Run it after changing the mark.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { PALETTES } = require('../src/constants/colors');
const { findChromium } = require('./find-chromium');

const { accent, accentTint, onAccent } = PALETTES.light;

// A calendar leaf with a folded corner and lines of text, on a grid of 100.
const mark = (fold) => `
  <mask id="cuts"><rect width="100" height="100" fill="white"/>
    <g stroke="black" stroke-linecap="round">
      <path d="M20 40H80" stroke-width="2.5"/><path d="M35 51H65M35 61H51" stroke-width="4.5"/>
      <path d="M38 20V30M62 20V30" stroke-width="9.5"/></g></mask>
  <path mask="url(#cuts)" fill="${onAccent}"
    d="M32 26H68a8 8 0 0 1 8 8V60H66a6 6 0 0 0-6 6V78H32a8 8 0 0 1-8-8V34a8 8 0 0 1 8-8Z"/>
  <path d="M62.5 77.5V67a4.5 4.5 0 0 1 4.5-4.5H76Z" fill="${fold}"/>
  <path d="M38 21V30M62 21V30" stroke="${onAccent}" stroke-width="5" stroke-linecap="round"/>`;
const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${accent}"/>`;

const ICONS = [
  ['icon', 1024, '0 0 100 100', ground(0) + mark(accentTint)],
  ['splash', 512, '0 0 100 100', ground(24) + mark(accentTint)],
  ['favicon', 96, '0 0 100 100', ground(24) + mark(accentTint)],
  // Android crops an adaptive icon to its middle two thirds.
  ['adaptive-icon', 1024, '-18 -18 136 136', mark(accentTint)],
  // Android draws only the outline of a notification's small icon.
  ['notification-icon', 96, '16 14 68 68', mark(onAccent)],
];

async function drawIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const [name, size, viewBox, shapes] of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="${viewBox}">${shapes}</svg>`,
    );
    await page.screenshot({
      path: path.join(__dirname, `../assets/${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

drawIcons();
