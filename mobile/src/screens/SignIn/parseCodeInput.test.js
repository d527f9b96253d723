import { parseCodeInput } from './parseCodeInput';

test.each([
  ['a typed digit is added', '12', '123', '123'],
  ['a deleted digit is removed', '123', '12', '12'],
  ['a letter is ignored', '12', '12a', '12'],
  ['a seventh digit is ignored', '123456', '1234567', '123456'],
  ['a pasted code may have a space', '', ' 012 345\n', '012345'],
  ['a pasted code replaces typed digits', '99', '99012345', '012345'],
  ['an autofilled code may begin with the typed digits', '01', '012345', '012345'],
  ['a pasted sentence gives its code', '', 'For 10 minutes, use 012345.', '012345'],
])('%s', (_description, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
