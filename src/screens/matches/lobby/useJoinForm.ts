import { Keyboard } from 'react-native';
import { joinDuelEvent } from '../../../../core/protocol/duels';
import { useForm } from '../../../components/form/useForm';
import { useAccount } from '../../../data/contexts';
import { useAppNavigation } from '../../../navigation/hooks';
import { useMatchCache } from '../useMatchCache';

export function useJoinForm() {
  const { socket } = useAccount();
  const navigation = useAppNavigation();
  const cacheMatch = useMatchCache();

  const form = useForm({
    schema: joinDuelEvent.payload,
    initialValues: { roomCode: '' },
    submitErrorField: 'roomCode',
    async onSubmit(payload) {
      const match = await socket.sendEvent(joinDuelEvent, payload);
      cacheMatch(match);
      Keyboard.dismiss();
      form.resetForm();
      navigation.navigate('Match', { matchId: match.id });
    },
  });
  return form;
}
