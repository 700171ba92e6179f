import { findZones } from './directory';

const zonesFor = (query, familiar = []) => findZones(query, familiar).map(({ zone }) => zone);

test.each([
  [' new  YORK ', 'America/New_York'],
  ['America/Los_Angeles', 'America/Los_Angeles'],
  ['san francisco', 'America/Los_Angeles'],
  ['são paulo', 'America/Sao_Paulo'],
  ['koln', 'Europe/Berlin'],
  ['london', 'Europe/London'],
  ['india', 'Asia/Kolkata'],
  ['japan', 'Asia/Tokyo'],
  ['UK', 'Europe/London'],
  ['utc', 'UTC'],
])('"%s" finds %s first', (query, zone) => {
  expect(zonesFor(query)[0]).toBe(zone);
});

test.each([
  ['eastern time', 'America/New_York'],
  ['CET', 'Europe/Paris'],
  ['united states', 'America/Chicago'],
  ['usa', 'America/Chicago'],
  ['gmt', 'UTC'],
])('"%s" lists %s', (query, zone) => {
  expect(zonesFor(query)).toContain(zone);
});

test('a familiar zone comes before the others that match', () => {
  expect(zonesFor('central european', ['Europe/Zurich'])[0]).toBe('Europe/Zurich');
});

test.each([
  ['eastern', 'America/New_York'],
  ['EST', 'America/New_York'],
  ['pacific time', 'America/Los_Angeles'],
])('from Chicago, "%s" finds %s first', (query, zone) => {
  expect(zonesFor(query, ['America/Chicago'])[0]).toBe(zone);
});

test('a zone that this phone does not know is offered by its older name, or not at all', () => {
  const { DateTimeFormat } = Intl;
  const olderIntl = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (/Kyiv|Ciudad_Juarez/.test(options.timeZone)) throw new RangeError('Invalid time zone');
    return new DateTimeFormat(locale, options);
  });
  let found;
  // Loaded afresh, since zones that were accepted once are remembered.
  jest.isolateModules(() => {
    const fresh = require('./directory');
    found = ['kyiv', 'ciudad juarez mountain'].map((query) => fresh.findZones(query, []));
  });
  olderIntl.mockRestore();
  expect(found).toMatchObject([[{ zone: 'Europe/Kiev' }], []]);
});
