import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  dashboardRoutes,
  type DashboardParamList,
} from '../screens/dashboard/routes';
import {
  formAnalysisRoutes,
  type FormAnalysisParamList,
} from '../screens/formAnalysis/routes';
import { garageRoutes, type GarageParamList } from '../screens/garage/routes';
import {
  matchesRoutes,
  type MatchesParamList,
} from '../screens/matches/routes';
import { mentalRoutes, type MentalParamList } from '../screens/mental/routes';
import {
  profileRoutes,
  type ProfileParamList,
} from '../screens/profile/routes';
import { roundRoutes, type RoundParamList } from '../screens/rounds/routes';
import {
  trainingRoutes,
  type TrainingParamList,
} from '../screens/training/routes';
import type { RouteDefinitions } from './routeDefinition';

export type TabName =
  'HomeTab' | 'ScoreTab' | 'TrainTab' | 'GarageTab' | 'ProfileTab';

type AreaParamList = RoundParamList &
  ProfileParamList &
  DashboardParamList &
  FormAnalysisParamList &
  GarageParamList &
  MatchesParamList &
  MentalParamList &
  TrainingParamList;

export type AppParamList = AreaParamList & {
  SignIn: undefined;
  SignInCode: { email: string };
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
};

/** The screens behind the tabs. Each can be opened from any tab. */
export const ROUTES: RouteDefinitions<AreaParamList> = {
  ...roundRoutes,
  ...profileRoutes,
  ...dashboardRoutes,
  ...formAnalysisRoutes,
  ...garageRoutes,
  ...matchesRoutes,
  ...mentalRoutes,
  ...trainingRoutes,
};
