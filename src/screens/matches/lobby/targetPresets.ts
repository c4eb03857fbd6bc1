import {
  getMatchScoringSystem,
  isIndoorDistance,
  type MatchTarget,
} from '../../../../core/matches';
import type {
  BowType,
  Profile,
} from '../../../../core/protocol/entities/profile';
import { convertToMetres, type DistanceUnit } from '../../../../core/units';
import type { OwnMatch } from '../ownMatch';

export const FACE_DIAMETERS_CM = [40, 60, 80, 122];

type Preset = [distance: number, unit: DistanceUnit, faceDiameterCm: number];

const PRESET_18_M: Preset = [18, 'm', 40];
const PRESET_70_M: Preset = [70, 'm', 122];

function get50MetrePreset(bowType: BowType): Preset {
  return [50, 'm', bowType === 'barebow' ? 122 : 80];
}

function listPresets({ bowType, units }: Profile): Preset[] {
  if (units === 'imperial') {
    return [
      [10, 'yd', 80],
      [20, 'yd', 40],
      [30, 'yd', 80],
      [40, 'yd', 122],
      [50, 'yd', 122],
      [60, 'yd', 122],
      [80, 'yd', 122],
      // World Archery's match distances are metric in every country.
      PRESET_18_M,
      get50MetrePreset(bowType),
      PRESET_70_M,
    ];
  }
  return [
    [10, 'm', 80],
    PRESET_18_M,
    [20, 'yd', 40],
    [25, 'm', 60],
    [30, 'm', 80],
    [40, 'm', 122],
    get50MetrePreset(bowType),
    [60, 'm', 122],
    PRESET_70_M,
    [90, 'm', 122],
  ];
}

function createTarget(
  [distance, distanceUnit, faceDiameterCm]: Preset,
  isInnerTen = false,
): MatchTarget {
  const distanceM = convertToMetres(distance, distanceUnit);
  const scoringSystem = getMatchScoringSystem(
    isInnerTen && isIndoorDistance(distanceM),
  );
  return { distanceM, distanceUnit, faceDiameterCm, scoringSystem };
}

/** Each distance, with its standard face for the archer's bow. `isInnerTen` applies only indoors. */
export function listTargetPresets(
  profile: Profile,
  isInnerTen = false,
): MatchTarget[] {
  return listPresets(profile).map(preset => createTarget(preset, isInnerTen));
}

/**
 * The target of the first of `matches` that the archer set up, at a distance that is still a
 * preset. A rematch is skipped, because its target can be the opponent's choice.
 */
export function findLastTarget(
  matches: readonly OwnMatch[],
  profile: Profile,
): MatchTarget | undefined {
  const distancesM = listTargetPresets(profile).map(preset => preset.distanceM);
  return matches.find(
    ({ isHost, rematchOfId, target }) =>
      isHost && !rematchOfId && distancesM.includes(target.distanceM),
  )?.target;
}

export function getDefaultTarget(profile: Profile): MatchTarget {
  const { bowType, level } = profile;
  const outdoorPreset =
    bowType === 'recurve' ? PRESET_70_M : get50MetrePreset(bowType);
  return createTarget(level === 'beginner' ? PRESET_18_M : outdoorPreset);
}
