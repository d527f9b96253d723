import { PasskeyError } from '../../src/adapters/PasskeyError';

async function runPrompt(prompt) {
  try {
    return (await prompt()).toJSON();
  } catch (error) {
    // A browser reports a closed prompt and a missing passkey alike.
    if (error.name === 'NotAllowedError') return null;
    const code = error.name === 'InvalidStateError' ? 'passkey_exists' : 'passkey_failed';
    throw new PasskeyError(code, error);
  }
}

/** The browser's WebAuthn, in place of the phone's credential manager. */
export const passkeys = {
  isSupported: () => !!globalThis.PublicKeyCredential?.parseCreationOptionsFromJSON,
  createCredential: (options) =>
    runPrompt(() =>
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  getCredential: (options) =>
    runPrompt(() =>
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};
