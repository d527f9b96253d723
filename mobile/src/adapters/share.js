import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { REPORT_PAGE_MARGIN } from '../theme/reportStyles';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|%#\p{Cc}]/gu;
const IOS_PAGE_MARGINS = {
  top: REPORT_PAGE_MARGIN,
  right: REPORT_PAGE_MARGIN,
  bottom: REPORT_PAGE_MARGIN,
  left: REPORT_PAGE_MARGIN,
};

/**
 * The receiving app may read a file after the share sheet closes, so the previous file is deleted
 * only when the next one is shared.
 */
function prepareSharedFile(fileName) {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
}

export const share = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ fileName, mimeType, text }) {
    const file = prepareSharedFile(fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    const file = prepareSharedFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
