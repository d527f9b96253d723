import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { sizes } from '../theme/metrics';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

test('the keyboard scrolls the focused input to the top, below its label', () => {
  const input = { measureLayout: (_content, onSuccess) => onSuccess(0, 480) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const { scrollViewRef, contentRef } = renderHook(useScrollToFocusedInput).result.current;
  scrollViewRef.current = { scrollTo: jest.fn() };
  contentRef.current = {};

  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } });

  expect(scrollViewRef.current.scrollTo).toHaveBeenCalledWith({ y: 480 - sizes.target });
});
