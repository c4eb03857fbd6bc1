import { createEndTimer } from '../timer/endTimer';
import { DEFAULT_TIMER_SETTINGS, getEndTiming } from '../timer/timerSettings';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** `events` holds the clock time in seconds with each blast count or warning. */
function startTimer(settings = {}) {
  const events = [];
  const timer = createEndTimer({
    timing: getEndTiming({ ...DEFAULT_TIMER_SETTINGS, ...settings }),
    clock: { getNow: () => new Date() },
    onSignal: blastCount => events.push([Date.now() / 1000, blastCount]),
    onWarning: () => events.push([Date.now() / 1000, 'amber']),
  });
  timer.startTimer();
  return { timer, events };
}

test('the default timer signals at 0, 10 and 130 s and turns amber at 100 s', () => {
  const { timer, events } = startTimer();
  jest.advanceTimersByTime(99_999);
  expect(timer.state.getState().phase).toBe('shooting');
  jest.advanceTimersByTime(1);
  expect(timer.state.getState().phase).toBe('warning');
  jest.runAllTimers();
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
  const { timer, events } = startTimer({ lineOrder: 'abFirst' });
  jest.advanceTimersByTime(50_000);
  timer.finishLine();
  jest.runAllTimers();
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
  const { timer, events } = startTimer();
  jest.advanceTimersByTime(20_400);
  timer.pauseTimer();
  jest.advanceTimersByTime(300_000);
  expect(timer.state.getState()).toMatchObject({
    isPaused: true,
    remainingMs: 109_600,
  });
  timer.startTimer();
  jest.runAllTimers();
  expect(events.slice(2)).toEqual([
    [400, 'amber'],
    [430, 3],
  ]);
});

test('a suspended timer keeps its deadline and omits the stale signal to shoot', () => {
  const { timer, events } = startTimer();
  jest.setSystemTime(60_250);
  timer.updateReading();
  expect(timer.state.getState().remainingMs).toBe(69_750);
  jest.runAllTimers();
  expect(events).toEqual([
    [0, 2],
    [100, 'amber'],
    [130, 3],
  ]);
});

test('a clock that is set back does not rewind the end', () => {
  const { timer } = startTimer();
  jest.advanceTimersByTime(30_000);
  jest.setSystemTime(0);
  timer.updateReading();
  expect(timer.state.getState()).toMatchObject({
    phase: 'shooting',
    remainingMs: 100_000,
  });
});
