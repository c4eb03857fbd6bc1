import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { scheduleQuery } from '../../data/training/planQueries';
import { useIsPremium } from '../../data/useIsPremium';
import { useLocalQuery } from '../../data/useLocalQuery';
import { useAppNavigation } from '../../navigation/hooks';
import { useToday } from '../../platform/useToday';
import { SessionCard } from './plans/SessionCard';

/** Today's session or, on a rest day, the next one. */
export function TodaySessionCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const isPremium = useIsPremium();
  const { data: schedule } = useLocalQuery(scheduleQuery);
  const session = schedule?.sessions.find(
    ({ date, status }) =>
      date === today || (date > today && status === 'pending'),
  );
  if (!isPremium || !schedule || !session) return null;

  return session.date === today && session.status === 'pending' ? (
    <SessionCard plan={schedule.plan} session={session}>
      <Button
        label={t('training.session.start')}
        onPress={() =>
          navigation.navigate('PlanSession', { sessionId: session.id })
        }
      />
    </SessionCard>
  ) : (
    <SessionCard
      plan={schedule.plan}
      session={session}
      onPress={() => navigation.navigate('Plan')}
    />
  );
}
