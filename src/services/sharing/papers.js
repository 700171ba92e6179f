import { t } from '../../locales';
import { spansOf, trimmedLines } from '../../utils/noteLines';
import { describeDue } from '../actions/listed';
import { describeRange } from '../notes/minutes';
import { briefDate } from '../wording';

// A paper is all that leaves the device, as text or as a PDF: `{ title, subtitle, facts, sections }`.
// Text has the subtitle where a PDF has the facts. A section is `{ heading, lines, photos }`, and
// each of its lines has the `spans` that are drawn.

export const joinFilled = (joint, texts) => texts.filter(Boolean).join(joint);

const drawn = (lines, today) =>
  lines.map((line) => ({ ...line, spans: spansOf(line, (day) => describeDue(day, today)) }));

function stillOpenLine({ words, due, day }, today) {
  const spans = [
    { text: `${words} ` },
    ...(due ? [{ text: describeDue(due, today), isDue: true }, { text: ' ' }] : []),
    { text: t('sharing.from', { date: briefDate(day, today) }), isAside: true },
  ];
  return { kind: 'action', indent: '', depth: 0, spans };
}

/** `stillOpen` are the actions of other notes that the user chose to send along. */
export function notePaper({ title, body, category, link, photos }, stillOpen, today) {
  const sections = [{ lines: drawn(trimmedLines(body), today), photos }];
  if (stillOpen.length > 0) {
    const lines = stillOpen.map((action) => stillOpenLine(action, today));
    sections.push({ heading: t('sharing.stillOpen.heading'), lines, photos: [] });
  }
  return {
    title: title.trim(),
    // Minutes are named after their meeting, which need not be said twice.
    subtitle: link && joinFilled(', ', [link.title !== title.trim() && link.title, link.when]),
    facts: [
      [t('sharing.category'), category?.name],
      [t('sharing.event'), link?.title],
      [t('sharing.date'), link?.when],
    ],
    sections,
  };
}

export function minutesPaper({ title, notes }, filter, today) {
  const range = describeRange(filter);
  const query = filter.query && `“${filter.query}”`;
  return {
    title: t('sharing.minutesOf', { title }),
    subtitle: joinFilled('\n', [range, query && `${t('sharing.search')} ${query}`]),
    facts: [
      [t('sharing.dates'), range],
      [t('sharing.search'), query],
    ],
    sections: notes.map((note) => ({
      heading: joinFilled(' · ', [note.date, note.name]),
      lines: drawn(note.lines, today),
      photos: note.photos,
    })),
  };
}
