import { setHours } from 'date-fns/setHours';
import { parseCalendarDate } from '../../../../core/calendarDate';
import type { Session } from '../../../../core/training';
import { i18n } from '../../../i18n';
import type { ChannelNotification } from '../../../platform/replaceNotifications';
import { formatSessionSummary, formatSessionTitle } from '../plans/planText';

/** iOS keeps 64 scheduled notifications per app. The list is scheduled again whenever the app opens. */
const MAX_REMINDER_COUNT = 20;

/** One reminder at `hour`, local time, for each of the next pending `sessions`. */
export function listReminders(
  sessions: readonly Session[],
  hour: number,
  now: Date,
): ChannelNotification[] {
  const getReminderDate = (session: Session) =>
    setHours(parseCalendarDate(session.date), hour);
  return sessions
    .filter(
      session => session.status === 'pending' && getReminderDate(session) > now,
    )
    .slice(0, MAX_REMINDER_COUNT)
    .map(session => ({
      id: session.id,
      title: i18n.t('training.reminders.title', {
        title: formatSessionTitle(session),
      }),
      body: formatSessionSummary(session),
      date: getReminderDate(session),
    }));
}
