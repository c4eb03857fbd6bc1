import type { RouteDefinitions } from '../../navigation/routeDefinition';
import {
  importExportRoutes,
  type ImportExportParamList,
} from '../importExport/routes';
import { PaywallScreen } from '../premium/PaywallScreen';
import { SyncScreen } from '../sync/SyncScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { LicencesScreen } from './LicencesScreen';

export type ProfileParamList = ImportExportParamList & {
  EditProfile: undefined;
  Paywall: undefined;
  Sync: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  Licences: undefined;
};

export const profileRoutes: RouteDefinitions<ProfileParamList> = {
  EditProfile: { component: EditProfileScreen, isFullScreen: true },
  Paywall: { component: PaywallScreen, isFullScreen: true },
  Sync: { component: SyncScreen },
  Devices: { component: DevicesScreen },
  DeleteAccount: { component: DeleteAccountScreen },
  Licences: { component: LicencesScreen },
  ...importExportRoutes,
};
