import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** For a record that was deleted or whose access was revoked, where a retry cannot succeed. */
export function UnavailableState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={EyeOff}
      title={t('common.unavailable.title')}
      message={t('common.unavailable.message')}
    />
  );
}
