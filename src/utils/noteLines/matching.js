import { foldText } from '../text';
import { isEmptyLine } from './lines';
import { wordsOf } from './spans';

/** The lines that hold all the folded `words`, themselves or in the headings that they stand under. */
export function matchingLines(lines, words) {
  // The headings above the line, the outermost first, each with the words that are still missing.
  const above = [{ level: 0, missing: words }];
  return lines.filter((line) => {
    if (isEmptyLine(line)) return false;
    const isHeading = line.kind === 'heading';
    while (isHeading && above.at(-1).level >= line.level) above.pop();
    const folded = foldText(wordsOf(line));
    const missing = above.at(-1).missing.filter((word) => !folded.includes(word));
    if (isHeading) above.push({ level: line.level, missing });
    return missing.length === 0;
  });
}
