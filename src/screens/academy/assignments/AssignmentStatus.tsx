import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../../../core/protocol/academy';
import { AppText } from '../../../components/AppText';
import { formatRelativeDay } from '../../../format/dates';
import { usePlatform } from '../../../platform/PlatformContext';
import { useToday } from '../../../platform/useToday';

const STATUS_COLORS = {
  due: 'accent',
  overdue: 'warning',
  done: 'success',
} as const;

export function AssignmentStatus({ dueDate, doneAt }: Assignment) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const openStatus = dueDate < useToday() ? 'overdue' : 'due';
  const status = doneAt ? 'done' : openStatus;
  const day = formatRelativeDay(doneAt ?? dueDate, clock.getNow());
  return (
    <AppText variant="chip" color={STATUS_COLORS[status]}>
      {t(`academy.assignments.${status}`, { day })}
    </AppText>
  );
}
