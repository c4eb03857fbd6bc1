import type { MatchTarget } from '../../../../core/matches';
import type {
  BowType,
  Profile,
} from '../../../../core/protocol/entities/profile';
import { convertToMetres, type DistanceUnit } from '../../../../core/units';

export const FACE_DIAMETERS_CM = [40, 60, 80, 122];

function createTarget(
  distance: number,
  faceDiameterCm: number,
  distanceUnit: DistanceUnit = 'm',
): MatchTarget {
  return {
    distanceM: convertToMetres(distance, distanceUnit),
    distanceUnit,
    faceDiameterCm,
  };
}

function create50MetreTarget(bowType: BowType): MatchTarget {
  return createTarget(50, bowType === 'barebow' ? 122 : 80);
}

/** Each distance, with the face that is usual at it for the archer's bow. */
export function listTargetPresets({ bowType, units }: Profile): MatchTarget[] {
  if (units === 'imperial') {
    return [
      createTarget(10, 80, 'yd'),
      createTarget(20, 40, 'yd'),
      createTarget(30, 80, 'yd'),
      ...[40, 50, 60, 80].map(distance => createTarget(distance, 122, 'yd')),
      // World Archery's match distances are metric in every country.
      createTarget(18, 40),
      create50MetreTarget(bowType),
      createTarget(70, 122),
    ];
  }
  return [
    createTarget(10, 80),
    createTarget(18, 40),
    createTarget(20, 40, 'yd'),
    createTarget(25, 60),
    createTarget(30, 80),
    createTarget(40, 122),
    create50MetreTarget(bowType),
    createTarget(60, 122),
    createTarget(70, 122),
    createTarget(90, 122),
  ];
}

/** The first of `targets` at a preset distance. A friend's duel can be in the other unit. */
export function findSelectableTarget(
  targets: readonly MatchTarget[],
  profile: Profile,
): MatchTarget | undefined {
  const distancesM = listTargetPresets(profile).map(preset => preset.distanceM);
  return targets.find(target => distancesM.includes(target.distanceM));
}

export function getDefaultTarget({ bowType, level }: Profile): MatchTarget {
  if (level === 'beginner') return createTarget(18, 40);
  if (bowType === 'recurve') return createTarget(70, 122);
  return create50MetreTarget(bowType);
}
