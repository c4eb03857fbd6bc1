import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { PaywallScreen } from '../premium/PaywallScreen';
import { SyncScreen } from '../sync/SyncScreen';
import { EditProfileScreen } from './EditProfileScreen';

export type ProfileParamList = {
  EditProfile: undefined;
  Paywall: undefined;
  Sync: undefined;
};

export const profileRoutes: RouteDefinitions<ProfileParamList> = {
  EditProfile: { component: EditProfileScreen, isFullScreen: true },
  Paywall: { component: PaywallScreen, isFullScreen: true },
  Sync: { component: SyncScreen },
};
