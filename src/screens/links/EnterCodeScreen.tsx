import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { LinkConsent } from './LinkConsent';
import { useEnterCode } from './useEnterCode';

/** Takes a coach's or a friend's code: the code says which it is. */
export function EnterCodeScreen() {
  const { t } = useTranslation();
  const { form, preview, acceptLink, declineLink } = useEnterCode();

  if (preview) {
    return (
      <Screen
        title={t(`links.enter.${preview.kind}.title`)}
        footer={
          <EqualColumns>
            <Button
              variant="secondary"
              label={t('links.enter.decline')}
              onPress={declineLink}
            />
            <Button
              label={t(`links.enter.${preview.kind}.confirm`)}
              onPress={() => acceptLink(preview)}
            />
          </EqualColumns>
        }
      >
        <LinkConsent {...preview} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('links.enter.title')}
      footer={
        <Button label={t('links.enter.submit')} onPress={form.submitForm} />
      }
    >
      <TextField
        {...form.bindField('code')}
        label={t('links.enter.label')}
        hint={t('links.enter.hint')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmit={form.submitForm}
      />
    </Screen>
  );
}
