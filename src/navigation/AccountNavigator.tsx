import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { QueryContent } from '../components/QueryContent';
import { ProfileContext, useAccount } from '../data/contexts';
import { getLocalQueryOptions } from '../data/useLocalQuery';
import { LinkEffects } from '../screens/academy/LinkEffects';
import { FirstSyncScreen } from '../screens/auth/FirstSyncScreen';
import { OnboardingScreen } from '../screens/profile/OnboardingScreen';
import { PlanEffects } from '../screens/training/plans/PlanEffects';
import { NavigationRoot } from './NavigationRoot';
import { ROUTES } from './routes';
import { Tabs } from './Tabs';

// The root stack holds every route, so that a full-screen route can open any other.
const MAIN_ROUTES = { Tabs: { component: Tabs }, ...ROUTES };
const FIRST_SYNC_ROUTES = { FirstSync: { component: FirstSyncScreen } };
const ONBOARDING_ROUTES = { Onboarding: { component: OnboardingScreen } };

export function AccountNavigator() {
  const { accountId, store } = useAccount();
  // Before the first pull and during a repair, a missing profile may exist on the server.
  const hasPulled = useStore(store.state, state => state.cursor !== null);
  const query = useQuery({
    ...getLocalQueryOptions(store, {
      key: ['profile', hasPulled],
      entities: ['profile'],
      readData: async records => ({
        profile: await records.getRecord('profile', accountId),
        isConclusive: hasPulled && !store.state.getState().isRepairing,
      }),
    }),
    placeholderData: keepPreviousData,
  });

  return (
    <QueryContent query={query}>
      {({ profile, isConclusive }) =>
        profile ? (
          <ProfileContext value={profile}>
            <PlanEffects />
            <NavigationRoot routes={MAIN_ROUTES}>
              <LinkEffects />
            </NavigationRoot>
          </ProfileContext>
        ) : (
          <NavigationRoot
            routes={isConclusive ? ONBOARDING_ROUTES : FIRST_SYNC_ROUTES}
          />
        )
      }
    </QueryContent>
  );
}
