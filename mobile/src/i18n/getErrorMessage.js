/** Returns the user's words for an error's `code`; the server's own message is never shown. */
export function getErrorMessage(t, error) {
  return t([`errors.${error?.code}`, 'errors.unknown']);
}
