import { CHECKPOINTS } from '../../formAnalysis';
import type { BowType, Level } from '../../protocol/entities/profile';
import type { DrillTopic } from '../topics';

export const SKILLS = [
  'warmUp',
  ...CHECKPOINTS,
  'aiming',
  'grouping',
  'endurance',
  'recovery',
  'mental',
  'competition',
] as const;

export type Skill = (typeof SKILLS)[number];

export type DrillDefinition = [
  level: Level,
  durationMin: number,
  arrowCount: number,
  topics: DrillTopic[],
  /** Every bow type by default. */
  bowTypes?: BowType[],
];

const FINGER_BOWS: BowType[] = ['recurve', 'barebow'];

/** A key identifies its drill in code only; records store `DRILL_IDS`. */
export const DRILL_DEFINITIONS = {
  warmUp: {
    jointCircles: ['beginner', 6, 0, []],
    bandDraws: ['beginner', 5, 0, ['slowStart']],
    shoulderActivation: ['club', 8, 0, []],
    closeRangeStart: ['club', 10, 9, ['slowStart']],
    eventWarmUp: ['competitive', 15, 12, ['slowStart']],
    noPracticeField: ['competitive', 10, 0, ['slowStart']],
  },
  stance: {
    tapedFeet: ['beginner', 10, 12, ['stance', 'horizontalSpread']],
    wallPosture: ['beginner', 5, 0, ['stance']],
    naturalAim: ['club', 15, 18, ['stance', 'offCentre', 'horizontalSpread']],
    weightShift: ['club', 12, 18, ['stance']],
    narrowBase: ['competitive', 15, 24, ['stance']],
    slopeShots: ['competitive', 20, 24, ['stance']],
  },
  anchor: {
    mirrorAnchor: ['beginner', 6, 0, ['anchor']],
    touchPoints: ['beginner', 12, 15, ['anchor', 'verticalSpread']],
    cheekbone: ['beginner', 10, 12, ['anchor', 'verticalSpread'], ['barebow']],
    eyesClosedAnchor: ['club', 12, 18, ['anchor', 'verticalSpread']],
    stringBlur: ['club', 15, 18, ['anchor', 'horizontalSpread'], FINGER_BOWS],
    peepCentring: ['club', 15, 18, ['anchor', 'verticalSpread'], ['compound']],
    stillHead: ['competitive', 20, 18, ['anchor', 'verticalSpread']],
    clicker: ['competitive', 20, 18, ['anchor', 'targetPanic'], ['recurve']],
    drawMarks: [
      'competitive',
      20,
      18,
      ['anchor', 'verticalSpread'],
      FINGER_BOWS,
    ],
  },
  bowArm: {
    gripLine: ['beginner', 10, 12, ['bowArm', 'horizontalSpread']],
    elbowTurn: ['beginner', 5, 0, ['bowArm']],
    slingShots: ['club', 12, 18, ['bowArm', 'horizontalSpread']],
    lowShoulder: ['club', 15, 18, ['bowArm', 'verticalSpread']],
    gripPressure: ['competitive', 20, 30, ['bowArm', 'horizontalSpread']],
    bubbleLevel: [
      'competitive',
      15,
      18,
      ['bowArm', 'horizontalSpread'],
      ['compound'],
    ],
  },
  release: {
    blankBale: ['beginner', 10, 18, ['release', 'flyers', 'targetPanic']],
    bagDrop: ['beginner', 5, 0, ['release'], FINGER_BOWS],
    cordLoop: ['beginner', 8, 0, ['release', 'targetPanic'], ['compound']],
    elbowLead: ['club', 15, 24, ['release', 'horizontalSpread']],
    hookCheck: ['club', 12, 18, ['release', 'flyers'], FINGER_BOWS],
    surpriseRelease: ['club', 15, 18, ['release', 'targetPanic'], ['compound']],
    timingWindow: ['competitive', 25, 36, ['release', 'flyers']],
    slowMotion: ['competitive', 20, 18, ['release', 'horizontalSpread']],
    wallPressure: [
      'competitive',
      20,
      30,
      ['release', 'verticalSpread'],
      ['compound'],
    ],
  },
  followThrough: {
    holdUntilImpact: ['beginner', 10, 15, ['followThrough', 'verticalSpread']],
    finishPosition: ['beginner', 10, 9, ['followThrough']],
    eyesOnGold: ['club', 15, 24, ['followThrough', 'flyers']],
    lastingTension: ['club', 12, 18, ['followThrough']],
    gradedFinish: ['competitive', 20, 30, ['followThrough', 'focus']],
    bowHandLine: ['competitive', 20, 24, ['followThrough', 'verticalSpread']],
  },
  aiming: {
    followTheGroup: ['beginner', 15, 18, ['offCentre']],
    aimAndLetDown: ['beginner', 10, 3, ['targetPanic']],
    gapChart: ['beginner', 20, 18, ['offCentre'], ['barebow']],
    twelveArrowZero: ['club', 20, 24, ['offCentre']],
    floatWatching: ['club', 15, 12, ['targetPanic', 'focus']],
    crawlLadder: ['club', 25, 24, ['offCentre', 'verticalSpread'], ['barebow']],
    aimOffClock: ['competitive', 20, 24, ['offCentre']],
    walkBack: ['competitive', 20, 24, ['offCentre']],
  },
  grouping: {
    paperPlate: ['beginner', 15, 18, ['flyers', 'lowVolume']],
    stringMeasure: ['beginner', 15, 18, ['verticalSpread', 'horizontalSpread']],
    horizontalTape: ['club', 15, 24, ['verticalSpread']],
    verticalTape: ['club', 15, 24, ['horizontalSpread']],
    letDownRule: ['club', 20, 24, ['flyers', 'focus']],
    numberedArrows: ['competitive', 30, 36, ['flyers']],
    callTheShot: ['competitive', 20, 30, ['flyers', 'focus']],
    oneAxisScoring: [
      'competitive',
      25,
      36,
      ['verticalSpread', 'horizontalSpread'],
    ],
  },
  endurance: {
    extraEnd: ['beginner', 15, 18, ['fatigue', 'lowVolume']],
    bandRows: ['beginner', 10, 0, ['fatigue']],
    drawHolds: ['club', 12, 0, ['fatigue']],
    longEnds: ['club', 20, 36, ['fatigue', 'lowVolume']],
    doubleDraws: ['competitive', 20, 24, ['fatigue']],
    volumePyramid: ['competitive', 30, 54, ['lowVolume', 'fatigue']],
    tiredScoring: ['competitive', 30, 36, ['fatigue']],
  },
  recovery: {
    easyDozen: ['beginner', 12, 12, ['risingVolume']],
    coolDown: ['beginner', 6, 0, ['risingVolume']],
    shoulderCare: ['club', 10, 0, ['risingVolume']],
    effortCheck: ['competitive', 20, 24, ['risingVolume']],
  },
  mental: {
    cueWord: ['beginner', 10, 12, ['focus']],
    oneBreath: ['beginner', 10, 12, ['pressure', 'focus']],
    imaginedEnd: ['beginner', 6, 0, ['focus', 'slowStart']],
    resetRoutine: ['club', 15, 18, ['focus', 'pressure']],
    goldStreak: ['club', 20, 24, ['pressure']],
    distractionEnds: ['competitive', 20, 24, ['focus', 'pressure']],
    raisedPulse: ['competitive', 20, 15, ['pressure']],
    baleToTarget: ['competitive', 25, 30, ['targetPanic']],
  },
  competition: {
    firstScorecard: ['beginner', 20, 18, ['pressure', 'lowVolume']],
    firstEndCounts: ['beginner', 15, 12, ['slowStart']],
    timedEnds: ['club', 20, 24, ['pressure']],
    threeStarts: ['club', 25, 18, ['slowStart']],
    halfRound: ['club', 35, 36, ['lowVolume']],
    paperOpponent: ['competitive', 25, 30, ['pressure']],
    oneArrowShootOff: ['competitive', 15, 6, ['pressure', 'slowStart']],
    unmarkedDistances: ['competitive', 25, 12, []],
    dressRehearsal: ['competitive', 75, 72, ['slowStart']],
  },
} satisfies Record<Skill, Record<string, DrillDefinition>>;

export type DrillKey = {
  [Name in Skill]: keyof (typeof DRILL_DEFINITIONS)[Name];
}[Skill];
