import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { usePlatform } from '../../../platform/PlatformContext';

/** Read again on returning to the app, because the system's settings can change it. */
export function useAlarmPermission() {
  const { notifications, appState } = usePlatform();
  const { isActive } = useStore(appState);
  return useQuery({
    queryKey: ['alarmPermission'],
    queryFn: () => notifications.hasAlarmPermission(),
    enabled: isActive,
  });
}
