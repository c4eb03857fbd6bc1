import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { SyncScreen } from '../sync/SyncScreen';
import { EditProfileScreen } from './EditProfileScreen';

export type ProfileParamList = {
  EditProfile: undefined;
  Sync: undefined;
};

export const profileRoutes: RouteDefinitions<ProfileParamList> = {
  EditProfile: { component: EditProfileScreen, isFullScreen: true },
  Sync: { component: SyncScreen },
};
