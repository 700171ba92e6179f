import { PALETTES } from '../../constants/colors';
import { t } from '../../locales';
import { firstLines } from '../../utils/noteLines';
import { notePreview } from '../../utils/notePreview';
import { escapeHtml } from '../../utils/text';

const { ink, muted, border, accent } = PALETTES.light;

const STYLE = `
  @page { size: A4; margin: 20mm; }
  body { margin: 0; color: ${ink}; overflow-wrap: anywhere; -webkit-print-color-adjust: exact;
    font: 11pt/1.55 -apple-system, Roboto, system-ui, sans-serif; }
  header { margin-bottom: 7mm; padding-bottom: 5mm; border-bottom: 1pt solid ${border}; }
  header::before { content: ''; display: block; width: 14mm; margin-bottom: 5mm;
    border-top: 3pt solid ${accent}; }
  h1 { margin: 0 0 3mm; font-size: 22pt; line-height: 1.2; }
  table { border-collapse: collapse; font-size: 10pt; }
  th, td { padding: 0.5mm 0; text-align: left; vertical-align: top; }
  th { padding-right: 6mm; color: ${muted}; font-weight: 400; white-space: nowrap; }
  p { margin: 0; min-height: 1.55em; white-space: pre-wrap; orphans: 2; widows: 2; }
  .action { display: flex; gap: 2mm; }
  .box { flex: none; font-size: 13pt; line-height: 1.3; }
  .done, aside { color: ${muted}; }
  aside { margin-top: 6mm; font-size: 10pt; font-style: italic; }
  figure { margin: 6mm 0 0; text-align: center; break-inside: avoid; page-break-inside: avoid; }
  img { max-width: 100%; max-height: 120mm; }
`;

// Each line takes its own direction, so Arabic and English can share a note.
function lineHtml(line) {
  const [{ box } = {}] = firstLines(line, 1);
  if (!box) return `<p dir="auto">${escapeHtml(line)}</p>`;
  const words = `<span${box.isDone ? ' class="done"' : ''}>${escapeHtml(line.slice(box.textStart))}</span>`;
  return `<p dir="auto" class="action"><span class="box">${box.indent}${box.isDone ? '☑' : '☐'}</span>${words}</p>`;
}

/** The page behind a note's PDF. `photos` are base64 JPEGs, as iOS prints no file addresses. */
export function noteHtml({ title, body, category, link }, photos, missingCount) {
  const listed = notePreview({ title, body }).heading;
  const heading = escapeHtml(listed || t('sharing.untitled'));
  const facts = [
    [t('sharing.category'), category?.name],
    [t('sharing.event'), link?.title],
    [t('sharing.date'), link?.when],
  ]
    .filter(([, value]) => value)
    .map(([name, value]) => `<tr><th>${name}</th><td><bdi>${escapeHtml(value)}</bdi></td></tr>`);
  const lines = (title.trim() ? body.trimEnd() : body.trim()).split(/\r\n?|\n/);
  // A first line that the heading holds whole is not printed twice.
  if (!title.trim() && lines[0].trim() === listed) lines.shift();
  const missing =
    missingCount > 0 ? `<aside>${t('sharing.missing', { count: missingCount })}</aside>` : '';
  const figures = photos.map(
    (photo) => `<figure><img alt="" src="data:image/jpeg;base64,${photo}"></figure>`,
  );
  return `<!DOCTYPE html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${heading}</title><style>${STYLE}</style></head>
<body><header><h1 dir="auto">${heading}</h1><table>${facts.join('')}</table></header>
${lines.map(lineHtml).join('')}${figures.join('')}${missing}</body></html>`;
}
