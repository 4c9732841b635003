import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { useScannableField } from './useScannableField';

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test('a scan into a field leaves its text as it was, while typing and Enter submit it', () => {
  const [onScan, onSubmitEditing] = [jest.fn(), jest.fn()];
  const { result } = renderHook(() => {
    const [value, onChangeText] = useState('');
    return useScannableField({ value, onChangeText, onSubmitEditing }, onScan);
  });
  const enter = (text, gapMs) => {
    for (const key of text) {
      act(() => result.current.onChangeText(result.current.value + key));
      jest.advanceTimersByTime(gapMs);
    }
    act(() => void result.current.onSubmitEditing());
  };

  enter('coffee', 120);
  enter('5012345678900', 5);
  expect(result.current.value).toBe('coffee');
  expect(onScan.mock.calls).toEqual([['5012345678900']]);
  expect(onSubmitEditing).toHaveBeenCalledTimes(1);
});
