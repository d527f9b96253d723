import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { modelName } from 'expo-device';

import { backButton } from './backButton';
import { databases } from './databases';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { notifications } from './notifications';
import { passkeys } from './passkeys';
import { share } from './share';
import { tokenStore } from './tokenStore';

/** @type {import('./AdaptersContext').Adapters} */
export const phoneAdapters = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  deviceName: modelName,
  tokenStore,
  databases,
  DateTimePicker,
  SheetTextInput: BottomSheetTextInput,
  backButton,
  share,
  files,
  passkeys,
  notifications,
};
