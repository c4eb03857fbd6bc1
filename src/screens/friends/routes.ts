import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { FriendsScreen } from './FriendsScreen';

export type FriendsParamList = { Friends: undefined };

export const friendsRoutes: RouteDefinitions<FriendsParamList> = {
  Friends: { component: FriendsScreen },
};
