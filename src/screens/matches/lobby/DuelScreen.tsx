import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { DuelIntro } from './DuelIntro';
import { LobbyScreen } from './LobbyScreen';
import { useJoinForm } from './useJoinForm';

export function DuelScreen() {
  const { t } = useTranslation();
  const form = useJoinForm();

  return (
    <LobbyScreen opponentType="friend">
      <DuelIntro />
      <TextField
        {...form.bindField('roomCode')}
        label={t('matches.lobby.code')}
        placeholder={t('matches.lobby.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmit={form.submitForm}
      />
      <Button
        variant="secondary"
        label={t('matches.lobby.join')}
        onPress={form.submitForm}
      />
    </LobbyScreen>
  );
}
