import { useStoredSettings } from '../../../data/useStoredSettings';

export function useReminderSettings() {
  const { query, saveSettings } = useStoredSettings('reminders');
  return { settings: query.data, saveSettings };
}
