import { TextInput } from 'react-native';

import { backButton } from './standIns/backButton';
import { databases } from './standIns/databases';
import { DateTimePicker } from './standIns/DateTimePicker';
import { files } from './standIns/files';
import { notifications } from './standIns/notifications';
import { passkeys } from './standIns/passkeys';
import { share } from './standIns/share';
import { tokenStore } from './standIns/tokenStore';

/** @type {import('../src/adapters/AdaptersContext').Adapters} */
export const previewAdapters = {
  // Each end-to-end worker runs its own server behind one build, and injects its address.
  apiUrl: globalThis.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL,
  deviceName: 'Browser preview',
  tokenStore,
  databases,
  DateTimePicker,
  SheetTextInput: TextInput,
  backButton,
  share,
  files,
  passkeys,
  notifications,
};
