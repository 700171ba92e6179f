import { IANA_ALIAS_MAP, WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { DAY_MS, MINUTE_MS, clampDay } from '../../../utils/days';
import { isZone, offsetAt } from '../../../utils/zones';
import { zoneCity } from '../../wording';
import { parseComponent, textOf } from './components';
import { sampleOffsets } from './zoneOffsets';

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

// A file may give today's rules for all time, or old rules alone, or the hour of a change wrongly.
// So the match is loosened step by step.
function zoneMatching(vtimezone, year, clock) {
  const name = textOf(vtimezone.first.tzid);
  const named = CANDIDATES.filter(
    (zone) => !zone.startsWith('Etc/') && name.includes(zoneCity(zone)),
  );
  const candidates = [...named, clock.zone, ...CANDIDATES];
  const thisYear = Number(clock.today.slice(0, 4));
  for (const years of [[year, year + 1, thisYear], [year], [thisYear]]) {
    for (const margin of [MINUTE_MS, DAY_MS]) {
      const samples = years.flatMap((each) => sampleOffsets(vtimezone, each, margin));
      const match = candidates.find(
        (zone) =>
          isZone(zone) &&
          samples.every(({ instant, offset }) => offsetAt(instant, zone) === offset),
      );
      if (match) return match;
    }
  }
  return null;
}

// A TZID is written with quotes and escapes in one place, and without in another.
const bare = (tzid) => tzid.replace(/["\\]/g, '').trim();

/**
 * The zones of one calendar. `own` is its X-WR-TIMEZONE, `find(tzid, year)` gives an IANA zone or
 * null, and `all(year)` gives every zone that it mentions.
 */
export function readZones(texts, ownName, clock) {
  const definitions = new Map(
    texts.map(parseComponent).map((each) => [bare(textOf(each.first.tzid)).toLowerCase(), each]),
  );
  function resolve(name, year) {
    const vtimezone = definitions.get(name.toLowerCase());
    try {
      const coveredYear = Number(clampDay(`${year}-01-01`).slice(0, 4));
      return zoneNamed(name) ?? (vtimezone ? zoneMatching(vtimezone, coveredYear, clock) : null);
    } catch {
      return null;
    }
  }
  const found = new Map();
  function find(tzid, year) {
    const key = year + tzid;
    if (!found.has(key)) found.set(key, resolve(bare(tzid), year));
    return found.get(key);
  }
  const own = find(ownName, clock.today.slice(0, 4));
  const all = (year) =>
    [own, ...[...definitions.keys()].map((name) => find(name, year))].filter(Boolean);
  return { own, device: clock.zone, find, all };
}
