import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/overlays/ToastContext';
import { usePlatform } from '../../../platform/PlatformContext';
import { useAlarmPermission } from './useAlarmPermission';

/** Renders nothing once the permission is granted. */
export function AlarmPermissionRow() {
  const { t } = useTranslation();
  const { notifications } = usePlatform();
  const showToast = useToast();
  const { data: hasPermission, refetch } = useAlarmPermission();
  if (hasPermission !== false) return null;

  async function requestPermissions() {
    if (!(await notifications.requestPermission()))
      showToast({ message: t('training.notificationsDenied'), isError: true });
    else if (!(await refetch()).data) await notifications.openAlarmSettings();
  }

  return (
    <ListRow
      icon={BellOff}
      title={t('training.timer.alarmPermission.title')}
      subtitle={t('training.timer.alarmPermission.message')}
      onPress={requestPermissions}
    />
  );
}
