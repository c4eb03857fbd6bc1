import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/overlays/ToastContext';
import { reportUnexpectedError } from '../../../crashReporting';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';

/** Warns an archer who leaves a live duel: by notification in the background, and otherwise in a toast. */
export function useAwayWarning(isLiveDuel: boolean): void {
  const { t } = useTranslation();
  const { appState, notifications } = usePlatform();
  const navigation = useAppNavigation();
  const showToast = useToast();

  useEffect(() => {
    if (!isLiveDuel) return;
    const message = t('matches.presence.returnWarning');
    const showNotification = () =>
      notifications
        .scheduleNotification({
          id: 'away',
          channel: 'matches',
          title: t('matches.presence.notificationTitle'),
          body: message,
        })
        .catch(reportUnexpectedError);
    const cancelNotification = () =>
      notifications.cancelNotifications('matches').catch(reportUnexpectedError);

    notifications.requestPermission().catch(reportUnexpectedError);
    const cleanUpFunctions = [
      appState.subscribe(({ isActive }) =>
        isActive ? cancelNotification() : showNotification(),
      ),
      navigation.addListener('beforeRemove', () => showToast({ message })),
      cancelNotification,
    ];
    return () => cleanUpFunctions.forEach(cleanUp => cleanUp());
  }, [isLiveDuel, appState, notifications, navigation, showToast, t]);
}
