import {
  DRILL_TEXTS,
  type DrillTopic,
  type Skill,
} from '../../../core/training';
import { drillSearch } from './drillSearch';
import { formAnalysis } from './formAnalysis';
import { trainingCoach } from './trainingCoach';
import { trainingPlans } from './trainingPlans';

const { checkpoints } = formAnalysis;

export const training = {
  sectionTitle: 'Practice',
  minutes: '{{count}}\u00a0min',
  notificationsDenied:
    'Allow notifications for Nockline in your phone’s settings, then try again.',
  skills: {
    warmUp: 'Warm-up',
    ...checkpoints,
    aiming: 'Aiming',
    grouping: 'Grouping',
    endurance: 'Endurance',
    recovery: 'Recovery',
    mental: 'Mental game',
    competition: 'Competition',
  } satisfies Record<Skill, string>,
  topics: {
    ...checkpoints,
    offCentre: 'Off-centre group',
    verticalSpread: 'Up-and-down spread',
    horizontalSpread: 'Left-and-right spread',
    flyers: 'Flyers',
    fatigue: 'Fatigue',
    slowStart: 'Slow starts',
    pressure: 'Match pressure',
    lowVolume: 'Too few arrows',
    risingVolume: 'A jump in volume',
    targetPanic: 'Target panic',
    focus: 'Focus',
  } satisfies Record<DrillTopic, string>,
  ...trainingPlans,
  coach: trainingCoach,
  drillTexts: DRILL_TEXTS,
  drillSearch,
  drills: {
    title: 'Drill library',
    summary: '{{count}} drills for every level and bow',
    search: 'Search drills',
    searchPlaceholder: 'Anchor, clicker, target panic…',
    skill: 'Skill',
    allLevels: 'All levels',
    allSkills: 'All skills',
    count_one: '{{count}} drill',
    count_other: '{{count}} drills',
    empty: {
      title: 'No drills match',
      message: 'Try fewer words or other filters.',
      action: 'Show all drills',
    },
  },
  drill: {
    title: 'Drill',
    equipment: 'You need',
    steps: 'Steps',
    success: 'It is working when',
    glossaryTitle: 'Words in this drill',
  },
  timer: {
    title: 'Shot timer',
    summary: 'Competition lights and buzzers',
    preset: 'Time for 6 / 3 arrows',
    presets: {
      standard: '120/60 s',
      extended: '180/90 s',
      long: '240/120 s',
      custom: 'Custom',
    },
    shootingTime: 'Shooting time',
    walkUpTime: 'Walk-up time',
    secondsUnit: 's',
    arrowsPerEnd: 'Each end',
    lineOrder: 'Lines',
    lineOrderHint: 'AB and CD are two pairs who take turns on a target.',
    lineOrders: {
      single: 'One line',
      abFirst: 'AB then CD',
      cdFirst: 'CD then AB',
    },
    lines: { ab: 'AB', cd: 'CD' },
    lights: { red: 'Walk up', green: 'Shoot', amber: 'Warning' },
    phases: {
      walkUp: 'To the line',
      shooting: 'Shoot',
      warning: 'Time is short',
      finished: 'Stop and collect',
      paused: 'Paused',
    },
    buzzerHint: 'Two: go to the line. One: shoot. Three: stop and collect.',
    alarmPermission: {
      title: 'Hear it with your phone locked',
      message: 'Allow notifications and alarms',
    },
    endNumber: 'End {{endNumber}}',
    start: 'Start',
    pause: 'Pause',
    resume: 'Resume',
    finishEarly: 'Finish early',
    nextEnd: 'Next end',
    settings: 'Settings',
  },
};

export const trainingErrors = {
  event_date_past: 'That date has passed. Choose today or a later day.',
  event_date_too_far: 'Choose a date within the next two years.',
  session_date_outside_plan:
    'Choose a day between the start of your plan and your event.',
};

export const trainingSyncSubjects = {
  plan: 'your training plan',
  planSession: 'a training session',
};
