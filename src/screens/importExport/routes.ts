import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { ExportScreen } from './ExportScreen';
import { ImportDetailsScreen } from './ImportDetailsScreen';
import { ImportScreen } from './ImportScreen';
import { ScorecardScreen } from './scorecard/ScorecardScreen';

export type ImportExportParamList = {
  Import: undefined;
  ImportDetails: { importId: string };
  Export: undefined;
  Scorecard: { roundId: string };
};

export const importExportRoutes: RouteDefinitions<ImportExportParamList> = {
  Import: { component: ImportScreen },
  ImportDetails: { component: ImportDetailsScreen, isFullScreen: true },
  Export: { component: ExportScreen },
  Scorecard: { component: ScorecardScreen, isFullScreen: true },
};
