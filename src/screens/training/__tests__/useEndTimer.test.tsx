import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { DeviceContext } from '../../../data/contexts';
import { PlatformContext } from '../../../platform/PlatformContext';
import { DEFAULT_TIMER_SETTINGS, getEndTiming } from '../timer/timerSettings';
import { useEndTimer } from '../timer/useEndTimer';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

/** `events` holds the clock time in seconds with each blast count or warning. */
function renderTimer(settings = {}) {
  const events = [];
  const recordEvent = event => events.push([Date.now() / 1000, event]);
  const appState = createStore(() => ({ isActive: true }));
  const platform = {
    clock: { getNow: () => new Date() },
    appState,
    playBuzzer: async blastCount => recordEvent(blastCount),
    triggerHaptic: cue => cue === 'tap' && recordEvent('amber'),
  };
  const device = {
    settings: createStore(() => ({
      isSoundEnabled: true,
      isHapticsEnabled: true,
    })),
  };
  const timing = getEndTiming({ ...DEFAULT_TIMER_SETTINGS, ...settings });
  const hook = renderHook(() => useEndTimer(timing), {
    wrapper: ({ children }) => (
      <PlatformContext value={platform}>
        <DeviceContext value={device}>{children}</DeviceContext>
      </PlatformContext>
    ),
  });
  return { ...hook, events, appState };
}

test('the default timer signals at 0, 10 and 130 s and turns amber at 100 s', () => {
  const { result, events } = renderTimer();
  advanceTime(99_999);
  expect(result.current.phase).toBe('shooting');
  advanceTime(1);
  expect(result.current.phase).toBe('warning');
  act(() => jest.runAllTimers());
  expect(events).toEqual([
    [0, 2],
    [10, 1],
    [100, 'amber'],
    [130, 3],
  ]);
});

test.each([
  ['standard', 120, 60],
  ['extended', 180, 90],
  ['long', 240, 120],
])(
  'the %s preset allows %i s for 6 arrows and %i s for 3',
  (preset, ...expected) => {
    const timings = [6, 3].map(arrowsPerEnd =>
      getEndTiming({ ...DEFAULT_TIMER_SETTINGS, preset, arrowsPerEnd }),
    );
    expect(timings.map(timing => timing.shootingSeconds)).toEqual(expected);
  },
);

test('finishing the first line early calls up the second, which has its full time', () => {
  const { result, events } = renderTimer({ lineOrder: 'abFirst' });
  advanceTime(50_000);
  act(() => result.current.finishLine());
  act(() => jest.runAllTimers());
  expect(events).toEqual([
    [0, 2],
    [10, 1],
    [50, 2],
    [60, 1],
    [150, 'amber'],
    [180, 3],
  ]);
});

test('a pause delays the deadline by exactly its duration', () => {
  const { result, events } = renderTimer();
  advanceTime(20_400);
  act(() => result.current.togglePause());
  advanceTime(300_000);
  expect(result.current).toMatchObject({
    isPaused: true,
    remainingMs: 109_600,
  });
  act(() => result.current.togglePause());
  act(() => jest.runAllTimers());
  expect(events.slice(2)).toEqual([
    [400, 'amber'],
    [430, 3],
  ]);
});

test('a suspended timer keeps its deadline and omits the stale signal to shoot', () => {
  const { result, events, appState } = renderTimer();
  jest.setSystemTime(60_250);
  act(() => appState.setState({ isActive: true }));
  expect(result.current.remainingMs).toBe(69_750);
  act(() => jest.runAllTimers());
  expect(events).toEqual([
    [0, 2],
    [100, 'amber'],
    [130, 3],
  ]);
});
