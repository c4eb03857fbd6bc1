import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { DRILLS } from '../../../core/training';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../navigation/hooks';

export function TrainingSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title={t('training.sectionTitle')} />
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
