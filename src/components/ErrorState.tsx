import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../core/protocol/errors';
import { formatError } from '../format/text';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { UnavailableState } from './UnavailableState';

interface Props {
  error: unknown;
  onRetry(): unknown;
}

export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const errorCode = getErrorCode(error);
  if (errorCode === 'not_found') return <UnavailableState />;
  const isDisconnected = ['offline', 'server_unavailable'].includes(errorCode);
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
