import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Screen } from '../../../components/Screen';
import { useAppNavigation } from '../../../navigation/hooks';
import { MatchList } from './MatchList';
import { useJoinForm } from './useJoinForm';

export function DuelScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useJoinForm();

  return (
    <Screen
      title={t('matches.titles.friend')}
      layout="fixed"
      footer={
        <Button
          label={t('matches.lobby.createRoom')}
          onPress={() =>
            navigation.navigate('MatchSetup', { opponentType: 'friend' })
          }
        />
      }
    >
      <MatchList opponentType="friend">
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
      </MatchList>
    </Screen>
  );
}
