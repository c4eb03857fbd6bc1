export const breathing = {
  title: 'Breathing',
  summary: 'From nine seconds to three minutes',
  picture:
    'A target that grows as you breathe in and shrinks as you breathe out',
  pattern: 'Pattern',
  patterns: {
    lineReset: {
      name: 'On the line',
      description:
        'One slow breath, in nine seconds. It fits in the walk-up, or after a poor arrow.',
    },
    box: {
      name: 'Box',
      description:
        'A minute of even counts, to steady a busy mind between ends or before a match.',
    },
    slow: {
      name: 'Slow',
      description:
        'Three minutes of gentle, low breaths. Use it daily, or before you set up.',
    },
    windDown: {
      name: 'Wind down',
      description:
        'A long hold and a longer breath out, for the night before. Sit or lie down.',
    },
  },
  caution: 'Stop if you feel dizzy.',
  phases: {
    inhale: 'In {{seconds}} s',
    holdFull: 'Hold {{seconds}} s',
    exhale: 'Out {{seconds}} s',
    holdEmpty: 'Hold {{seconds}} s',
  },
  cues: {
    inhale: 'Breathe in',
    holdFull: 'Hold',
    exhale: 'Breathe out',
    holdEmpty: 'Hold',
  },
  statuses: {
    ready: 'Ready when you are',
    paused: 'Paused',
    finished: 'Finished',
  },
  actions: {
    ready: 'Start',
    running: 'Pause',
    paused: 'Resume',
    finished: 'Go again',
  },
  cycleCount_one: '{{count}} breath',
  cycleCount_other: '{{count}} breaths',
  progress: 'Breath {{number}} of {{total}}',
};
