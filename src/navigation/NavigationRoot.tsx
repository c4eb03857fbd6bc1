import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import type { ComponentProps, PropsWithChildren } from 'react';
import { DialogProvider } from '../components/overlays/DialogProvider';
import { ToastRouteScope } from '../components/overlays/ToastProvider';
import { useTheme } from '../theme';
import { RouteStack } from './RouteStack';

/** A navigation tree with its own state. Sign-in, onboarding and the tabs each have one. */
export function NavigationRoot({
  routes,
  children,
}: PropsWithChildren<ComponentProps<typeof RouteStack>>) {
  const { name, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const navigationTheme = {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <DialogProvider>
        <RouteStack routes={routes} />
        {children}
      </DialogProvider>
      <ToastRouteScope navigation={navigationRef} />
    </NavigationContainer>
  );
}
