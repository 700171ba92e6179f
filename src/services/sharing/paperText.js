import { drawLine } from '../../utils/noteLines';
import { joinFilled } from './papers';

const sectionText = ({ heading, lines }) =>
  joinFilled('\n', [heading, lines.map((line) => drawLine(line, line.spans)).join('\n')]);

export const paperText = ({ title, subtitle, sections }) =>
  joinFilled('\n\n', [joinFilled('\n', [title, subtitle]), ...sections.map(sectionText)]);
