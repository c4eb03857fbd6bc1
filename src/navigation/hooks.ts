import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AppParamList } from './routes';

/** `replace` acts within one stack: a screen inside a tab cannot be replaced by a full-screen one. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<AppParamList>>();
}

export function useRouteParams<
  Name extends keyof AppParamList,
>(): AppParamList[Name] {
  return useRoute().params as AppParamList[Name];
}
