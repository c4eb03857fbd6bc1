import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  profileRoutes,
  type ProfileParamList,
} from '../screens/profile/routes';
import { roundRoutes, type RoundParamList } from '../screens/rounds/routes';
import type { RouteDefinitions } from './routeDefinition';

export type TabName =
  'HomeTab' | 'ScoreTab' | 'TrainTab' | 'GarageTab' | 'ProfileTab';

type AreaParamList = RoundParamList & ProfileParamList;

export type AppParamList = AreaParamList & {
  SignIn: undefined;
  SignInCode: { email: string };
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
};

/** The screens behind the tabs. Each can be opened from any tab. */
export const ROUTES: RouteDefinitions<AreaParamList> = {
  ...roundRoutes,
  ...profileRoutes,
};
