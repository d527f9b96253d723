import { getInitials, getShortName } from './names';

test.each([
  ['Mila Okafor', 'MO'],
  ['  anna  maria  de la cruz ', 'AC'],
  ['Leo', 'L'],
  ['Mila (twin)', 'MT'],
  ['🐣 Bean', '🐣B'],
  ['e\u0301mile', 'É'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

const mila = { id: 'mila', name: 'Mila Okafor' };

test('the short name is the first name', () => {
  expect(getShortName(mila, [mila, { id: 'leo', name: 'Leo Kim' }])).toBe('Mila');
});

test('the short name is the full name when another child has the same first name', () => {
  expect(getShortName(mila, [mila, { id: 'other', name: 'mila Olsen' }])).toBe('Mila Okafor');
});
