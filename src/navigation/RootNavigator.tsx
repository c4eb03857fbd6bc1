import { useStore } from 'zustand';
import { useDevice } from '../data/contexts';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AccountNavigator } from './AccountNavigator';
import { AccountProvider } from './AccountProvider';
import { NavigationRoot } from './NavigationRoot';

const SIGN_IN_ROUTES = {
  SignIn: { component: SignInScreen },
  SignInCode: { component: SignInCodeScreen },
};

export function RootNavigator() {
  const { authSession } = useDevice();
  const accountId = useStore(
    authSession.state,
    state => state.credentials?.accountId,
  );

  return accountId ? (
    <AccountProvider key={accountId} accountId={accountId}>
      <AccountNavigator />
    </AccountProvider>
  ) : (
    <NavigationRoot routes={SIGN_IN_ROUTES} />
  );
}
