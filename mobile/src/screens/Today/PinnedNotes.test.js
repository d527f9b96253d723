import { render, screen, userEvent } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { buildHomeNote } from '../../../test/diaryRecords';
import { setUpDiary } from '../../../test/renderDiary';
import { buildChild } from '../../../test/stubServer';
import { PinnedNotes } from './PinnedNotes';

async function renderFiveNotes() {
  const homeNotes = [1, 2, 3, 4, 5].map((dayCount) =>
    buildHomeNote(subDays(Date.now(), dayCount), { text: `Note ${dayCount}` }),
  );
  render(<PinnedNotes child={buildChild()} />, await setUpDiary({ records: { homeNotes } }));
  return screen.findByRole('button', { name: 'Show 2 earlier notes' });
}

const listNoteTexts = () => screen.getAllByText(/^Note \d/).map((text) => text.props.children);

test('a pile of notes shows its newest three', async () => {
  await renderFiveNotes();

  expect(listNoteTexts()).toEqual(['Note 1', 'Note 2', 'Note 3']);
});

test('the earlier notes are one tap away', async () => {
  await userEvent.press(await renderFiveNotes());

  expect(listNoteTexts()).toHaveLength(5);
});
