import { PALETTES } from '../../constants/colors';

const { ink, muted, mutedStrong, border, accent, accentTint, onAccentTint } = PALETTES.light;

const INDENTS = [1, 2, 3, 4, 5].map(
  (depth) => `.depth${depth} { margin-inline-start: ${depth * 6}mm; }`,
);

// The margins leave 170 × 257 mm. A photo takes nearly all of that, less what its headings need.
export const PAPER_STYLE = `
  @page { size: A4; margin: 20mm;
    @bottom-right { content: counter(page) ' / ' counter(pages); color: ${muted}; font: 9pt sans-serif; } }
  body { margin: 0; color: ${ink}; overflow-wrap: anywhere; -webkit-print-color-adjust: exact;
    font: 11pt/1.55 -apple-system, Roboto, system-ui, sans-serif; }
  header { margin-bottom: 7mm; padding-bottom: 5mm; border-bottom: 1pt solid ${border}; }
  header::before { content: ''; display: block; width: 14mm; margin-bottom: 5mm;
    border-top: 3pt solid ${accent}; }
  h1 { margin: 0 0 3mm; font-size: 22pt; line-height: 1.2; }
  table { border-collapse: collapse; font-size: 10pt; }
  th, td { padding: 0.5mm 0; text-align: left; vertical-align: top; }
  th { padding-right: 6mm; color: ${muted}; font-weight: 400; white-space: nowrap; }
  h2 { margin: 9mm 0 2mm; color: ${accent}; font-size: 15pt; line-height: 1.3; }
  h3, h4, h5 { margin: 4mm 0 1mm; line-height: 1.3; }
  h3 { font-size: 14pt; }
  h4 { font-size: 12pt; }
  h5 { color: ${mutedStrong}; font-size: 11pt; }
  p { margin: 0; min-height: 1.55em; white-space: pre-wrap; orphans: 2; widows: 2; }
  p:empty + .together > :not(h2):first-child { margin-top: 0; }
  .item, .action { display: flex; gap: 1.5mm; }
  i { flex: none; min-width: 4.5mm; font-style: normal; text-align: center; }
  .action i { font-size: 13pt; line-height: 1.3; }
  ${INDENTS.join(' ')}
  mark { padding: 0.3mm 1.5mm; border-radius: 1.5mm; background: ${accentTint}; color: ${onAccentTint}; }
  mark, small { font-size: 9.5pt; white-space: nowrap; unicode-bidi: isolate; }
  .done, .done mark, small, aside { background: none; color: ${muted}; }
  aside { margin-top: 6mm; font-size: 10pt; font-style: italic; }
  figure { margin: 6mm 0 0; text-align: center; }
  figure, .together { break-inside: avoid; page-break-inside: avoid; }
  .room { padding-bottom: 5em; margin-bottom: -5em; }
  img { max-width: 100%; max-height: 240mm; vertical-align: top; }
  .together img { max-height: 220mm; }
  .together header ~ figure img { max-height: 200mm; }
`;
