import { buildListItems } from './listItems';

const buildCircle = (role, id = 'oaks') => ({ id, role });
const buildChild = (name, roomId, fields) => ({
  id: name,
  name,
  roomId,
  circleId: 'oaks',
  ...fields,
});
const rooms = [
  { id: 'playroom', circleId: 'oaks', sortOrder: 1 },
  { id: 'nursery', circleId: 'oaks', sortOrder: 0 },
];
const mila = buildChild('Mila', 'nursery');

function listKeys(state) {
  return buildListItems({ circles: [buildCircle('helper')], rooms, ...state }).map(
    ({ key }) => key,
  );
}

test('rooms follow their sort order, with children by name and "No room" last', () => {
  const children = [
    buildChild('Noah', null),
    buildChild('Ada', 'playroom'),
    mila,
    buildChild('leo', 'nursery'),
  ];
  expect(listKeys({ children }).join(' ')).toBe('nursery leo Mila playroom Ada oaks:noRoom Noah');
});

test('a child whose room is unknown is in "No room"', () => {
  expect(listKeys({ children: [buildChild('Ada', 'removed')] })).toEqual(['oaks:noRoom', 'Ada']);
});

test('only an owner sees empty rooms and the management rows', () => {
  expect(listKeys({ children: [mila] })).toEqual(['nursery', 'Mila']);
  expect(listKeys({ children: [mila], circles: [buildCircle('owner')] }).slice(2)).toEqual([
    'playroom',
    'playroom:empty',
    'oaks:addRoom',
    'oaks:circleSettings',
  ]);
});

test('an empty "No room" appears during a drag', () => {
  const keys = listKeys({ children: [mila], circles: [buildCircle('owner')], draggedChild: mila });
  expect(keys).toContain('oaks:noRoom:empty');
});

test('an archived child is counted and has no card', () => {
  const children = [mila, buildChild('Leo', 'nursery', { archivedAt: '2026-01-01T00:00:00.000Z' })];
  expect(listKeys({ children })).toEqual(['nursery', 'Mila', 'oaks:archived']);
});

test('a member of a circle without rooms sees no "No room" heading', () => {
  expect(listKeys({ rooms: [], children: [buildChild('Ada', null)] })).toEqual(['Ada']);
});

test('several circles each get a heading', () => {
  const circles = [buildCircle('helper'), buildCircle('helper', 'elms')];
  expect(listKeys({ circles, children: [mila] }).join(' ')).toBe(
    'oaks:circle nursery Mila elms:circle elms:emptyCircle',
  );
});

test('selection leaves out everything without a child', () => {
  const circles = [buildCircle('owner'), buildCircle('owner', 'elms')];
  expect(listKeys({ circles, children: [mila], isSelecting: true }).join(' ')).toBe(
    'oaks:circle nursery Mila',
  );
});
