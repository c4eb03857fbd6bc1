import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { ToastContext } from '../../../components/overlays/ToastContext';
import { DeviceContext } from '../../../data/contexts';
import { PlatformContext } from '../../../platform/PlatformContext';
import { useRecording } from '../capture/useRecording';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

/** Each of `events` starts with the clock time in seconds. */
function startRecording(timerSeconds, isSoundEnabled = true) {
  const events = [];
  const logEvent = event => events.push(`${Date.now() / 1000}: ${event}`);
  const platform = {
    clock: { getNow: () => new Date() },
    appState: createStore(() => ({ isActive: true })),
    playBuzzer: async blastCount => logEvent(`buzzer ${blastCount}`),
  };
  const device = { settings: createStore(() => ({ isSoundEnabled })) };
  const { result } = renderHook(() => useRecording(jest.fn()), {
    wrapper: ({ children }) => (
      <PlatformContext value={platform}>
        <DeviceContext value={device}>
          <ToastContext value={jest.fn()}>{children}</ToastContext>
        </DeviceContext>
      </PlatformContext>
    ),
  });
  result.current.recorderRef.current = {
    recordVideo: () => new Promise(() => logEvent('record')),
  };
  act(() => result.current.startCountdown(timerSeconds));
  return { result, events };
}

test.each([
  [5, true, ['0: buzzer 2', '5: buzzer 1', '5: record']],
  [5, false, ['5: record']],
  [0, true, ['0: record']],
])(
  'timerSeconds %d with isSoundEnabled %s gives %j',
  (timerSeconds, isSoundEnabled, expectedEvents) => {
    const { events } = startRecording(timerSeconds, isSoundEnabled);
    advanceTime(5000);
    advanceTime(10_000);
    expect(events).toEqual(expectedEvents);
  },
);

test('a cancelled countdown neither signals nor records', () => {
  const { result, events } = startRecording(5);
  advanceTime(4000);
  act(() => result.current.cancelCountdown());
  advanceTime(10_000);
  expect(events).toEqual(['0: buzzer 2']);
});
