import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../theme';
import { useSignIn } from './useSignIn';

export function SignInScreen() {
  const { t } = useTranslation();
  const { form, terminationCode } = useSignIn();

  return (
    <Screen
      title={t('auth.signIn.title')}
      footer={
        <>
          <TextField
            {...form.bindField('email')}
            label={t('auth.signIn.email')}
            hint={t('auth.signIn.emailHint')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmit={form.submitForm}
          />
          <Button label={t('auth.signIn.sendCode')} onPress={form.submitForm} />
        </>
      }
    >
      {terminationCode && (
        <Notice tone="warning" message={t(`errors.${terminationCode}`)} />
      )}
      <View style={styles.brand}>
        <Logo size={160} />
        <AppText variant="total">{t('common.appName')}</AppText>
        <AppText color="mutedText" isCentered>
          {t('auth.signIn.tagline')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
