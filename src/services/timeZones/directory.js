// Import this module with `import()`: it brings the table of zones, which few visits need.
import places from '@vvo/tzdb/raw-time-zones.json';
import { t } from '../../locales';
import { foldText } from '../../utils/text';
import { isZone } from '../../utils/zones';
import { zoneCity } from '../wording';

// Each zone that is offered costs an Intl formatter, which is slow to make on a phone.
const MOST_OFFERED = 50;

const COUNTRY_NAMES = t('events.zone.countryNames', { returnObjects: true });

const UTC = {
  name: 'UTC',
  alternativeName: t('events.zone.universal'),
  abbreviation: 'GMT',
  group: ['Etc/UTC'],
  mainCities: [],
};

// With spaces around each word, `includes` finds a whole one, or the start of one.
const toWords = (text) => ` ${foldText(text).replace(/[\s_/.,'-]+/g, ' ')} `;

const ENTRIES = [...places, UTC].map((place) => {
  const { name, group, mainCities, countryCode, countryName, alternativeName } = place;
  const placeNames = [...mainCities, countryName, COUNTRY_NAMES[countryCode]];
  const city = zoneCity(name);
  const otherCities = mainCities.filter((other) => !foldText(other).startsWith(foldText(city)));
  const everyTerm = [
    name,
    ...group.map(zoneCity),
    ...placeNames,
    alternativeName,
    place.abbreviation,
    place.dstAbbreviation,
  ];
  return {
    names: [name, ...group],
    countryCode,
    detail: [countryName, alternativeName, otherCities.join(', ')].filter(Boolean).join(' · '),
    // The best kind of match first.
    texts: [[city], placeNames, [alternativeName], everyTerm].map((terms) =>
      toWords(terms.join(' ')),
    ),
  };
});

// A phone with older zone data knows Europe/Kyiv only as Europe/Kiev.
const toChoice = ({ names, detail }) => ({ zone: names.find(isZone), detail });

// Whole words rank first, so "India" comes before Indianapolis.
function matching(words) {
  const hasAll = (ending) => (text) => words.every((word) => text.includes(` ${word}${ending}`));
  const rankOf = ({ texts }) => [...texts.map(hasAll(' ')), ...texts.map(hasAll(''))].indexOf(true);
  return ENTRIES.map((entry) => ({ ...entry, rank: rankOf(entry) })).filter(
    ({ rank }) => rank >= 0,
  );
}

/**
 * The `{ zone, detail }` choices for a city, a country or a zone's name, those among the `familiar`
 * zones first. With nothing typed, they are the familiar ones and UTC.
 */
export function findZones(query, familiar) {
  const words = toWords(query).split(' ').filter(Boolean);
  if (words.length === 0) {
    return [...new Set([...familiar, UTC.name])].map((zone) => ({
      zone,
      detail: ENTRIES.find(({ names }) => names.includes(zone))?.detail,
    }));
  }
  const isFamiliar = ({ names }) => familiar.some((zone) => names.includes(zone));
  // "Eastern" is the time of a dozen countries, and not all of them change their clocks.
  const countries = ENTRIES.filter(isFamiliar).map(({ countryCode }) => countryCode);
  const isNear = ({ countryCode }) => countries.includes(countryCode);
  return matching(words)
    .sort((a, b) => isFamiliar(b) - isFamiliar(a) || a.rank - b.rank || isNear(b) - isNear(a))
    .slice(0, MOST_OFFERED)
    .map(toChoice)
    .filter(({ zone }) => zone);
}
