import type { Profile } from '../../core/protocol/entities/profile';
import { createRequiredContext } from '../createRequiredContext';
import type { Account } from './account';
import type { Device } from './device';

export const [DeviceContext, useDevice] =
  createRequiredContext<Device>('DeviceContext');

/** Available after sign-in. */
export const [AccountContext, useAccount] =
  createRequiredContext<Account>('AccountContext');

/** Available after onboarding. */
export const [ProfileContext, useProfile] =
  createRequiredContext<Profile>('ProfileContext');
