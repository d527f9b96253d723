import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';

import { setUpDiary } from '../../../test/renderDiary';
import { createRefusal } from '../../../test/stubServer';
import { ReportScreen } from './ReportScreen';

function renderReportScreen({ wrapper }, childId = 'mila') {
  render(
    <NavigationContainer>
      <ReportScreen route={{ params: { childId } }} />
    </NavigationContainer>,
    { wrapper },
  );
}

test('a report cannot be shared before the full history has arrived', async () => {
  const diary = await setUpDiary();
  diary.server.intercept = ({ url }) => {
    if (url.endsWith('/entries')) throw createRefusal(503, 'unavailable');
  };
  renderReportScreen(diary);

  await screen.findByText('Earlier days aren’t here yet');

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('a failure to print is shown', async () => {
  const diary = await setUpDiary();
  diary.adapters.share.sharePdf.mockRejectedValue(new Error('No space left on device'));
  renderReportScreen(diary);
  await screen.findByText('Medicines given');

  await userEvent.press(screen.getByRole('button', { name: 'Share PDF' }));

  expect(await screen.findByText('The PDF couldn’t be made. Please try again.')).toBeOnTheScreen();
});

test('a child that is not the user’s shows no report', async () => {
  renderReportScreen(await setUpDiary(), 'unknown');
  expect(await screen.findByText('You no longer have access to this child')).toBeOnTheScreen();
});
