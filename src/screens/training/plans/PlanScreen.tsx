import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { MenuButton } from '../../../components/MenuButton';
import { Screen } from '../../../components/Screen';
import { StatsLine } from '../../../components/StatsLine';
import type { Schedule } from '../../../data/training/planQueries';
import { ReminderSetting } from '../reminders/ReminderSetting';
import { PlanCalendar } from './PlanCalendar';
import { formatDaysToEvent, formatLongDay } from './planText';
import { PlanUpdateNotice } from './PlanUpdateNotice';
import { PlanVolumeCard } from './PlanVolumeCard';
import { ScheduleLoader } from './ScheduleLoader';
import { SessionCard } from './SessionCard';
import { usePlan } from './usePlan';

export function PlanScreen() {
  const { t } = useTranslation();
  return (
    <ScheduleLoader title={t('training.plan.title')}>
      {schedule => <PlanOverview key={schedule.plan.id} schedule={schedule} />}
    </ScheduleLoader>
  );
}

function PlanOverview({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const { plan, sessions } = schedule;
  const {
    today,
    selectedDate,
    selectedSessions,
    selectDate,
    openWizard,
    openSession,
    openDeepDive,
    openMenu,
  } = usePlan(schedule);

  return (
    <Screen
      title={t('training.plan.title')}
      headerActions={<MenuButton onPress={openMenu} />}
      footer={
        plan.eventDate < today && (
          <Button label={t('training.plan.createNext')} onPress={openWizard} />
        )
      }
    >
      <PlanCalendar
        schedule={schedule}
        today={today}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
      />
      <StatsLine
        parts={[
          formatDaysToEvent(plan, today),
          t('training.plan.progress', {
            doneCount: sessions.filter(session => session.status === 'done')
              .length,
            sessionCount: sessions.length,
          }),
        ]}
      />
      {selectedSessions.map(session => (
        <SessionCard
          key={session.id}
          plan={plan}
          session={session}
          onPress={() => openSession(session.id)}
        />
      ))}
      {selectedSessions.length === 0 && (
        <ListRow
          title={t(
            selectedDate === plan.eventDate
              ? 'training.plan.markers.event'
              : 'training.plan.restDay',
          )}
          subtitle={formatLongDay(selectedDate)}
        />
      )}
      <PlanUpdateNotice schedule={schedule} />
      <ListRow
        icon={Sparkles}
        title={
          plan.priority
            ? t(`training.topics.${plan.priority}`)
            : t('training.plan.noPriority')
        }
        subtitle={t(
          plan.priority
            ? 'training.plan.priorityHint'
            : 'training.plan.noPriorityHint',
        )}
        onPress={openDeepDive}
      />
      <PlanVolumeCard schedule={schedule} today={today} />
      <ReminderSetting />
    </Screen>
  );
}
