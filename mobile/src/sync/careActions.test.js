import { buildHomeNote } from '../../test/diaryRecords';
import { HOUR_MS, openStubDiary, START_TIME } from '../../test/stubDiary';
import { buildChild, createStubServer } from '../../test/stubServer';
import { readLastDoses, readUnacknowledgedNotes } from '../storage/recordQueries';

async function openOfflineDiary(homeNotes = []) {
  const children = ['mila', 'ada', 'noah'].map((id) => buildChild({ id }));
  const server = createStubServer({ children });
  homeNotes.forEach((note) => server.addRecord('homeNotes', note));
  const diary = await openStubDiary({ server });
  server.isReachable = false;
  return diary;
}

test('a shift started offline is active at once', async () => {
  const diary = await openOfflineDiary();

  await diary.startShift(['mila']);

  expect((await diary.readCircles()).shifts).toMatchObject([
    { userId: 'rosa', childIds: ['mila'], startedAt: START_TIME, syncStatus: 'pending' },
  ]);
});

test.each(['endShift', 'handOff'])('%s ends the shift offline', async (actionName) => {
  const diary = await openOfflineDiary();

  await diary[actionName](await diary.startShift(['mila']));

  expect((await diary.readCircles()).shifts).toEqual([]);
});

test('each child of the shift gets a handoff with only its own note', async () => {
  const diary = await openOfflineDiary();

  await diary.handOff(await diary.startShift(['mila', 'ada']), { mila: ' In fridge ', ada: ' ' });

  const readNotes = async (childId) =>
    (await diary.readRecords(childId)).handoffs.map((handoff) => handoff.note);
  expect(await Promise.all(['mila', 'ada', 'noah'].map(readNotes))).toEqual([
    ['In fridge'],
    [null],
    [],
  ]);
});

test("a pending handoff's summary has the shift's range and the open sleep", async () => {
  const diary = await openOfflineDiary();
  const shift = await diary.startShift(['mila']);
  await diary.advanceTime(60_000);
  const sleep = await diary.logEntry({ type: 'sleep', data: {} });

  await diary.handOff(shift);

  expect((await diary.readRecords()).handoffs[0].summary).toEqual({
    startedAt: START_TIME,
    endedAt: START_TIME + 60_000,
    openSleepStartedAt: sleep.occurredAt,
  });
});

test('a note acknowledged offline is no longer pinned', async () => {
  const notes = [buildHomeNote(START_TIME - HOUR_MS), buildHomeNote(START_TIME)];
  const diary = await openOfflineDiary(notes);

  await diary.acknowledgeHomeNote(notes[0]);

  const { homeNotes } = await diary.runQuery(readUnacknowledgedNotes);
  expect(homeNotes.map((note) => note.clientId)).toEqual([notes[1].clientId]);
});

test("a pending home note's dose counts as the last dose", async () => {
  const diary = await openOfflineDiary();
  const medication = { name: 'Paracetamol', dose: '2 ml' };

  await diary.createHomeNote({ childId: 'mila', text: '', medication, givenAt: START_TIME - 1 });

  expect(await diary.runQuery(readLastDoses)).toMatchObject([
    { ...medication, givenAt: START_TIME - 1, isAtHome: true },
  ]);
});

test('a home note deleted offline disappears', async () => {
  const diary = await openOfflineDiary();

  await diary.deleteHomeNote(await diary.createHomeNote({ childId: 'mila', text: 'Teething' }));

  expect((await diary.readRecords()).homeNotes).toEqual([]);
});
