import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FaceThumbnail } from '../../components/face/FaceThumbnail';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SyncStatusLine } from '../../components/SyncStatusLine';
import { useIsDownloading } from '../../data/sync/useIsDownloading';
import { AssignedDrills } from '../academy/assignments/AssignedDrills';
import { LiveBanner } from '../academy/live/LiveBanner';
import { StudentsCard } from '../academy/students/StudentsCard';
import { DashboardCard } from '../dashboard/DashboardCard';
import { DuelBanner } from '../matches/DuelBanner';
import { MatchCards } from '../matches/MatchCards';
import { StartRoundButtons } from '../rounds/StartRoundButtons';
import { TodaySessionCard } from '../training/TodaySessionCard';
import { HomeHeaderActions } from './HomeHeaderActions';
import { LatestRoundCard } from './LatestRoundCard';
import { OpenRoundCard } from './OpenRoundCard';
import { useHome } from './useHome';

export function HomeScreen() {
  const { t } = useTranslation();
  const isDownloading = useIsDownloading();
  const { profile, roundsQuery, openRounds, latestRound, openRound } =
    useHome();

  return (
    <Screen
      title={t('home.title')}
      headerActions={<HomeHeaderActions />}
      footer={<StartRoundButtons />}
    >
      <SyncStatusLine />
      <LiveBanner />
      <DuelBanner />
      <StudentsCard />
      <QueryContent query={roundsQuery}>
        {rounds => (
          <>
            {rounds.length === 0 && !isDownloading && (
              <EmptyState
                picture={
                  <FaceThumbnail scoringSystem="10_zone" diameter={132} />
                }
                title={t('home.empty.title', { name: profile.name })}
                message={t('home.empty.message')}
              />
            )}
            {openRounds.map(round => (
              <OpenRoundCard
                key={round.id}
                round={round}
                onContinue={() => openRound(round)}
              />
            ))}
            <TodaySessionCard />
            <AssignedDrills />
            {latestRound && (
              <LatestRoundCard
                round={latestRound}
                onPress={() => openRound(latestRound)}
              />
            )}
            {latestRound && <DashboardCard rounds={rounds} />}
            <MatchCards />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
