import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../../../components/overlays/Sheet';
import { useLinks } from '../../../data/links/linkQueries';
import { formatPeerCategory } from '../../links/linkText';
import { PeerRow } from '../../links/PeerRow';
import { useGoLive } from './useGoLive';

export function GoLiveSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const openLiveView = useGoLive();
  const links = sortBy(useLinks('student'), [link => link.liveStatus === null]);

  return (
    <Sheet title={t('academy.live.start')} onClose={onClose}>
      <View>
        {links.map(link => (
          <PeerRow
            key={link.id}
            name={link.peer.name}
            subtitle={
              link.liveStatus
                ? t(`academy.live.statuses.${link.liveStatus}`)
                : formatPeerCategory(link)
            }
            onPress={() => {
              onClose();
              return openLiveView(link.id);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
