import { Text, TextInput } from 'react-native';

import { backButton } from '../src/adapters/backButton';
import { createTestDatabases } from './databases';

/** Choose a value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
function DateTimePicker({ label, accessibilityLabel }) {
  return <Text accessibilityLabel={accessibilityLabel}>{label}</Text>;
}

function createTokenStore() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

/** The adapters of one device, in memory. Nothing listens at the default `apiUrl`. */
export function createTestAdapters(overrides = {}) {
  return {
    apiUrl: 'http://127.0.0.1:1',
    deviceName: 'Test phone',
    tokenStore: createTokenStore(),
    databases: createTestDatabases(),
    DateTimePicker,
    SheetTextInput: TextInput,
    backButton,
    share: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
    },
    files: { pickFile: jest.fn(async () => null) },
    passkeys: {
      isSupported: () => false,
      createCredential: jest.fn(async () => null),
      getCredential: jest.fn(async () => null),
    },
    notifications: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSystemSettings: jest.fn(async () => {}),
      startDelivery: jest.fn(async () => {}),
      stopDelivery: jest.fn(async () => {}),
      showNotification: jest.fn(async () => {}),
      dismissNotifications: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    ...overrides,
  };
}
