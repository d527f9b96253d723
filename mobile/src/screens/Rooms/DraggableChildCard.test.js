import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { setUpDiary } from '../../../test/renderDiary';
import { DraggableChildCard } from './DraggableChildCard';

const child = { id: 'c0ffee', name: 'Mila Okafor', birthDate: '2024-06-02', allergies: ['Peanut'] };

async function renderCard(props) {
  const { wrapper } = await setUpDiary();
  const controller = { startDrag: jest.fn(), endDrag: jest.fn() };
  render(
    <GestureHandlerRootView>
      <DraggableChildCard
        child={child}
        index={0}
        controller={controller}
        onPress={jest.fn()}
        {...props}
      />
    </GestureHandlerRootView>,
    { wrapper },
  );
  await screen.findByText('Not synced yet');
  return { controller, card: screen.getByRole('button') };
}

test('a screen reader gets "Move to" as an action', async () => {
  const onMoveRequest = jest.fn();
  const { card } = await renderCard({ onMoveRequest });
  const [action] = card.props.accessibilityActions;

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

  expect(action.label).toBe('Move to');
  expect(onMoveRequest).toHaveBeenCalledWith(child);
});

test('a card that unmounts cancels its drag', async () => {
  const { controller } = await renderCard();

  screen.unmount();

  expect(controller.endDrag).toHaveBeenCalledWith(expect.any(String), false);
});
