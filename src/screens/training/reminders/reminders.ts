import { setHours } from 'date-fns/setHours';
import { Mutex } from 'es-toolkit';
import { parseCalendarDate } from '../../../../core/calendarDate';
import type { Session } from '../../../../core/training';
import { i18n } from '../../../i18n';
import type {
  LocalNotification,
  Notifications,
} from '../../../platform/notifications';
import { formatSessionSummary, formatSessionTitle } from '../plans/planText';

/** Phones limit an app's scheduled notifications. The list is refilled whenever the app opens. */
const MAX_REMINDER_COUNT = 20;

const schedulingMutex = new Mutex();

/** One reminder at `hour`, local time, for each of the next pending `sessions`. */
export function listReminders(
  sessions: readonly Session[],
  hour: number,
  now: Date,
): LocalNotification[] {
  const getReminderDate = (session: Session) =>
    setHours(parseCalendarDate(session.date), hour);
  return sessions
    .filter(
      session => session.status === 'pending' && getReminderDate(session) > now,
    )
    .slice(0, MAX_REMINDER_COUNT)
    .map(session => ({
      id: session.id,
      channel: 'reminders',
      title: i18n.t('training.reminders.title', {
        title: formatSessionTitle(session),
      }),
      body: formatSessionSummary(session),
      date: getReminderDate(session),
    }));
}

/** Calls run in order, so that an earlier one cannot schedule after a later one has cancelled. */
export async function replaceReminders(
  notifications: Notifications,
  reminders: readonly LocalNotification[],
): Promise<void> {
  await schedulingMutex.acquire();
  try {
    await notifications.cancelNotifications('reminders');
    for (const reminder of reminders)
      await notifications.scheduleNotification(reminder);
  } finally {
    schedulingMutex.release();
  }
}
