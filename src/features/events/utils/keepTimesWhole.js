/** On a narrow card, a last "PM" would get a line to itself. */
export const keepTimesWhole = (text) => text.replace(/ (?=[AP]M\b)/g, '\u00a0');
