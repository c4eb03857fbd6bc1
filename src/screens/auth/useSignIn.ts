import { z } from 'zod';
import { useStore } from 'zustand';
import { emailSchema } from '../../../core/protocol/auth';
import { useForm } from '../../components/form/useForm';
import { useDevice } from '../../data/contexts';
import { useAppNavigation } from '../../navigation/hooks';

const schema = z.object({ email: emailSchema });

export function useSignIn() {
  const { authSession } = useDevice();
  const navigation = useAppNavigation();
  const termination = useStore(authSession.state, state => state.termination);
  const form = useForm({
    schema,
    initialValues: { email: termination?.email ?? '' },
    submitErrorField: 'email',
    async onSubmit({ email }) {
      await authSession.requestCode(email);
      navigation.navigate('SignInCode', { email });
    },
  });
  return { form, terminationCode: termination?.code };
}
