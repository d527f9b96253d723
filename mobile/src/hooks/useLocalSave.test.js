import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createTestDatabases } from '../../test/databases';
import { setUpDiary } from '../../test/renderDiary';
import { buildChild } from '../../test/stubServer';
import { App } from '../App';
import { closeLogSheet } from './useLogSheet';

const CHILD = buildChild({ id: '5f0c6a52-6f0e-4a37-9d55-0c1f3b7a2e10' });
const FAILURE_MESSAGE = /^That was not saved/;

/** Databases whose commits fail while `disk.isFull`. */
function createDatabasesOnDisk(disk) {
  const databases = createTestDatabases();
  async function openDatabase(name) {
    const connection = await databases.openDatabase(name);
    async function execAsync(source) {
      if (disk.isFull && source === 'COMMIT') throw new Error('database or disk is full');
      await connection.execAsync(source);
    }
    return { ...connection, execAsync };
  }
  return { ...databases, openDatabase };
}

async function pressByLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function openQuickLogOnFullDisk() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const disk = { isFull: false };
  const { adapters } = await setUpDiary({
    circles: { children: [CHILD] },
    adapters: { SheetTextInput: BottomSheetTextInput, databases: createDatabasesOnDisk(disk) },
  });
  render(<App adapters={adapters} />);
  await pressByLabel('Today');
  await screen.findByText('Nothing logged yet today');
  await pressByLabel('Quick-log');
  disk.isFull = true;
  return disk;
}

afterEach(() => act(closeLogSheet));

test('a tap on a full disk says that the entry was not saved', async () => {
  await openQuickLogOnFullDisk();

  await pressByLabel('Diaper, Wet');

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText(/^Wet diaper/)).not.toBeOnTheScreen();
});

test('the same tile saves one entry once there is space', async () => {
  const disk = await openQuickLogOnFullDisk();
  await pressByLabel('Diaper, Wet');
  await screen.findByText(FAILURE_MESSAGE);

  disk.isFull = false;
  await pressByLabel('Diaper, Wet');

  expect(await screen.findAllByText('Wet diaper')).toHaveLength(1);
});
