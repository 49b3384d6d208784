import { act, renderHook } from '@testing-library/react-native';

import { useClockValue } from '../useClockValue';

function renderSeconds() {
  const startTime = Date.now();
  return renderHook(() => useClockValue(now => (now - startTime) / 1_000));
}

it('starts one timer for all of its users', () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');

  renderSeconds();
  renderSeconds();

  expect(setIntervalSpy).toHaveBeenCalledTimes(1);
  setIntervalSpy.mockRestore();
});

it('keeps updating after another user unmounts', () => {
  const other = renderSeconds();
  const { result } = renderSeconds();
  other.unmount();

  act(() => jest.advanceTimersByTime(5_000));

  expect(result.current).toBe(5);
});

it('updates a user that mounts after the last one unmounted', () => {
  renderSeconds().unmount();
  const { result } = renderSeconds();

  act(() => jest.advanceTimersByTime(5_000));

  expect(result.current).toBe(5);
});
