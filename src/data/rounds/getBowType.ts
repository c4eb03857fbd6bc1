import type { BowSetup } from '../../../core/protocol/entities/garage';
import type { BowType, Profile } from '../../../core/protocol/entities/profile';

/** The bow type of the setup with `setupId`, or the profile's if there is no such setup. */
export function getBowType(
  setupId: string | null,
  setups: readonly BowSetup[],
  profile: Profile,
): BowType {
  return (setups.find(setup => setup.id === setupId) ?? profile).bowType;
}
