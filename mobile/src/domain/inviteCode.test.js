import { createInviteLink, formatInviteCode, parseInviteCode, parseInviteLink } from './inviteCode';

describe('parseInviteCode', () => {
  test.each([
    ['lower case', 'm4tr8xwd'],
    ['spaces', '  M4TR 8X WD\n'],
    ['a dash', 'm4tr–8xwd'],
    ['quotation marks', '“M4TR 8XWD”.'],
    ['direction marks', '\u200eM4TR\u00a08XWD\u200e'],
    ['full-width characters', 'Ｍ４ＴＲ８ＸＷＤ'],
    ['a link', 'bassinote://invite/m4tr8xwd'],
    ['a message with a link', 'Join TINY OAKS on Bassinote: bassinote://invite/M4TR8XWD.'],
    ['a message without a link', 'Your code is M4TR 8XWD, good till Sunday'],
  ])('reads a code with %s', (_description, text) => {
    expect(parseInviteCode(text)).toBe('M4TR8XWD');
  });

  test.each(['', 'M4TR 8XW', 'M4TR8XWDA', 'see you next week then', 'bassinote://invite/M4TR'])(
    'finds no code in %j',
    (text) => {
      expect(parseInviteCode(text)).toBeNull();
    },
  );
});

describe('parseInviteLink', () => {
  test('reads the link that createInviteLink makes', () => {
    expect(parseInviteLink(createInviteLink('M4TR8XWD'))).toBe('M4TR8XWD');
  });

  test.each(['bassinote://', 'bassinote://child/M4TR8XWD', 'bassinote://invite/M4TR8XWDA'])(
    'ignores %s',
    (url) => {
      expect(parseInviteLink(url)).toBeNull();
    },
  );
});

test('formatInviteCode makes two groups', () => {
  expect(formatInviteCode('M4TR8XWD')).toBe('M4TR 8XWD');
});
