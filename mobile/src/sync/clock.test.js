import { createClock } from './clock';

function measureOffset({ sentAt, serverTime, receivedAt }) {
  let deviceTime = sentAt;
  const clock = createClock(() => deviceTime);
  const recordServerTime = clock.startMeasurement();
  deviceTime = receivedAt;
  recordServerTime(serverTime);
  return clock.getOffset();
}

test('a slow reply leaves a correct clock alone', () => {
  expect(measureOffset({ sentAt: 1_000, serverTime: 1_100, receivedAt: 14_000 })).toBe(0);
});

test('a clock that is behind moves forward to within the round trip', () => {
  expect(measureOffset({ sentAt: 1_000, serverTime: 61_050, receivedAt: 1_100 })).toBe(59_950);
});

test('a clock that is ahead moves back to within the round trip', () => {
  expect(measureOffset({ sentAt: 61_000, serverTime: 1_050, receivedAt: 61_100 })).toBe(-59_950);
});
