import limits from '../api/limits.json';

const CODE_LENGTH = limits.inviteCodeLength;
const GROUP_LENGTH = CODE_LENGTH / 2;
const LINK_PATTERN = new RegExp(`/invite/([a-z0-9]{${CODE_LENGTH}})(?![a-z0-9])`, 'i');
const CODE_PATTERN = new RegExp(`^[a-z0-9]{${CODE_LENGTH}}$`, 'i');
// Upper case only, because in lower case any two four-letter words would match.
const EMBEDDED_CODE_PATTERN = new RegExp(
  `\\b([A-Z0-9]{${GROUP_LENGTH}})[\\s-]?([A-Z0-9]{${GROUP_LENGTH}})\\b`,
);
// Includes the invisible direction marks that messaging apps add to copied text.
const SEPARATOR_PATTERN = /[\s\p{P}\p{Cf}]/gu;

export function createInviteLink(code) {
  return `bassinote://invite/${code}`;
}

/** Splits `code` into two groups for reading. */
export function formatInviteCode(code) {
  return `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`;
}

/** Returns the code of the invite link in `text`, or null. */
export function parseInviteLink(text) {
  return LINK_PATTERN.exec(text)?.[1].toUpperCase() ?? null;
}

/** Returns the code in `text`, which is a typed code, a link or a whole message; or null. */
export function parseInviteCode(text) {
  const normalizedText = text.normalize('NFKC');
  const compactText = normalizedText.replace(SEPARATOR_PATTERN, '');
  if (CODE_PATTERN.test(compactText)) return compactText.toUpperCase();
  const embeddedCode = EMBEDDED_CODE_PATTERN.exec(normalizedText)?.slice(1).join('');
  return parseInviteLink(normalizedText) ?? embeddedCode ?? null;
}
