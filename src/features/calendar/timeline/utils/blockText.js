import { formatTime, shownTimes, timesAcrossDays } from '../../../../services/wording';
import { cutLine, fitText, textWidth } from './fitText';
import { isBar } from './layoutBlocks';
import { TYPES } from './timelineGeometry';

// The day view sets times smaller than the title. A week has too many blocks for a second style.
export const DETAIL_SCALE = 0.92;
export const MARK_SIZES = { roomy: 12, narrow: 10, tiny: 9 };

// The ways to say when a block is, from the fullest to the shortest.
function timesOf({ occurrence, isContinued }, isRoomy, is24Hour) {
  const { allDay, firstDay, lastDay, startMinute, endMinute } = occurrence;
  if (allDay) return [];
  const edge = formatTime(isContinued ? endMinute : startMinute, is24Hour);
  // The hours beside the block tell morning from afternoon.
  const edges = [edge, edge.split(' ')[0]];
  if (firstDay === lastDay) return isRoomy ? [shownTimes(occurrence, is24Hour), ...edges] : edges;
  const arrowed = edges.map((time) => (isContinued ? `→${time}` : `${time}→`));
  const both = `${formatTime(startMinute, is24Hour)} → ${formatTime(endMinute, is24Hour)}`;
  return [timesAcrossDays(occurrence, is24Hour), both, ...arrowed];
}

const toText = (title, detail, lines, isRoomy) =>
  isRoomy ? { title, detail, lines } : { title: title + detail, detail: '', lines };

function onOneLine(title, times, width, isRoomy) {
  const widthOf = (time) => textWidth(`  ${time}`) * (isRoomy ? DETAIL_SCALE : 1);
  const titleWidth = Math.min(textWidth(title), isRoomy ? width / 2 : Infinity);
  const fitting = times.find((each) => titleWidth + widthOf(each) <= width);
  const time = fitting ?? (isRoomy ? times.at(-1) : undefined);
  const [line] = fitText(title, width - (time ? widthOf(time) : 0), 1);
  return toText(line, time ? `  ${time}` : '', 1, isRoomy);
}

/** The lines under a title: its time, and in the day view its location. */
function detailLines({ event, firstDay, lastDay }, times, ems, spare, isRoomy) {
  const wrapped = firstDay === lastDay ? [] : fitText(times[0], ems, Infinity);
  const canWrap = wrapped.length > 1 && wrapped.length <= spare;
  const time = times.find((each) => textWidth(each) <= ems) ?? (isRoomy && times.at(-1));
  const lines = canWrap ? wrapped : [time].filter(Boolean);
  if (!isRoomy || !event.location) return lines;
  if (spare > lines.length) return [...lines, ...fitText(event.location, ems, 1)];
  const canShare = !canWrap && textWidth(`${time} · Room`) < ems;
  return canShare ? fitText(`${time} · ${event.location}`, ems, 1) : lines;
}

/**
 * What a block or bar says in `lineCount` lines of its `width`: `{ title, detail, lines }`, where the
 * detail follows the title directly. In the day view and on a bar, the time always has its place.
 * In a week's block it gets the lines that the title leaves. The mark for notes ends the first line
 * in the day view, and the last in a week.
 */
export function blockText(block, width, lineCount, { type, scale, is24Hour }) {
  const { occurrence } = block;
  const { title, hasNotes, event } = occurrence;
  const { em, inset } = TYPES[type];
  const isRoomy = type === 'roomy';
  const mark = hasNotes ? MARK_SIZES[type] / (em * scale) : 0;
  const ems = (width - inset) / (em * scale) - (isRoomy || lineCount === 1 ? mark : 0);
  const times = timesOf(block, isRoomy, is24Hour);
  // Two lines fill a half hour to its edges, so it takes one when that says everything.
  const isBrief =
    isRoomy && lineCount === 2 && !event.location && textWidth(`${title}  ${times[0]}`) <= ems;
  if (lineCount === 1 || isBrief) return onOneLine(title, times, ems, isRoomy);

  const titles = fitText(title, ems, isRoomy || isBar(occurrence) ? lineCount - 1 : lineCount);
  const spare = lineCount - titles.length;
  if (spare === 0 && hasNotes) titles.push(cutLine(titles.pop(), ems - mark));
  const detailEms = isRoomy ? ems / DETAIL_SCALE : ems - (spare === 1 ? mark : 0);
  const details = spare > 0 ? detailLines(occurrence, times, detailEms, spare, isRoomy) : [];
  const detail = details.map((line) => `\n${line}`).join('');
  return toText(titles.join('\n'), detail, titles.length + details.length, isRoomy);
}
