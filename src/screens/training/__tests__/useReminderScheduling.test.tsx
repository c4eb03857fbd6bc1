import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { createPlanModel } from '../../../../core/training/__tests__/planFixtures';
import {
  AccountContext,
  DeviceContext,
  ProfileContext,
} from '../../../data/contexts';
import { ServerClock } from '../../../data/sync/serverClock';
import { PlatformContext } from '../../../platform/PlatformContext';
import { useReminderScheduling } from '../reminders/useReminderScheduling';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));

async function renderScheduling() {
  const reminders = [];
  const platform = {
    clock: { getNow: () => new Date(2027, 0, 4, 12) },
    appState: createStore(() => ({ isActive: true })),
    notifications: {
      scheduleNotification: async reminder => reminders.push(reminder),
      cancelNotifications: async () => reminders.splice(0),
    },
  };
  const authState = createStore(() => ({
    credentials: { accountId: 'archer' },
  }));
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const storage = { readValue: async () => ({ isEnabled: true, hour: 7 }) };
  const syncScheduler = { serverClock: new ServerClock(platform.clock) };
  const account = { accountId: 'archer', queryClient, storage, syncScheduler };
  const device = { authSession: { state: authState } };
  const TestProviders = ({ children }) => (
    <PlatformContext value={platform}>
      <DeviceContext value={device}>
        <AccountContext value={account}>
          <ProfileContext value={{ premiumUntil: '2028-01-01T00:00:00.000Z' }}>
            <QueryClientProvider client={queryClient}>
              {children}
            </QueryClientProvider>
          </ProfileContext>
        </AccountContext>
      </DeviceContext>
    </PlatformContext>
  );
  const model = createPlanModel();
  const hook = renderHook(useReminderScheduling, {
    wrapper: TestProviders,
    initialProps: { ...model },
  });
  await waitFor(() => expect(reminders).toHaveLength(20));
  return { ...hook, model, reminders, authState };
}

test('reminders follow the upcoming pending sessions, at the local hour', async () => {
  const { model, reminders, rerender } = await renderScheduling();
  expect(reminders[0]).toMatchObject({
    title: 'Today’s session: A solid anchor',
    date: new Date(2027, 0, 6, 7),
  });

  model.editSession(model.sessions[1], { status: 'skipped' });
  rerender({ ...model });
  await waitFor(() =>
    expect(reminders[0].date).toEqual(new Date(2027, 0, 8, 7)),
  );
});

test.each([
  ['signed out', null, 0],
  ['signed in', { accountId: 'archer' }, 20],
])('unmounting while %s', async (_name, credentials, expectedCount) => {
  const { reminders, authState, unmount } = await renderScheduling();
  authState.setState({ credentials });
  unmount();
  await new Promise(resolve => setTimeout(resolve));
  expect(reminders).toHaveLength(expectedCount);
});
