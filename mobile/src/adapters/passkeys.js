import { requireOptionalNativeModule } from 'expo';

import { PasskeyError } from './PasskeyError';

/** The library throws on import where its native module is missing, as in Expo Go. */
function loadLibrary() {
  return require('react-native-passkeys');
}

/** The library names the cause in `code` on iOS and in `message` on Android. */
async function runPrompt(prompt) {
  try {
    return await prompt();
  } catch (error) {
    const description = `${error.code} ${error.message}`;
    if (/User.?Cancelled/i.test(description)) return null;
    if (description.includes('NoCredentials')) throw new PasskeyError('passkey_missing', error);
    if (description.includes('InvalidStateError')) throw new PasskeyError('passkey_exists', error);
    throw new PasskeyError('passkey_failed', error);
  }
}

/** Options and credentials are WebAuthn's JSON forms. A prompt that the user closes gives null. */
export const passkeys = {
  isSupported: () =>
    !!requireOptionalNativeModule('ReactNativePasskeys') && loadLibrary().isSupported(),
  createCredential: (options) => runPrompt(() => loadLibrary().create(options)),
  getCredential: (options) => runPrompt(() => loadLibrary().get(options)),
};
