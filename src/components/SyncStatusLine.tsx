import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../data/sync/useSyncStatus';
import { joinParts } from '../format/text';
import { useAppNavigation } from '../navigation/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export const SYNC_STATUS_ICONS = {
  saved: { icon: CloudCheck, color: 'mutedText' },
  saving: { icon: CloudUpload, color: 'mutedText' },
  downloading: { icon: CloudDownload, color: 'accent' },
  downloadPaused: { icon: CloudOff, color: 'warning' },
  waitingForConnection: { icon: CloudOff, color: 'warning' },
  retrying: { icon: CloudOff, color: 'warning' },
  repairing: { icon: CloudDownload, color: 'warning' },
  dataLoss: { icon: CloudAlert, color: 'error' },
  rejected: { icon: CloudAlert, color: 'error' },
} as const;

/** Says whether everything is saved to the account, and opens the details. */
export function SyncStatusLine() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, downloadedRoundCount } = useSyncStatus();
  const { icon, color } = SYNC_STATUS_ICONS[status];

  return (
    <Tappable style={styles.line} onPress={() => navigation.navigate('Sync')}>
      <Icon icon={icon} color={color} size={18} />
      <AppText variant="caption" color={color} style={styles.text}>
        {joinParts(
          t(`sync.statuses.${status}`),
          status === 'downloading' &&
            t('sync.downloadedCount', { count: downloadedRoundCount ?? 0 }),
        )}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
