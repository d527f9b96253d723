const PHONE_PATTERN = /^([+\d\s()./\p{Pd}]+?)(?:\s*(?:ext\.?|x|,|#)\s*(\d+))?$/iu;
// Numbers copied from an address book carry invisible text-direction marks.
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const MIN_DIGIT_COUNT = 3;

/** Returns the `tel:` URL for `phone` as a person typed it, or null if it can't be dialled. */
export function getCallUrl(phone) {
  const match = phone.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim().match(PHONE_PATTERN);
  if (!match) return null;

  const [, number, extension] = match;
  const isInternational = number.includes('+');
  // In "+44 (0)20", the zero applies only when dialling without the country code.
  const digits = (isInternational ? number.replace('(0)', '') : number).replace(/\D/g, '');
  if (digits.length < MIN_DIGIT_COUNT) return null;
  return `tel:${isInternational ? '+' : ''}${digits}${extension ? `,${extension}` : ''}`;
}
