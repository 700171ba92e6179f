import { takeStart } from './text';

const PREVIEW_LENGTH = 120;

const oneLine = (text) =>
  takeStart(
    text
      .trimStart()
      .slice(0, PREVIEW_LENGTH * 8)
      .replace(/\s+/g, ' '),
    PREVIEW_LENGTH,
  ).trim();

/** What a list shows of a note. One with no title shows its first line. */
export function notePreview({ title, body }) {
  if (title.trim()) return { heading: title.trim(), excerpt: oneLine(body) };
  const text = body.trimStart();
  const [firstLine] = text.split('\n', 1);
  return { heading: oneLine(firstLine), excerpt: oneLine(text.slice(firstLine.length)) };
}
