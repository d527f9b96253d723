import { z } from 'zod';

/**
 * Returns the zod schema of a trimmed text field, with messages in the user's language.
 * `maxLength` counts code points, as the server does. With `requiredMessage`, empty text is refused.
 */
export function createTextSchema(t, { maxLength, requiredMessage }) {
  const schema = z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, t('common.tooLong', { maxLength }));
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}
