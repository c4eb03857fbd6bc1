import type { ClientFieldsOf } from '../../core/protocol/entities/registry';
import type { InputMode } from '../../core/protocol/entities/round';
import {
  create3dFormat,
  createCustomFormat,
  STANDARD_FORMATS,
  type RoundFormat,
} from '../../core/scoring';
import { convertToMetres } from '../../core/units';
import type { ArcherModel } from './simulateRound';

export interface DemoArcher {
  email: string;
  description: string;
  profile: ClientFieldsOf<'profile'>;
  isPremium: boolean;
  roundCount: number;
  /** The number of days that the history spans. */
  dayCount: number;
  /** Shot in rotation. */
  formats: RoundFormat[];
  input: InputMode;
  /** How the archer shoots today. */
  model: ArcherModel;
  /** How much wider the first round's group was than today's. */
  initialSpreadFactor: number;
}

const { wa18, wa18_compound_triple, wa720_70, wa720_50_c, wa1440_70 } =
  STANDARD_FORMATS;

export const DEMO_ARCHERS: DemoArcher[] = [
  {
    email: 'maya@demo.nockline.test',
    description: 'Competitive recurve, ten months of plotted rounds',
    profile: {
      name: 'Maya Lindqvist',
      bowType: 'recurve',
      level: 'competitive',
      handedness: 'right',
      role: 'archer',
      units: 'metric',
    },
    isPremium: true,
    roundCount: 90,
    dayCount: 300,
    formats: [wa18, wa720_70, wa18, wa720_70, wa18, wa18, wa720_70, wa1440_70],
    input: 'face',
    model: { sigmaX: 0.105, sigmaY: 0.15, flyerRate: 0.02 },
    initialSpreadFactor: 1.3,
  },
  {
    email: 'tom@demo.nockline.test',
    description: 'Club compound, in yards, keypad only, tires late in a round',
    profile: {
      name: 'Tom Okafor',
      bowType: 'compound',
      level: 'club',
      handedness: 'right',
      role: 'archer',
      units: 'imperial',
    },
    isPremium: true,
    roundCount: 40,
    dayCount: 200,
    formats: [
      wa18_compound_triple,
      wa720_50_c,
      createCustomFormat({
        ...wa18.stages[0],
        distanceM: convertToMetres(20, 'yd'),
        distanceUnit: 'yd',
        endCount: 10,
      }),
      wa720_50_c,
      create3dFormat(24, 2),
    ],
    input: 'keypad',
    model: { sigmaX: 0.1, sigmaY: 0.1, lastThirdSpreadFactor: 1.4 },
    initialSpreadFactor: 1,
  },
  {
    email: 'ines@demo.nockline.test',
    description: 'Left-handed barebow beginner, off centre, without premium',
    profile: {
      name: 'Inês Carvalho',
      bowType: 'barebow',
      level: 'beginner',
      handedness: 'left',
      role: 'archer',
      units: 'metric',
    },
    isPremium: false,
    roundCount: 14,
    dayCount: 90,
    formats: [
      wa18,
      createCustomFormat({
        ...wa18.stages[0],
        faceDiameterCm: 60,
        endCount: 10,
      }),
    ],
    input: 'face',
    model: { sigmaX: 0.3, sigmaY: 0.3, offset: { x: 0.18, y: -0.08 } },
    initialSpreadFactor: 1.5,
  },
];
