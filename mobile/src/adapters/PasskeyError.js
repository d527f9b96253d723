/** A passkey prompt that failed on the phone. The app turns `code` into the user's words. */
export class PasskeyError extends Error {
  /** @param {'passkey_missing' | 'passkey_exists' | 'passkey_failed'} code */
  constructor(code, cause) {
    super(`The passkey prompt failed: ${cause.message}`, { cause });
    this.name = 'PasskeyError';
    this.code = code;
  }
}
