import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenLoader } from '../../../components/ScreenLoader';
import {
  scheduleQuery,
  type Schedule,
} from '../../../data/training/planQueries';
import { useAppNavigation } from '../../../navigation/hooks';

interface Props {
  title: string;
  children(schedule: Schedule): ReactNode;
}

/** Loads the plan with its sessions, and offers to build one if there is none. */
export function ScheduleLoader({ title, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenLoader title={title} query={scheduleQuery}>
      {schedule =>
        schedule ? (
          children(schedule)
        ) : (
          <Screen
            title={title}
            footer={
              <Button
                label={t('training.plan.create')}
                onPress={() => navigation.navigate('PlanWizard')}
              />
            }
          >
            <EmptyState
              icon={CalendarDays}
              title={t('training.plan.empty.title')}
              message={t('training.plan.empty.message')}
            />
          </Screen>
        )
      }
    </ScreenLoader>
  );
}
