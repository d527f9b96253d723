import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createTestAdapters } from '../../../test/adapters';
import { AdaptersProvider } from '../../adapters/AdaptersContext';
import '../../i18n';
import { ThemeProvider } from '../../theme';
import { CodeStep } from './CodeStep';

test("Android's back button returns to the address and does not leave the app", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  render(
    <AdaptersProvider adapters={createTestAdapters()}>
      <QueryClientProvider client={new QueryClient()}>
        <ThemeProvider appearance="light">
          <CodeStep email="rosa@example.com" onBack={onBack} />
        </ThemeProvider>
      </QueryClientProvider>
    </AdaptersProvider>,
  );
  await screen.findByLabelText('6-digit code');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});
