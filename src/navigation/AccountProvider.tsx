import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, type PropsWithChildren } from 'react';
import { QueryContent } from '../components/QueryContent';
import { reportUnexpectedError as reportError } from '../crashReporting';
import { openAccount } from '../data/account';
import { AccountContext, useDevice } from '../data/contexts';
import { useAsyncValue } from '../data/useAsyncValue';
import { usePlatform } from '../platform/PlatformContext';

interface Props extends PropsWithChildren {
  accountId: string;
}

/** Opens the account's storage and runs its sync and socket while it is mounted. */
export function AccountProvider({ accountId, children }: Props) {
  const platform = usePlatform();
  const { authSession } = useDevice();
  const query = useAsyncValue(
    useCallback(
      () => openAccount({ accountId, platform, authSession, reportError }),
      [accountId, platform, authSession],
    ),
  );
  useEffect(() => query.data?.startServices(), [query.data]);

  return (
    <QueryContent query={query}>
      {account => (
        <AccountContext value={account}>
          <QueryClientProvider client={account.queryClient}>
            {children}
          </QueryClientProvider>
        </AccountContext>
      )}
    </QueryContent>
  );
}
