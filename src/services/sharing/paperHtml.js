import { t } from '../../locales';
import { joinSpans, signOf } from '../../utils/noteLines';
import { oneLine } from '../../utils/notePreview';
import { escapeHtml } from '../../utils/text';
import { PAPER_STYLE } from './paperStyle';

// The page is made of parts, `{ html, kind }`, so that headings can be tied to what follows them.

// In characters: about six lines.
const UNBROKEN_LENGTH = 600;

function spanHtml({ text, isBold, isDue, isAside }) {
  const tag = (isBold && 'b') || (isDue && 'mark') || (isAside && 'small');
  return tag ? `<${tag}>${escapeHtml(text)}</${tag}>` : escapeHtml(text);
}

// Each line takes its own direction, so Arabic and English can share a note.
function linePart(line) {
  const { kind, level, depth, isDone, spans } = line;
  const words = spans.map(spanHtml).join('');
  if (level) return { kind, html: `<h${level + 2} dir="auto">${words}</h${level + 2}>` };
  if (kind === 'plain')
    return { kind: words.trim() ? kind : 'gap', html: `<p dir="auto">${words}</p>` };
  const classes = `${kind} depth${depth}${isDone ? ' done' : ''}`;
  return {
    kind,
    html: `<p dir="auto" class="${classes}"><i>${signOf(line)}</i><span>${words}</span></p>`,
  };
}

const sectionParts = ({ heading, lines, photos }) => [
  ...(heading ? [{ kind: 'heading', html: `<h2>${escapeHtml(heading)}</h2>` }] : []),
  ...lines.map(linePart),
  ...photos.map((photo) => ({
    kind: 'photo',
    html: `<figure><img alt="" src="data:image/jpeg;base64,${photo}"></figure>`,
  })),
];

/** No heading ends a page. `break-inside` is what keeps things together on every printer. */
function joinParts(parts) {
  let page = '';
  let headings = '';
  for (const { kind, html } of parts) {
    if (kind === 'heading') {
      headings += html;
    } else if (!headings) {
      page += html;
    } else if (kind !== 'gap') {
      // A long paragraph may break, so its headings only ask for room for its first lines.
      const mayBreak = kind !== 'photo' && html.length > UNBROKEN_LENGTH;
      page += mayBreak
        ? `<div class="together room">${headings}</div>${html}`
        : `<div class="together">${headings}${html}</div>`;
      headings = '';
    }
  }
  return page + headings;
}

/** An untitled note is headed by its first line, which is not printed twice if it fits there whole. */
function withTitle(paper) {
  if (paper.title) return paper;
  const [first, ...others] = paper.sections;
  const [line, ...rest] = first.lines;
  const words = line ? joinSpans(line.spans).trim() : '';
  const title = oneLine(words) || t('sharing.untitled');
  const saysItAll = title === words && !signOf(line);
  return {
    ...paper,
    title,
    sections: saysItAll ? [{ ...first, lines: rest }, ...others] : paper.sections,
  };
}

/** The page behind a PDF. The paper's photos are base64 JPEGs, as iOS prints no file addresses. */
export function paperHtml(paper, missingCount) {
  const { title, facts, sections } = withTitle(paper);
  const rows = facts
    .filter(([, value]) => value)
    .map(([name, value]) => `<tr><th>${name}</th><td><bdi>${escapeHtml(value)}</bdi></td></tr>`);
  const header = `<header><h1 dir="auto">${escapeHtml(title)}</h1><table>${rows.join('')}</table></header>\n`;
  const missing =
    missingCount > 0 ? `<aside>${t('sharing.missing', { count: missingCount })}</aside>` : '';
  return `<!DOCTYPE html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title><style>${PAPER_STYLE}</style></head>
<body>${joinParts([{ kind: 'heading', html: header }, ...sections.flatMap(sectionParts)])}${missing}</body></html>`;
}
