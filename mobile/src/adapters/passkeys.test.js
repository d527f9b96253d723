import { requireOptionalNativeModule } from 'expo';
import * as library from 'react-native-passkeys';

import { passkeys } from './passkeys';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(),
  create: jest.fn(),
  get: jest.fn(),
}));

const OPTIONS = { challenge: 'Y2hhbGxlbmdl' };

function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

beforeEach(() => jest.resetAllMocks());

test('without the native module, the library is not used', () => {
  requireOptionalNativeModule.mockReturnValue(null);

  expect(passkeys.isSupported()).toBe(false);
  expect(library.isSupported).not.toHaveBeenCalled();
});

test.each([true, false])(
  'with the native module, support is what it reports: %s',
  (isSupported) => {
    requireOptionalNativeModule.mockReturnValue({});
    library.isSupported.mockReturnValue(isSupported);

    expect(passkeys.isSupported()).toBe(isSupported);
  },
);

test.each([
  ['createCredential', 'create'],
  ['getCredential', 'get'],
])('%s passes the options on and returns the credential', async (method, libraryMethod) => {
  library[libraryMethod].mockResolvedValue({ id: 'credential' });

  expect(await passkeys[method](OPTIONS)).toEqual({ id: 'credential' });
  expect(library[libraryMethod]).toHaveBeenCalledWith(OPTIONS);
});

test.each([
  ['iOS', createNativeError('ERR_USER_CANCELLED', 'The operation couldn’t be completed.')],
  ['Android', createNativeError('Passkey Get', 'UserCancelled')],
])('a prompt closed on %s gives null', async (_platform, error) => {
  library.get.mockRejectedValue(error);

  expect(await passkeys.getCredential(OPTIONS)).toBeNull();
});

test.each([
  ['NoCredentials', 'passkey_missing'],
  ['DomError: InvalidStateError - An excluded credential exists', 'passkey_exists'],
  ['NotConfigured', 'passkey_failed'],
])('the failure "%s" has the code %s', async (message, code) => {
  library.get.mockRejectedValue(createNativeError('Passkey Get', message));

  await expect(passkeys.getCredential(OPTIONS)).rejects.toMatchObject({ code });
});
