import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { setUpDiary } from '../../test/renderDiary';
import { useUnsentWrites } from '../hooks/useSyncStatus';
import { useEntryActions } from '../hooks/useEntryActions';
import { Button } from './Button';
import { ErrorBoundary } from './ErrorBoundary';

function Queue({ fault }) {
  const { writes } = useUnsentWrites();
  const { createEntries } = useEntryActions();
  if (fault.isArmed && writes.length > 0) throw new Error('Render failed.');
  const logMood = () => createEntries([{ childId: 'mila', type: 'mood', data: { level: 3 } }]);
  return (
    <>
      <Text>{writes.length} unsent</Text>
      <Button label="Log" onPress={logMood} />
    </>
  );
}

test('a render error shows the recovery screen and keeps the queue', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { wrapper, server } = await setUpDiary();
  const fault = { isArmed: true };
  render(
    <ErrorBoundary>
      <Queue fault={fault} />
    </ErrorBoundary>,
    { wrapper },
  );
  await screen.findByText('0 unsent');
  server.isReachable = false;

  fireEvent.press(screen.getByRole('button', { name: 'Log' }));
  const restartButton = await screen.findByRole('button', { name: 'Reopen Bassinote' });
  fault.isArmed = false;
  fireEvent.press(restartButton);

  expect(await screen.findByText('1 unsent')).toBeOnTheScreen();
});
