// A program that prints the dates of calendar texts as an independent library reads them.
// It runs outside Jest, whose phone environment lacks what node-ical needs.
const { readFileSync } = require('node:fs');
const ical = require('node-ical');

const { texts, from, to } = JSON.parse(readFileSync(0, 'utf8'));

function describe(instance) {
  // Its expansion takes every date of a series for all-day or timed alike, so an edited one is asked itself.
  const { event } = instance;
  const { start, end, summary } = event.recurrenceid ? event : instance;
  const length = event.datetype === 'date' ? 10 : 19;
  return [...[start, end].map((date) => date.toISOString().slice(0, length)), summary].join(' ');
}

const datesOf = (text) =>
  Object.values(ical.sync.parseICS(text))
    .filter(({ type }) => type === 'VEVENT')
    .flatMap((event) =>
      ical.expandRecurringEvent(event, { from: new Date(from), to: new Date(to) }),
    )
    .map(describe);

console.log(JSON.stringify(texts.map(datesOf)));
