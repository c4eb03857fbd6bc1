import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../core/protocol/matches';
import { useToast } from '../../../components/overlays/ToastContext';
import { reportUnexpectedError } from '../../../crashReporting';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';

/** Warns an archer who leaves a live duel: by notification in the background, and otherwise in a toast. */
export function useAwayWarning(duelStatus: Match['status'] | null): void {
  const { t } = useTranslation();
  const { appState, notifications } = usePlatform();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isLiveDuel = duelStatus === 'live';
  const isOpenDuel = isLiveDuel || duelStatus === 'waiting';

  // A duel can start while its host shares the code in another app, where no prompt can open.
  useEffect(() => {
    if (isOpenDuel)
      notifications.requestPermission().catch(reportUnexpectedError);
  }, [isOpenDuel, notifications]);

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

    if (!appState.getState().isActive) showNotification();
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
