import { IANA_ALIAS_MAP, WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { DAY_MS, MINUTE_MS, clampDay } from '../../../utils/days';
import { isZone, offsetAt } from '../../../utils/zones';
import { zoneCity } from '../../wording';
import { parseComponent, textOf } from './components';
import { offsetAtWall, sampleOffsets } from './zoneOffsets';

// Territory 001 has the best known zone of each Windows name.
const MAIN_ZONES = WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001');
const CANDIDATES = [
  ...new Set([...MAIN_ZONES, ...WINDOWS_TO_IANA_MAP].flatMap(({ iana }) => iana)),
];
const ZONES_BY_NAME = new Map([
  ...MAIN_ZONES.map(({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]]),
  ...[
    ...IANA_ALIAS_MAP.flatMap(({ alias }) => alias),
    'CET',
    'EET',
    'MET',
    'WET',
    'MST',
    'HST',
  ].map((zone) => [zone.toLowerCase(), zone]),
]);

// Intl alone cannot judge a short name: it takes "BST" for Bangladesh.
function zoneNamed(name) {
  // Thunderbird and Evolution put a path before it: /mozilla.org/20050126_1/Europe/Berlin.
  const endings = [3, 2].map((count) => name.split('/').slice(-count).join('/'));
  return endings
    .map((each) => ZONES_BY_NAME.get(each.toLowerCase()) ?? (each.includes('/') && each))
    .find(isZone);
}

// Outlook lists a zone as "(UTC+10:00) Canberra, Sydney" or "(UTC-05:00) Eastern Time (US & Canada)".
const zonesMentionedIn = (name) => [
  ...CANDIDATES.filter(
    (zone) => !zone.startsWith('Etc/') && new RegExp(`${zoneCity(zone)}\\b`).test(name),
  ),
  ...MAIN_ZONES.filter(({ windowsName }) =>
    name.includes(`) ${windowsName.replace('Standard ', '')} (US`),
  ).map(({ iana }) => iana[0]),
];

function zoneListedAs(name, year) {
  const listed = /^\((?:UTC|GMT)([+-]\d\d:\d\d)?\)/.exec(name);
  if (!listed) return undefined;
  const offset = 0 - Date.parse(`1970-01-01T00:00:00${listed[1] ?? 'Z'}`);
  const hasOffset = (zone) =>
    [0, 6].some((month) => offsetAt(Date.UTC(year, month), zone) === offset);
  return zonesMentionedIn(name).filter(isZone).find(hasOffset);
}

// Best is a zone that goes on matching. A file may hold old rules alone, or the wrong hour of a change.
function zoneMatching(vtimezone, year, thisYear, deviceZone) {
  const candidates = [...zonesMentionedIn(textOf(vtimezone.first.tzid)), deviceZone, ...CANDIDATES];
  for (const years of [[year, year + 1, thisYear], [year]]) {
    for (const margin of [MINUTE_MS, DAY_MS]) {
      const samples = years.flatMap((each) => sampleOffsets(vtimezone, each, margin));
      const agrees = (zone) =>
        samples.every(({ instant, offset }) => offsetAt(instant, zone) === offset);
      const match = candidates.find((zone) => isZone(zone) && agrees(zone));
      if (match) return match;
    }
  }
  return undefined;
}

// A TZID is written with quotes and escapes in one place, and without in another.
const bare = (tzid) => tzid.replace(/["\\]/g, '').trim();

/**
 * The zones of one calendar. `own` is its X-WR-TIMEZONE, `find(tzid, year)` gives an IANA zone or
 * undefined, and `all(year)` gives every zone that the calendar defines.
 */
export function readZones(texts, ownName, clock) {
  const thisYear = Number(clock.today.slice(0, 4));
  const definitions = new Map(
    texts.map(parseComponent).map((each) => [bare(textOf(each.first.tzid)).toLowerCase(), each]),
  );
  function askDefinition(tzid, ask) {
    const vtimezone = definitions.get(bare(tzid).toLowerCase());
    try {
      return vtimezone && vtimezone.damage !== 'schedule' ? ask(vtimezone) : undefined;
    } catch {
      return undefined;
    }
  }
  function resolve(name, year) {
    const named = zoneNamed(name);
    // Google has written "Europe/lisbon" for a zone that is not Lisbon's.
    const isMisspelt =
      named && !name.endsWith(named) && name.toLowerCase().endsWith(named.toLowerCase());
    if (named && !isMisspelt) return named;
    const matched = askDefinition(name, (each) => zoneMatching(each, year, thisYear, clock.zone));
    return matched ?? named ?? zoneListedAs(name, year);
  }

  const found = new Map();
  function find(tzid, year = thisYear) {
    const key = year + tzid;
    if (!found.has(key))
      found.set(key, resolve(bare(tzid), parseInt(clampDay(`${year}-01-01`), 10)));
    return found.get(key);
  }
  const own = find(ownName);
  return {
    own,
    device: clock.zone,
    find,
    all: (year) =>
      [own, ...[...definitions.keys()].map((name) => find(name, year))].filter(Boolean),
    offsetAtWall: (tzid, wall) => askDefinition(tzid, (vtimezone) => offsetAtWall(vtimezone, wall)),
  };
}
