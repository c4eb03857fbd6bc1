import type { DemoArcher } from './demoArchers';

export const DEMO_COACH: Pick<DemoArcher, 'email' | 'description' | 'profile'> =
  {
    email: 'helen@demo.nockline.test',
    description: 'Coach of 30 students, the three archers above among them',
    profile: {
      name: 'Helen Marsh',
      bowType: 'recurve',
      level: 'competitive',
      handedness: 'right',
      role: 'coach',
      units: 'metric',
    },
  };
