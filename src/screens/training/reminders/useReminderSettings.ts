import { useStoredSettings } from '../../../data/useStoredSettings';

const DEFAULT_REMINDER_SETTINGS = { isEnabled: false, hour: 8 };

export function useReminderSettings() {
  const { query, saveSettings } = useStoredSettings(
    'reminders',
    DEFAULT_REMINDER_SETTINGS,
  );
  return { settings: query.data, saveSettings };
}
