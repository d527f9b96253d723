import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { share } from './share';

// expo-file-system runs for real, over the in-memory file system that the package ships for tests.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getLastSharedFile = () => new File(shareAsync.mock.lastCall[0]);

const shareCsv = (fileName, text = 'type\n') =>
  share.shareFile({ fileName, mimeType: 'text/csv', text });

test('text goes to the share sheet as its message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await share.shareText('Join the diary');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Join the diary' });
});

test('a file is shared under its name, with its text and MIME type', async () => {
  await shareCsv('Zoë diary.csv', 'note\nDormía 😴\n');

  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType: 'text/csv' });
  expect(decodeURI(getLastSharedFile().uri)).toMatch(/\/Zoë diary\.csv$/);
  expect(await getLastSharedFile().text()).toBe('note\nDormía 😴\n');
});

test('path separators in a file name stay out of the path', async () => {
  await shareCsv('../Mila/Ada?.csv');

  expect(getLastSharedFile().uri).toBe(`${Paths.cache.uri}shared/..-Mila-Ada-.csv`);
});

test('sharing a name again sends the new text', async () => {
  await shareCsv('diary.csv', 'first');
  await shareCsv('diary.csv', 'second');

  expect(await getLastSharedFile().text()).toBe('second');
});

test('the previously shared file is deleted', async () => {
  await shareCsv('mila.csv');
  const previousFile = getLastSharedFile();

  await shareCsv('ada.csv');

  expect(previousFile.exists).toBe(false);
});

test("a PDF is shared under the given name, not the printer's random one", async () => {
  const printedFile = new File(Paths.cache, '0b7c.pdf');
  printedFile.create();
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  await share.sharePdf({ fileName: 'report.pdf', html: '<p>Report</p>' });

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>Report</p>' }));
  expect(getLastSharedFile().name).toBe('report.pdf');
  expect(await getLastSharedFile().text()).toBe('%PDF');
});
