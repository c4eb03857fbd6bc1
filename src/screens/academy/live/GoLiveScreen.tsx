import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { inviteLiveEvent } from '../../../../core/protocol/academy';
import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { useLinks } from '../../../data/links/linkQueries';
import { useAppNavigation } from '../../../navigation/hooks';
import { formatPeerCategory } from '../../links/linkText';
import { PeerList } from '../../links/PeerList';
import { PeerRow } from '../../links/PeerRow';
import { useLiveEvent } from './useLiveEvent';

export function GoLiveScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sendLiveEvent = useLiveEvent();
  const links = sortBy(useLinks('student'), [link => link.liveStatus === null]);

  async function inviteStudent(linkId: string) {
    await sendLiveEvent(inviteLiveEvent, linkId);
    // Replaces this screen if no live view is open below it.
    navigation.popTo('Live', { linkId });
  }

  return (
    <Screen title={t('academy.live.start')} layout="fixed">
      <PeerList
        links={links}
        renderLink={link => (
          <PeerRow
            name={link.peer.name}
            subtitle={
              link.liveStatus
                ? t(`academy.live.statuses.${link.liveStatus}`)
                : formatPeerCategory(link)
            }
            onPress={() => inviteStudent(link.id)}
          />
        )}
      >
        <AppText color="mutedText">{t('academy.live.pickerHint')}</AppText>
      </PeerList>
    </Screen>
  );
}
