import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../navigation/hooks';

export function AcademySection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title={t('academy.sectionTitle')} />
      <ListRow
        icon={GraduationCap}
        title={t('academy.title')}
        subtitle={t('academy.summary')}
        onPress={() => navigation.navigate('Academy')}
      />
    </>
  );
}
