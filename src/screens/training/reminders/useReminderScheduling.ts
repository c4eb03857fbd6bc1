import { useEffect } from 'react';
import { reportUnexpectedError } from '../../../crashReporting';
import { useAccount, useDevice } from '../../../data/contexts';
import type { Schedule } from '../../../data/training/planQueries';
import { useIsPremium } from '../../../data/useIsPremium';
import { usePlatform } from '../../../platform/PlatformContext';
import { replaceNotifications } from '../../../platform/replaceNotifications';
import { useToday } from '../../../platform/useToday';
import { listReminders } from './reminders';
import { useReminderSettings } from './useReminderSettings';

/** `schedule` is undefined while it loads. Signing out cancels every reminder. */
export function useReminderScheduling(
  schedule: Schedule | null | undefined,
): void {
  const { notifications, clock } = usePlatform();
  const { authSession } = useDevice();
  const { accountId } = useAccount();
  const { settings } = useReminderSettings();
  const isPremium = useIsPremium();
  const today = useToday();

  useEffect(() => {
    if (schedule === undefined || !settings) return;
    const sessions =
      schedule && settings.isEnabled && isPremium ? schedule.sessions : [];
    const reminders = listReminders(sessions, settings.hour, clock.getNow());
    replaceNotifications(notifications, 'reminders', reminders).catch(
      reportUnexpectedError,
    );
  }, [schedule, settings, isPremium, today, clock, notifications]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it destroys the activity; reminders must outlive that.
      if (authSession.state.getState().credentials?.accountId === accountId)
        return;
      replaceNotifications(notifications, 'reminders', []).catch(
        reportUnexpectedError,
      );
    },
    [authSession, accountId, notifications],
  );
}
