import Film from 'lucide-react-native/icons/film';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useProfile } from '../../data/contexts';
import { useLocalUploads } from '../../data/formAnalysis/useLocalUploads';
import { useAppNavigation } from '../../navigation/hooks';
import { PremiumLabel } from '../premium/PremiumLabel';
import { getGuidePose } from './pose/guidePoses';
import { PoseThumbnail } from './pose/PoseThumbnail';

export function FormAnalysisSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { handedness } = useProfile();
  const uploadCount = useLocalUploads().sessions.length;

  return (
    <>
      <SectionHeader title={t('formAnalysis.section.title')} />
      <Card
        title={t('formAnalysis.capture.title')}
        leading={
          <PoseThumbnail pose={getGuidePose('side', handedness)} size={80} />
        }
        onPress={() => navigation.navigate('FormCapture')}
      >
        <AppText variant="caption" color="mutedText">
          {t('formAnalysis.section.captureMessage')}
        </AppText>
        <PremiumLabel />
      </Card>
      <ListRow
        icon={Film}
        title={t('formAnalysis.reports.title')}
        subtitle={
          uploadCount > 0
            ? t('formAnalysis.section.pendingUploads', { count: uploadCount })
            : t('formAnalysis.section.reportsMessage')
        }
        onPress={() => navigation.navigate('FormReports')}
      />
    </>
  );
}
