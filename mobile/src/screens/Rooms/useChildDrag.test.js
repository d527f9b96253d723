import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useChildDrag } from './useChildDrag';

jest.mock('expo-haptics');

const ROW_HEIGHT = 100;
const GESTURE_ID = 'gesture';
const circle = { id: 'home' };
const child = { id: 'mila', circleId: circle.id };
const nursery = { circle, children: [child] };
const playroom = { circle, children: [] };

/** Picks up the first row's child, in a list whose second row belongs to the playroom. */
function startDrag() {
  const list = {
    props: { data: [{ group: nursery, child }, { group: playroom }] },
    getLayout: (index) => ({ y: index * ROW_HEIGHT, height: ROW_HEIGHT }),
    getFirstItemOffset: () => 0,
    getAbsoluteLastScrollOffset: () => 0,
    getWindowSize: () => ({ height: 6 * ROW_HEIGHT }),
    scrollToOffset: jest.fn(),
  };
  const options = {
    listRef: { current: list },
    bottomClearance: 0,
    onDrop: jest.fn(),
    onHold: jest.fn(),
  };
  const { controller } = renderHook(() => useChildDrag(options)).result.current;
  act(() => controller.startDrag(GESTURE_ID, 0, ROW_HEIGHT / 2));
  return { controller, list, onDrop: options.onDrop };
}

test('a release over another room drops the child there', () => {
  const { controller, onDrop } = startDrag();
  controller.offsetY.set(ROW_HEIGHT);

  act(() => controller.endDrag(GESTURE_ID, true));

  expect(onDrop).toHaveBeenCalledWith(child, playroom);
});

test('a gesture that the system cancels moves nobody', () => {
  const { controller, onDrop } = startDrag();
  controller.offsetY.set(ROW_HEIGHT);

  act(() => controller.endDrag(GESTURE_ID, false));

  expect(onDrop).not.toHaveBeenCalled();
});

test('a drag to the edge scrolls without an animation', async () => {
  const { controller, list } = startDrag();

  controller.offsetY.set(5 * ROW_HEIGHT);

  await waitFor(() =>
    expect(list.scrollToOffset).toHaveBeenCalledWith({
      offset: expect.any(Number),
      animated: false,
    }),
  );
});
