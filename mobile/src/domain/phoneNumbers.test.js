import { getCallUrl } from './phoneNumbers';

test.each([
  ['(555) 010-0123', 'tel:5550100123'],
  [' +49 30 / 123 456 ', 'tel:+4930123456'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['555.010.0123 ext. 12', 'tel:5550100123,12'],
  ['555 010 0123 x4', 'tel:5550100123,4'],
  ['\u202A+1 555\u2011010\u20110123\u202C', 'tel:+15550100123'],
  ['112', 'tel:112'],
])('%j is dialled as %s', (phone, expectedUrl) => {
  expect(getCallUrl(phone)).toBe(expectedUrl);
});

test.each(['', '12', '---', 'ask at the desk', '555 0123 or 555 0124'])(
  '%j cannot be dialled',
  (phone) => {
    expect(getCallUrl(phone)).toBeNull();
  },
);
