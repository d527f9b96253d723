// Hermes lacks Intl.supportedValuesOf, so the list of zones comes from a package.
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

const UTC = { name: 'UTC', group: [], mainCities: [], alternativeName: '', countryName: '' };
const TIME_ZONES = [...rawTimeZones, UTC];

function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ');
}

/** "America/New_York" gives "New York". */
export function getTimeZoneLabel(name) {
  return name.split('/').pop().replaceAll('_', ' ');
}

/** Returns `{name, details, searchText}` for every zone, sorted by label. */
export function listTimeZones() {
  return TIME_ZONES.map(({ name, group, mainCities, alternativeName, countryName }) => ({
    name,
    details: [countryName, alternativeName],
    searchText: normalizeText(
      ['', name, ...group, ...mainCities, alternativeName, countryName].join(' '),
    ),
  })).sort((first, second) =>
    getTimeZoneLabel(first.name) < getTimeZoneLabel(second.name) ? -1 : 1,
  );
}

/** Keeps the zones in which each word of `query` starts a word, whatever its case and accents. */
export function searchTimeZones(timeZones, query) {
  const words = normalizeText(query).split(' ');
  return timeZones.filter(({ searchText }) =>
    words.every((word) => searchText.includes(` ${word}`)),
  );
}
