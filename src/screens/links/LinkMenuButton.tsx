import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useDialogs } from '../../components/overlays/DialogProvider';
import type { LinkProps } from './LinkLoader';
import { useLinkMenuItems } from './useLinkMenuItems';

export function LinkMenuButton({ link }: LinkProps) {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const { report, remove, block } = useLinkMenuItems(link);
  return (
    <IconButton
      icon={Ellipsis}
      label={t('common.moreActions')}
      onPress={() => showMenu(link.peer.name, [report, remove, block])}
    />
  );
}
