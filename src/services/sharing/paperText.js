import { drawLine, isEmptyLine } from '../../utils/noteLines';
import { joinFilled } from './papers';

// Plain text has no type sizes. So a note's heading stands apart, and a section's is underlined.
const RULE = '──────────';

function lineText(line, index, lines) {
  const above = lines[index - 1];
  const needsGap = line.level && above && !above.level && !isEmptyLine(above);
  return `${needsGap ? '\n' : ''}${drawLine(line, line.spans)}`;
}

const sectionText = ({ heading, lines }) =>
  joinFilled('\n', [heading, heading && RULE, lines.map(lineText).join('\n')]);

export const paperText = ({ title, subtitle, sections }) =>
  joinFilled('\n\n', [joinFilled('\n', [title, subtitle]), ...sections.map(sectionText)]);
