import { inviteLiveEvent } from '../../../../core/protocol/academy';
import { useAppNavigation } from '../../../navigation/hooks';
import { useLiveEvent } from './useLiveEvent';

/** Returns the function that opens a student's live view, inviting them if they are not live. */
export function useGoLive() {
  const navigation = useAppNavigation();
  const sendLiveEvent = useLiveEvent();
  return async (linkId: string) => {
    await sendLiveEvent(inviteLiveEvent, linkId);
    navigation.navigate('Live', { linkId });
  };
}
