import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { latestRoundsQuery } from '../../data/rounds/roundQueries';
import { useIsDownloading } from '../../data/sync/useIsDownloading';
import { useLocalQuery } from '../../data/useLocalQuery';
import { useAppNavigation } from '../../navigation/hooks';
import { useRepeatRound } from './useRepeatRound';

export function StartRoundButtons() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const repeatRound = useRepeatRound();
  const isDownloading = useIsDownloading();
  const { data: rounds = [], isPending } = useLocalQuery(latestRoundsQuery);
  if (isPending) return null;
  const [lastRound] = rounds;

  return (
    <EqualColumns>
      {lastRound && (
        <Button
          variant="secondary"
          label={t('rounds.repeatLastRound')}
          onPress={() => repeatRound(lastRound)}
        />
      )}
      <Button
        label={t(
          lastRound || isDownloading ? 'rounds.newRound' : 'rounds.firstRound',
        )}
        onPress={() => navigation.navigate('RoundSetup')}
      />
    </EqualColumns>
  );
}
