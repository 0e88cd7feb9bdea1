import { act, renderHook } from '@testing-library/react-native';
import { useNow } from './useNow';

const HOUR = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test.each([HOUR, 1000 * HOUR])('it draws again once a deadline %d ms away has passed', (deadline) => {
  const { result } = renderHook(() => useNow(deadline) > deadline);
  act(() => jest.advanceTimersByTime(deadline - 1));
  expect(result.current).toBe(false);
  act(() => jest.advanceTimersByTime(2));
  expect(result.current).toBe(true);
});
