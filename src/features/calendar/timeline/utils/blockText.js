import { formatTime, shownTimes, timesAcrossDays } from '../../../../services/wording';
import { fitText, textWidth } from './fitText';
import { TYPES } from './timelineGeometry';

// Times are set smaller than the title.
export const DETAIL_SCALE = 0.92;
const NOTES_MARK_WIDTH = 14;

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

function onOneLine(title, times, width, isRoomy) {
  const widthOf = (time) => textWidth(`  ${time}`) * DETAIL_SCALE;
  const titleWidth = Math.min(textWidth(title), isRoomy ? width / 2 : Infinity);
  const fitting = times.find((each) => titleWidth + widthOf(each) <= width);
  const time = fitting ?? (isRoomy ? times.at(-1) : undefined);
  const [line] = fitText(title, width - (time ? widthOf(time) : 0), 1, isRoomy);
  return { title: line, detail: time ? `  ${time}` : '' };
}

/**
 * What a block or bar says in `lineCount` lines of its `width`: `{ title, detail }`, where the
 * detail follows the title directly. In the day view the time always has its place. In a week it
 * gets the lines that the title leaves.
 */
export function blockText(block, width, lineCount, { type, scale, is24Hour }) {
  const { title, hasNotes, event, firstDay, lastDay } = block.occurrence;
  const { em, inset } = TYPES[type];
  const isRoomy = type === 'roomy';
  const ems = (width - inset - (hasNotes && isRoomy ? NOTES_MARK_WIDTH : 0)) / (em * scale);
  const times = timesOf(block, isRoomy, is24Hour);
  // Two lines fill a half hour to its edges, so it takes one when that says everything.
  const isBrief =
    isRoomy && lineCount === 2 && !event.location && textWidth(`${title}  ${times[0]}`) <= ems;
  if (lineCount === 1 || isBrief) return onOneLine(title, times, ems, isRoomy);

  const titleLines = fitText(title, ems, isRoomy ? lineCount - 1 : lineCount, isRoomy);
  const spare = lineCount - titleLines.length;
  const detailEms = ems / DETAIL_SCALE;
  const wrapped = firstDay === lastDay ? [] : fitText(times[0], detailEms, Infinity, false);
  const canWrap = wrapped.length > 1 && wrapped.length <= spare;
  const time = times.find((each) => textWidth(each) <= detailEms) ?? (isRoomy && times.at(-1));
  const details = canWrap ? wrapped : [time].filter(Boolean);
  if (isRoomy && event.location) {
    if (spare > details.length) details.push(...fitText(event.location, detailEms, 1, true));
    else if (!canWrap && textWidth(`${time} · Room`) < detailEms) {
      [details[0]] = fitText(`${time} · ${event.location}`, detailEms, 1, true);
    }
  }
  return {
    title: titleLines.join('\n'),
    detail: spare > 0 && details.length > 0 ? `\n${details.join('\n')}` : '',
  };
}
