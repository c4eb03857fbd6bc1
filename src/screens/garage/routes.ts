import type {
  SightMark,
  TuningMethod,
} from '../../../core/protocol/entities/garage';
import type { BowType } from '../../../core/protocol/entities/profile';
import type { DistanceUnit } from '../../../core/units';
import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { FocScreen } from './foc/FocScreen';
import { SetupFormScreen } from './setup/SetupFormScreen';
import { SetupScreen } from './setup/SetupScreen';
import { SightMarkFormScreen } from './sightMarks/SightMarkFormScreen';
import { SightMarksScreen } from './sightMarks/SightMarksScreen';
import { SpineScreen } from './spine/SpineScreen';
import { TuningScreen } from './tuning/TuningScreen';
import { WindScreen } from './wind/WindScreen';

/** A `setupId` of null selects no setup. Undefined selects the default, or else the first. */
type SetupParams = { setupId?: string | null };

export type GarageParamList = {
  Setup: { setupId: string };
  /** A `setupId` of null creates a setup. */
  SetupForm: Required<SetupParams>;
  SightMarks: SetupParams;
  SightMarkForm: {
    setupId: string;
    bowType: BowType;
    /** The initial distance of a new mark, in `distanceUnit`. */
    distance: number | null;
    distanceUnit: DistanceUnit;
    editedMark?: SightMark;
  };
  Wind: SetupParams;
  Spine: SetupParams;
  Foc: SetupParams;
  Tuning: SetupParams & { method: TuningMethod };
};

export const garageRoutes: RouteDefinitions<GarageParamList> = {
  Setup: { component: SetupScreen },
  SetupForm: { component: SetupFormScreen, isFullScreen: true },
  SightMarks: { component: SightMarksScreen },
  SightMarkForm: { component: SightMarkFormScreen, isFullScreen: true },
  Wind: { component: WindScreen },
  Spine: { component: SpineScreen },
  Foc: { component: FocScreen },
  Tuning: { component: TuningScreen },
};
