import { findDropGroup, getScrollVelocity } from './dragGeometry';

describe('findDropGroup', () => {
  const nursery = { key: 'nursery', circle: { id: 'oaks' } };
  const otherCircleRoom = { key: 'attic', circle: { id: 'elms' } };
  const items = [{ group: nursery }, { type: 'addRoom' }, { group: otherCircleRoom }];
  const getLayout = (index) => ({ y: index * 100, height: 100 });
  const findAt = (contentY) => findDropGroup({ items, getLayout, contentY, circleId: 'oaks' });

  test('returns the group under the pointer', () => {
    expect(findAt(99)).toBe(nursery);
  });

  test.each([
    ['above the list', -1],
    ['on a row of no room', 100],
    ['in another circle', 250],
    ['below the list', 300],
  ])('returns null %s', (_position, contentY) => {
    expect(findAt(contentY)).toBeNull();
  });
});

describe('getScrollVelocity', () => {
  const getVelocity = (startY, pointerY) =>
    getScrollVelocity({ startY, pointerY, viewportHeight: 700 });

  test('is zero away from the edges', () => {
    expect(getVelocity(300, 400)).toBe(0);
  });

  test('grows towards the bottom edge and is capped beyond it', () => {
    expect(getVelocity(300, 650)).toBeGreaterThan(0);
    expect(getVelocity(300, 690)).toBeGreaterThan(getVelocity(300, 650));
    expect(getVelocity(300, 800)).toBe(getVelocity(300, 700));
  });

  test('is negative near the top edge', () => {
    expect(getVelocity(300, 20)).toBeLessThan(0);
  });

  test('is zero for a card picked up at an edge and moved away from it', () => {
    expect(getVelocity(10, 40)).toBe(0);
  });
});
