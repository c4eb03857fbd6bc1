import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { DeviceContext } from '../../../data/contexts';
import { PlatformContext } from '../../../platform/PlatformContext';
import { DEFAULT_STORED_SETTINGS } from '../../../data/storedSettings';
import { getEndTiming } from '../timer/timerSettings';
import { useEndTimer } from '../timer/useEndTimer';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** `events` holds the clock time in seconds with each blast count or warning. */
async function renderTimer({
  hasAlarmPermission = true,
  isSoundEnabled = true,
  ...settings
} = {}) {
  const events = [];
  const alarms = [];
  const recordEvent = event => events.push([Date.now() / 1000, event]);
  const appState = createStore(() => ({ isActive: true }));
  const platform = {
    clock: { getNow: () => new Date() },
    appState,
    notifications: {
      hasAlarmPermission: async () => hasAlarmPermission,
      scheduleNotification: async ({ date, blastCount, title }) =>
        alarms.push([date / 1000, blastCount, title]),
      cancelNotifications: async () => alarms.splice(0),
    },
    playBuzzer: async blastCount => recordEvent(blastCount),
    triggerHaptic: cue => cue === 'tap' && recordEvent('amber'),
  };
  const device = {
    settings: createStore(() => ({
      isSoundEnabled,
      isHapticsEnabled: true,
    })),
  };
  const timing = getEndTiming({
    ...DEFAULT_STORED_SETTINGS.shotTimer,
    ...settings,
  });
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const hook = renderHook(() => useEndTimer(timing), {
    wrapper: ({ children }) => (
      <PlatformContext value={platform}>
        <DeviceContext value={device}>
          <QueryClientProvider client={queryClient}>
            {children}
          </QueryClientProvider>
        </DeviceContext>
      </PlatformContext>
    ),
  });
  const setIsActive = isActive =>
    act(async () => appState.setState({ isActive }));
  await advanceTime(0);
  return { ...hook, events, alarms, setIsActive };
}

test('the default timer signals at 0, 10 and 130 s and turns amber at 100 s', async () => {
  const { result, events } = await renderTimer();
  await advanceTime(99_999);
  expect(result.current.phase).toBe('shooting');
  await advanceTime(1);
  expect(result.current.phase).toBe('warning');
  await advanceTime(300_000);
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
      getEndTiming({
        ...DEFAULT_STORED_SETTINGS.shotTimer,
        preset,
        arrowsPerEnd,
      }),
    );
    expect(timings.map(timing => timing.shootingSeconds)).toEqual(expected);
  },
);

test('finishing the first line early calls up the second, which has its full time', async () => {
  const { result, events } = await renderTimer({ lineOrder: 'abFirst' });
  await advanceTime(50_000);
  act(() => result.current.finishLine());
  await advanceTime(300_000);
  expect(events).toEqual([
    [0, 2],
    [10, 1],
    [50, 2],
    [60, 1],
    [150, 'amber'],
    [180, 3],
  ]);
});

test('a pause delays the deadline by exactly its duration', async () => {
  const { result, events } = await renderTimer();
  await advanceTime(20_400);
  act(() => result.current.togglePause());
  await advanceTime(300_000);
  expect(result.current).toMatchObject({
    isPaused: true,
    remainingMs: 109_600,
  });
  act(() => result.current.togglePause());
  await advanceTime(300_000);
  expect(events.slice(2)).toEqual([
    [400, 'amber'],
    [430, 3],
  ]);
});

test('in the background, the remaining signals are alarms until the app returns', async () => {
  const { events, alarms, setIsActive } = await renderTimer({
    lineOrder: 'abFirst',
  });
  await advanceTime(4300);
  await setIsActive(false);
  expect(alarms).toEqual([
    [10, 1, 'Shoot'],
    [130, 2, 'To the line'],
    [140, 1, 'Shoot'],
    [260, 3, 'Stop and collect'],
  ]);

  await advanceTime(10_000);
  jest.setSystemTime(141_000);
  await setIsActive(true);
  expect(alarms).toEqual([]);
  await advanceTime(300_000);
  expect(events).toEqual([
    [0, 2],
    [230, 'amber'],
    [260, 3],
  ]);
});

test('an end that finishes while timeouts still run in the background keeps its stop alarm', async () => {
  const { events, alarms, setIsActive } = await renderTimer();
  await advanceTime(128_000);
  await setIsActive(false);
  await advanceTime(2000);
  expect(alarms).toEqual([[130, 3, 'Stop and collect']]);
  expect(events.at(-1)).toEqual([100, 'amber']);
});

test('a paused timer sets no alarms, and a resumed one sets them later by the pause', async () => {
  const { result, alarms, setIsActive } = await renderTimer();
  await advanceTime(20_400);
  act(() => result.current.togglePause());
  await setIsActive(false);
  expect(alarms).toEqual([]);

  await advanceTime(60_000);
  await setIsActive(true);
  act(() => result.current.togglePause());
  await setIsActive(false);
  expect(alarms).toEqual([[190, 3, 'Stop and collect']]);
});

test('with the buzzers off, no alarms are set', async () => {
  const { alarms, setIsActive } = await renderTimer({ isSoundEnabled: false });
  await setIsActive(false);
  expect(alarms).toEqual([]);
});

test('without the alarm permission, a late shoot signal is dropped and a late stop signal plays', async () => {
  const { result, events, alarms, setIsActive } = await renderTimer({
    hasAlarmPermission: false,
  });
  await setIsActive(false);
  expect(alarms).toEqual([]);
  jest.setSystemTime(60_250);
  await setIsActive(true);
  expect(result.current.remainingMs).toBe(69_750);

  await setIsActive(false);
  jest.setSystemTime(200_000);
  await setIsActive(true);
  expect(events).toEqual([
    [0, 2],
    [200, 3],
  ]);
});
