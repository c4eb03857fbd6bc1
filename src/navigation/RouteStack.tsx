import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RouteDefinition } from './routeDefinition';

const Stack = createNativeStackNavigator();

interface Props {
  /** The first route is the initial one. */
  routes: Record<string, RouteDefinition>;
}

export function RouteStack({ routes }: Props) {
  return (
    <Stack.Navigator
      // A full-width back swipe would compete with dragging on a face or a scrubber.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    >
      {Object.entries(routes).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
