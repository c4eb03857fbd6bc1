import type { DrillKey } from '../drillDefinitions';
import type { DrillText } from './drillText';
import { aiming } from './aiming';
import { anchor } from './anchor';
import { bowArm } from './bowArm';
import { competition } from './competition';
import { endurance } from './endurance';
import { followThrough } from './followThrough';
import { grouping } from './grouping';
import { mental } from './mental';
import { recovery } from './recovery';
import { release } from './release';
import { stance } from './stance';
import { warmUp } from './warmUp';

export const DRILL_TEXTS: Record<DrillKey, DrillText> = {
  ...warmUp,
  ...stance,
  ...anchor,
  ...bowArm,
  ...release,
  ...followThrough,
  ...aiming,
  ...grouping,
  ...endurance,
  ...recovery,
  ...mental,
  ...competition,
};
