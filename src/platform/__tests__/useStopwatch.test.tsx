import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { PlatformContext } from '../PlatformContext';
import { useStopwatch } from '../useStopwatch';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

function renderRunningStopwatch() {
  const ticks = [];
  const appState = createStore(() => ({ isActive: true }));
  const platform = { clock: { getNow: () => new Date() }, appState };
  const hook = renderHook(
    () => useStopwatch(1000, elapsedMs => ticks.push(elapsedMs)),
    {
      wrapper: ({ children }) => (
        <PlatformContext value={platform}>{children}</PlatformContext>
      ),
    },
  );
  act(() => hook.result.current.startStopwatch());
  return { ...hook, ticks, appState };
}

test('ticks fall on multiples of the interval, also after a stop', () => {
  const { result, ticks } = renderRunningStopwatch();
  advanceTime(1400);
  act(() => result.current.stopStopwatch());
  advanceTime(60_000);
  expect(result.current).toMatchObject({ elapsedMs: 1400, isRunning: false });

  act(() => result.current.startStopwatch());
  advanceTime(600);
  expect(ticks).toEqual([0, 1000, 1400, 2000]);
});

test('returning to the app counts the time for which timers were suspended', () => {
  const { ticks, appState } = renderRunningStopwatch();
  appState.setState({ isActive: false });
  jest.setSystemTime(45_250);
  act(() => appState.setState({ isActive: true }));
  advanceTime(750);
  expect(ticks).toEqual([0, 45_250, 46_000]);
});

test('a clock that is set back does not reduce elapsedMs', () => {
  const { ticks } = renderRunningStopwatch();
  advanceTime(2000);
  jest.setSystemTime(-3_600_000);
  advanceTime(2000);
  expect(ticks).toEqual([0, 1000, 2000, 2000, 3000]);
});

test('unmounting clears the timeout', () => {
  const { ticks, unmount } = renderRunningStopwatch();
  unmount();
  advanceTime(5000);
  expect(ticks).toEqual([0]);
  expect(jest.getTimerCount()).toBe(0);
});
