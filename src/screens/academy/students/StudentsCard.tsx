import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useProfile } from '../../../data/contexts';
import { useLinks } from '../../../data/links/linkQueries';
import { joinParts } from '../../../format/text';
import { useAppNavigation } from '../../../navigation/hooks';
import { needsAttention, useStudents } from './useStudents';

/** Leads to the student list. Renders nothing for an archer who does not coach. */
export function StudentsCard() {
  const { role } = useProfile();
  const hasStudents = useLinks('student').length > 0;
  return (role === 'coach' || hasStudents) && <StudentCounts />;
}

function StudentCounts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, students } = useStudents();
  const flaggedCount = students.filter(needsAttention).length;
  const liveCount = useLinks('student').filter(
    link => link.liveStatus === 'live',
  ).length;

  return (
    <Card
      title={t('academy.students.title')}
      leading={<Icon icon={GraduationCap} color="accent" size={28} />}
      onPress={() => navigation.navigate('Students')}
    >
      <AppText
        variant="stats"
        color={flaggedCount > 0 ? 'warning' : 'mutedText'}
      >
        {query.data
          ? joinParts(
              t('academy.students.count', { count: students.length }),
              flaggedCount > 0 &&
                t('academy.students.attentionCount', { count: flaggedCount }),
              liveCount > 0 &&
                t('academy.students.liveCount', { count: liveCount }),
            )
          : t(query.error ? 'common.needsConnection' : 'common.loading')}
      </AppText>
    </Card>
  );
}
