import { MenuButton } from '../../components/MenuButton';
import { useDialogs } from '../../components/overlays/DialogProvider';
import type { LinkProps } from './LinkLoader';
import { useLinkMenuItems } from './useLinkMenuItems';

export function LinkMenuButton({ link }: LinkProps) {
  const { showMenu } = useDialogs();
  const { report, remove, block } = useLinkMenuItems(link);
  return (
    <MenuButton
      onPress={() => showMenu(link.peer.name, [report, remove, block])}
    />
  );
}
