import limits from '../../api/limits.json';

const WHOLE_CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/**
 * Returns the digits of the code field after its text changed from `previousCode` to `text`. A
 * pasted code replaces what was typed, and may come with spaces or the sentence around it.
 */
export function parseCodeInput(text, previousCode) {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const match = WHOLE_CODE_PATTERN.exec(insertedText);
  if (match) return match[1] + match[2];
  return text.replace(/\D/g, '').slice(0, limits.signInCodeLength);
}
