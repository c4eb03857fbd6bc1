import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../core/protocol/errors';
import { formatError } from '../format/text';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry(): unknown;
}

export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const isDisconnected = ['offline', 'server_unavailable'].includes(
    getErrorCode(error),
  );
  return (
    <EmptyState
      icon={isDisconnected ? WifiOff : CircleAlert}
      title={t(
        isDisconnected ? 'common.needsConnection' : 'common.somethingWentWrong',
      )}
      message={formatError(error)}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
