import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { buildDiaper, buildEntry, buildHandoff } from '../../../test/diaryRecords';
import { setUpDiary } from '../../../test/renderDiary';
import { buildChild, createOfflineError } from '../../../test/stubServer';
import { HandoffScreen } from './HandoffScreen';

const CHILD = buildChild({ id: '7c1d2b90-3a4e-4c6f-8b21-5d9e0f6a4c13' });
const NOW = Date.now();
const HANDOFF = buildHandoff(subDays(NOW, 301), NOW, { childId: CHILD.id });

function buildDailyEntries(dayCount, buildOne) {
  return Array.from({ length: dayCount }, (_value, index) => ({
    ...buildOne(subDays(NOW, index + 1)),
    childId: CHILD.id,
  }));
}

async function renderHandoff(records, intercept = () => undefined) {
  const { wrapper, server } = await setUpDiary({ circles: { children: [CHILD] }, records });
  server.intercept = intercept;
  const params = { childId: CHILD.id, clientId: HANDOFF.clientId, time: NOW };
  render(
    <NavigationContainer>
      <HandoffScreen route={{ params }} />
    </NavigationContainer>,
    { wrapper },
  );
}

test('a handoff that is no longer on the phone says so', async () => {
  await renderHandoff({});

  expect(await screen.findByText('This handoff is no longer here')).toBeOnTheScreen();
});

test('a shift left running for months renders only the rows in view', async () => {
  await renderHandoff({ entries: buildDailyEntries(300, buildDiaper), handoffs: [HANDOFF] });

  await screen.findByText('300 entries');

  expect((await screen.findAllByText('Wet diaper')).length).toBeLessThan(100);
});

test('the summary of a long shift counts the doses that it does not list', async () => {
  const buildDose = (time) => buildEntry('med', time, { name: 'Vitamin D', dose: '1 drop' });
  await renderHandoff({ entries: buildDailyEntries(10, buildDose), handoffs: [HANDOFF] });

  expect(await screen.findByText('2 earlier doses')).toBeOnTheScreen();
});

test('there is no summary until the phone has the entries of the whole shift', async () => {
  await renderHandoff({ handoffs: [HANDOFF] }, ({ url }) => {
    if (url.endsWith('/entries')) throw createOfflineError();
  });

  expect(await screen.findByText('The summary appears once you’re back online.')).toBeOnTheScreen();
});
