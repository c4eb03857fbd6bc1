import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import type { PlanSession } from '../../../../core/protocol/entities/training';
import { calculateSessionWorkload } from '../../../../core/training';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { EqualColumns } from '../../../components/EqualColumns';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import type { Schedule } from '../../../data/training/planQueries';
import { joinParts } from '../../../format/text';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { DrillRow } from '../drills/DrillRow';
import { formatWorkload, getDrillText } from '../drills/drillText';
import { ShotTimerButton } from '../timer/ShotTimerButton';
import { formatSessionReason } from './planText';
import { PlanUpdateNotice } from './PlanUpdateNotice';
import { RescheduleSheet } from './RescheduleSheet';
import { ScheduleLoader } from './ScheduleLoader';
import { SessionCard } from './SessionCard';
import { useSession } from './useSession';

export function SessionScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sessionId } = useRouteParams<'PlanSession'>();
  const title = t('training.session.title');

  return (
    <ScheduleLoader title={title}>
      {schedule => {
        const session = schedule.sessions.find(({ id }) => id === sessionId);
        return session ? (
          <SessionDetails schedule={schedule} session={session} />
        ) : (
          <Screen
            title={title}
            footer={
              <Button
                label={t('training.plan.open')}
                onPress={() => navigation.popTo('Plan')}
              />
            }
          >
            <EmptyState
              icon={CalendarSync}
              title={t('training.session.removed')}
            />
          </Screen>
        );
      }}
    </ScheduleLoader>
  );
}

interface Props {
  schedule: Schedule;
  session: PlanSession;
}

function SessionDetails({ schedule, session }: Props) {
  const { t } = useTranslation();
  const {
    today,
    isEdited,
    isRescheduling,
    setIsRescheduling,
    confirmDone,
    markSkipped,
    moveToDate,
  } = useSession(session);
  const { blocks, freeShooting } = calculateSessionWorkload(session);
  const actions = (
    <>
      <EqualColumns>
        {session.status === 'skipped' ? (
          <Button
            variant="secondary"
            label={t('training.session.undoSkip')}
            onPress={() => moveToDate(session.date)}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('training.session.skip')}
            onPress={markSkipped}
          />
        )}
        <Button
          variant="secondary"
          label={t('training.session.reschedule')}
          onPress={() => setIsRescheduling(true)}
        />
      </EqualColumns>
      <Button label={t('training.session.markDone')} onPress={confirmDone} />
    </>
  );

  return (
    <Screen
      title={t('training.session.title')}
      headerActions={<ShotTimerButton />}
      footer={session.status !== 'done' && actions}
    >
      {isEdited && <PlanUpdateNotice schedule={schedule} />}
      <SessionCard plan={schedule.plan} session={session}>
        <AppText>{formatSessionReason(session)}</AppText>
      </SessionCard>
      {blocks.map(({ drill, ...workload }) => (
        <DrillRow
          key={drill.id}
          drill={drill}
          subtitle={joinParts(
            session.priority && drill.topics.includes(session.priority)
              ? t('training.session.priorityDrill')
              : t(`training.skills.${drill.skill}`),
            workload.arrowCount < drill.arrowCount
              ? t('training.session.shortened', {
                  arrowCount: workload.arrowCount,
                  fullArrowCount: drill.arrowCount,
                })
              : formatWorkload(workload),
          )}
        >
          <AppText variant="caption">{getDrillText(drill.id).purpose}</AppText>
        </DrillRow>
      ))}
      {freeShooting.arrowCount > 0 && (
        <ListRow
          icon={Repeat}
          title={t('training.session.freeShooting')}
          subtitle={formatWorkload(freeShooting)}
        />
      )}
      {isRescheduling && (
        <RescheduleSheet
          schedule={schedule}
          session={session}
          today={today}
          onConfirm={moveToDate}
          onClose={() => setIsRescheduling(false)}
        />
      )}
    </Screen>
  );
}
