import { act, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { TapGuard } from './TapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('it covers its parent until a double tap is over', () => {
  render(<TapGuard resetKey="first" />);

  act(() => jest.advanceTimersByTime(500));
  expect(screen.root).toHaveStyle(StyleSheet.absoluteFill);

  act(() => jest.advanceTimersByTime(500));
  expect(screen.toJSON()).toBeNull();
});

test('a new resetKey covers the parent again', () => {
  render(<TapGuard resetKey="first" />);
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(<TapGuard resetKey="second" />);

  expect(screen.root).toHaveStyle(StyleSheet.absoluteFill);
});
