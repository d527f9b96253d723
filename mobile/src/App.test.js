import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { setUpDiary } from '../test/renderDiary';
import { buildChild } from '../test/stubServer';
import { App } from './App';
import { closeLogSheet } from './hooks/useLogSheet';

const CHILD = buildChild({ id: '5f0c6a52-6f0e-4a37-9d55-0c1f3b7a2e10' });

async function renderApp() {
  const { adapters, server } = await setUpDiary({
    circles: { children: [CHILD] },
    adapters: { SheetTextInput: BottomSheetTextInput },
  });
  render(<App adapters={adapters} />);
  fireEvent.press(await screen.findByLabelText('Today'));
  await screen.findByText('Nothing logged yet today');
  return { server };
}

async function pressByLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

test('two taps log a diaper, show it in the timeline and send it', async () => {
  const { server } = await renderApp();

  await pressByLabel('Quick-log');
  await pressByLabel('Diaper, Wet');

  expect(await screen.findByText('Wet diaper for Mila')).toBeOnTheScreen();
  expect(await screen.findByText('Wet diaper')).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.requests.filter(({ url }) => url === '/entries')).toMatchObject([
      { data: { childId: CHILD.id, type: 'diaper', data: { wet: true, dirty: false } } },
    ]),
  );
});

// Jest reports no layout, so a sheet stays in the state that precedes its opening animation.
test('a sheet that is closed before it slides in leaves the screen', async () => {
  await renderApp();
  await pressByLabel('Quick-log');
  await screen.findByText('Log for Mila');

  act(closeLogSheet);

  expect(screen.queryByText('Log for Mila')).not.toBeOnTheScreen();
});
