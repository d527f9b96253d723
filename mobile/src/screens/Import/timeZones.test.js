import { getTimeZoneLabel, listTimeZones, searchTimeZones } from './timeZones';

function searchNames(query) {
  return searchTimeZones(listTimeZones(), query).map(({ name }) => name);
}

test.each([
  ['  NEW york ', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['philadelphia', 'America/New_York'],
  ['são paulo', 'America/Sao_Paulo'],
  ['montreal', 'America/Toronto'],
  ['germany', 'Europe/Berlin'],
  ['pacific united states', 'America/Los_Angeles'],
  ['utc', 'UTC'],
])('searching for "%s" finds %s', (query, expectedName) => {
  expect(searchNames(query)).toContain(expectedName);
});

test('a word matches only the start of a word', () => {
  expect(searchNames('erlin')).toEqual([]);
});

test('the label of a zone is its city', () => {
  expect(getTimeZoneLabel('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});
