import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { DRILLS } from '../../../core/training';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { currentPlanQuery } from '../../data/training/planQueries';
import { useLocalQuery } from '../../data/useLocalQuery';
import { useAppNavigation } from '../../navigation/hooks';
import { useToday } from '../../platform/useToday';
import { PremiumLabel } from '../premium/PremiumLabel';
import { formatDaysToEvent } from './plans/planText';

export function TrainingSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: plan } = useLocalQuery(currentPlanQuery);
  return (
    <>
      <SectionHeader title={t('training.sectionTitle')} />
      <ListRow
        icon={CalendarDays}
        title={t('training.plan.title')}
        subtitle={
          plan ? formatDaysToEvent(plan, today) : t('training.plan.summary')
        }
        onPress={() => navigation.navigate('Plan')}
      >
        <PremiumLabel />
      </ListRow>
      <ListRow
        icon={Sparkles}
        title={t('training.coach.entryTitle')}
        subtitle={t('training.coach.summary')}
        onPress={() => navigation.navigate('DeepDive')}
      >
        <PremiumLabel />
      </ListRow>
      <ListRow
        icon={ListChecks}
        title={t('training.drills.title')}
        subtitle={t('training.drills.summary', { count: DRILLS.length })}
        onPress={() => navigation.navigate('Drills')}
      />
      <ListRow
        icon={Timer}
        title={t('training.timer.title')}
        subtitle={t('training.timer.summary')}
        onPress={() => navigation.navigate('ShotTimer')}
      />
    </>
  );
}
