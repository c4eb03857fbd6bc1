import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { parseCalendarDate, toCalendarDate } from '../../core/calendarDate';
import { usePlatform } from './PlatformContext';

/** The phone's calendar date. The caller renders again at midnight and on returning to the app. */
export function useToday(): string {
  const { clock, appState } = usePlatform();
  const { isActive } = useStore(appState);
  const [timeoutCount, countTimeout] = useReducer(
    (count: number) => count + 1,
    0,
  );
  const today = toCalendarDate(clock.getNow());

  useEffect(() => {
    // Where daylight saving time skips midnight, `today` starts at 01:00.
    const midnight = startOfDay(addDays(parseCalendarDate(today), 1));
    const timeout = setTimeout(
      countTimeout,
      midnight.getTime() - clock.getNow().getTime(),
    );
    return () => clearTimeout(timeout);
  }, [clock, today, isActive, timeoutCount]);

  return today;
}
