import { addMonths } from 'date-fns/addMonths';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { chunk, range } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  listDatesBetween,
  parseCalendarDate,
  toCalendarDate,
} from '../../../../core/calendarDate';
import { DAYS_PER_WEEK } from '../../../../core/durations';
import { getSessionState } from '../../../../core/training';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import type { Schedule } from '../../../data/training/planQueries';
import { formatMonth } from '../../../format/dates';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { CalendarDay } from './CalendarDay';
import type { DayMarker } from './dayMarkers';
import { formatWeekday } from './planText';

interface Props {
  schedule: Schedule;
  today: string;
  /** Its month is shown first. */
  selectedDate: string;
  isDateDisabled?(date: string): boolean;
  onSelectDate(date: string): void;
}

export function PlanCalendar({
  schedule: { plan, sessions },
  today,
  selectedDate,
  isDateDisabled,
  onSelectDate,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(() =>
    startOfMonth(parseCalendarDate(selectedDate)),
  );
  const firstDate = toCalendarDate(month);
  const lastDate = toCalendarDate(endOfMonth(month));
  const gridDates = listDatesBetween(
    toCalendarDate(startOfISOWeek(month)),
    toCalendarDate(endOfISOWeek(endOfMonth(month))),
  );
  const markersByDate = new Map<string, DayMarker>([
    [plan.eventDate, 'event'],
    ...sessions.map(
      session => [session.date, getSessionState(session, today)] as const,
    ),
  ]);

  return (
    <View style={styles.calendar}>
      <View style={[styles.row, styles.header]}>
        <IconButton
          icon={ChevronLeft}
          label={t('training.plan.previousMonth')}
          isDisabled={firstDate <= plan.startDate}
          isRepeatable
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText
          role="heading"
          variant="heading"
          isCentered
          style={styles.cell}
        >
          {formatMonth(firstDate)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('training.plan.nextMonth')}
          isDisabled={lastDate >= plan.eventDate}
          isRepeatable
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {range(1, DAYS_PER_WEEK + 1).map(weekday => (
          <AppText
            key={weekday}
            variant="caption"
            color="mutedText"
            isCentered
            style={styles.cell}
          >
            {formatWeekday(weekday, 'EEEEEE')}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatMonth(firstDate)}>
        {chunk(gridDates, DAYS_PER_WEEK).map(week => (
          <View key={week[0]} style={styles.row}>
            {week.map(date => (
              <View key={date} style={styles.cell}>
                {date >= firstDate && date <= lastDate && (
                  <CalendarDay
                    date={date}
                    marker={markersByDate.get(date)}
                    isToday={date === today}
                    isSelected={date === selectedDate}
                    isDisabled={
                      date < plan.startDate ||
                      date > plan.eventDate ||
                      isDateDisabled?.(date)
                    }
                    onPress={() => onSelectDate(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  calendar: {
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.default,
    backgroundColor: colors.surface,
  },
  header: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
}));
