import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useFirstSync } from './useFirstSync';

/** Shown after sign-in, until the first sync page determines whether the account has a profile. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const { error, retrySync, signOut } = useFirstSync();

  return (
    <Screen
      title={t('auth.loadingAccount')}
      footer={
        error && (
          <Button
            variant="text"
            label={t('profile.signOut.action')}
            onPress={signOut}
          />
        )
      }
    >
      {error ? (
        <ErrorState error={error} onRetry={retrySync} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
