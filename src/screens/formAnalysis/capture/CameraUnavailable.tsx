import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { CameraAccess } from './useCameraAccess';

export function CameraUnavailable({
  status,
  canOpenSettings,
  openSettings,
  requestAccess,
}: CameraAccess) {
  const { t } = useTranslation();
  const cause = status === 'denied' ? 'denied' : 'failed';
  const action = canOpenSettings
    ? { label: t('formAnalysis.capture.openSettings'), onPress: openSettings }
    : { label: t('common.retry'), onPress: requestAccess };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={CameraOff}
        title={t(`formAnalysis.capture.${cause}Title`)}
        message={t(`formAnalysis.capture.${cause}Message`)}
      >
        <Button variant="secondary" {...action} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
