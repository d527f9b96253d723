import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent, within } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { buildBottle } from '../../../test/diaryRecords';
import { setUpDiary } from '../../../test/renderDiary';
import { buildChild } from '../../../test/stubServer';
import { PatternsScreen } from './PatternsScreen';

const CHILD = buildChild({ id: '0b9c6a52-7d3e-4f1a-9c58-2e6f4a1d7b30' });

function buildBottleDaysAgo(dayCount, amountMl) {
  return buildBottle(subDays(Date.now(), dayCount), amountMl, { childId: CHILD.id });
}

async function renderPatterns(entries, children = [CHILD]) {
  const { wrapper } = await setUpDiary({ circles: { children }, records: { entries } });
  render(
    <NavigationContainer>
      <PatternsScreen />
    </NavigationContainer>,
    { wrapper },
  );
}

const TWO_DAYS = [buildBottleDaysAgo(2, 100), buildBottleDaysAgo(1, 200)];

test('several entries on one day do not open the gate', async () => {
  await renderPatterns([buildBottleDaysAgo(1, 100), buildBottleDaysAgo(1, 200)]);
  expect(
    await screen.findByText('Patterns appear after a couple of days of logging.'),
  ).toBeOnTheScreen();
});

test('two days are enough for a chart and its average', async () => {
  await renderPatterns(TWO_DAYS);
  expect(await screen.findByText('150 ml a day')).toBeOnTheScreen();
});

test('a chart with nothing logged says so', async () => {
  await renderPatterns(TWO_DAYS);
  expect(await screen.findByText('No diapers logged on these days.')).toBeOnTheScreen();
});

test('the arrows move the selection to the next bar', async () => {
  await renderPatterns(TWO_DAYS);
  await userEvent.press(await screen.findByRole('button', { name: /: 100 ml$/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Next day' }));
  expect(
    within(screen.getByRole('button', { name: /Open / })).getByText('200 ml'),
  ).toBeOnTheScreen();
});

test('stepping back shows the week before', async () => {
  await renderPatterns([...TWO_DAYS, buildBottleDaysAgo(7, 70)]);
  await userEvent.press(await screen.findByRole('button', { name: 'Earlier days' }));
  expect(await screen.findByText('70 ml a day')).toBeOnTheScreen();
});

test('without a child it points to Rooms', async () => {
  await renderPatterns([], []);
  expect(await screen.findByRole('button', { name: 'Back to Rooms' })).toBeOnTheScreen();
});
