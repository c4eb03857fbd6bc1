import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  academyRoutes,
  type AcademyParamList,
} from '../screens/academy/routes';
import { chatRoutes, type ChatParamList } from '../screens/chat/routes';
import {
  dashboardRoutes,
  type DashboardParamList,
} from '../screens/dashboard/routes';
import {
  formAnalysisRoutes,
  type FormAnalysisParamList,
} from '../screens/formAnalysis/routes';
import {
  friendsRoutes,
  type FriendsParamList,
} from '../screens/friends/routes';
import { garageRoutes, type GarageParamList } from '../screens/garage/routes';
import { linksRoutes, type LinksParamList } from '../screens/links/routes';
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
  AcademyParamList &
  ChatParamList &
  DashboardParamList &
  FormAnalysisParamList &
  FriendsParamList &
  GarageParamList &
  LinksParamList &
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
  ...academyRoutes,
  ...chatRoutes,
  ...dashboardRoutes,
  ...formAnalysisRoutes,
  ...friendsRoutes,
  ...garageRoutes,
  ...linksRoutes,
  ...matchesRoutes,
  ...mentalRoutes,
  ...trainingRoutes,
};
