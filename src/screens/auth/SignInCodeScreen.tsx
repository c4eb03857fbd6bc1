import { useTranslation } from 'react-i18next';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../core/protocol/auth';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { useSignInCode } from './useSignInCode';

export function SignInCodeScreen() {
  const { t } = useTranslation();
  const { email, form, resendCode } = useSignInCode();

  return (
    <Screen
      title={t('auth.code.title')}
      footer={
        <Button label={t('auth.code.submit')} onPress={form.submitForm} />
      }
    >
      <AppText color="mutedText">
        {t('auth.code.instructions', {
          email,
          length: SIGN_IN_CODE_LENGTH,
          minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
        })}
      </AppText>
      <TextField
        {...form.bindField('code')}
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmit={form.submitForm}
      />
      <Button
        variant="text"
        label={t('auth.code.resend')}
        onPress={resendCode}
      />
    </Screen>
  );
}
