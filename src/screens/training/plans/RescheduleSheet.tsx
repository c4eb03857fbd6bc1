import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanSession } from '../../../../core/protocol/entities/training';
import { getLastSessionDate, isDisplaceable } from '../../../../core/training';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { StatsLine } from '../../../components/StatsLine';
import type { Schedule } from '../../../data/training/planQueries';
import { PlanCalendar } from './PlanCalendar';
import { formatLongDay } from './planText';

interface Props {
  schedule: Schedule;
  session: PlanSession;
  today: string;
  onConfirm(date: string): Promise<void>;
  onClose(): void;
}

export function RescheduleSheet({
  schedule,
  session,
  today,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(session.date);
  const findOtherSession = (date: string) =>
    schedule.sessions.find(
      other => other.date === date && other.id !== session.id,
    );
  const isUnchanged = selectedDate === session.date;

  function isDateDisabled(date: string): boolean {
    const otherSession = findOtherSession(date);
    if (otherSession && !isDisplaceable(otherSession)) return true;
    return date < today || date > getLastSessionDate(schedule.plan);
  }

  return (
    <Sheet title={t('training.session.reschedule')} onClose={onClose}>
      <PlanCalendar
        schedule={schedule}
        today={today}
        selectedDate={selectedDate}
        isDateDisabled={isDateDisabled}
        onSelectDate={setSelectedDate}
      />
      <StatsLine
        parts={[
          isUnchanged
            ? t('training.session.chooseDay')
            : formatLongDay(selectedDate),
          findOtherSession(selectedDate) &&
            t('training.session.replacesSession'),
        ]}
      />
      <Button
        label={t('training.session.move')}
        isDisabled={isUnchanged}
        onPress={() => onConfirm(selectedDate)}
      />
    </Sheet>
  );
}
