import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  SIGN_IN_CODE_LENGTH,
  signInCodeSchema,
} from '../../../core/protocol/auth';
import { useForm } from '../../components/form/useForm';
import { useToast } from '../../components/overlays/ToastContext';
import { useDevice } from '../../data/contexts';
import { useRouteParams } from '../../navigation/hooks';

export function useSignInCode() {
  const { t } = useTranslation();
  const { email } = useRouteParams<'SignInCode'>();
  const { authSession } = useDevice();
  const showToast = useToast();
  const form = useForm({
    schema: z.object({
      code: z
        .string()
        .refine(
          code => signInCodeSchema.safeParse(code).success,
          t('auth.code.invalid', { length: SIGN_IN_CODE_LENGTH }),
        ),
    }),
    initialValues: { code: '' },
    submitErrorField: 'code',
    onSubmit: ({ code }) => authSession.signIn(email, code),
  });

  async function resendCode() {
    await authSession.requestCode(email);
    form.resetForm();
    showToast({ message: t('auth.code.resent') });
  }

  return { email, form, resendCode };
}
