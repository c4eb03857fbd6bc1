import Share from 'lucide-react-native/icons/share';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import {
  getExpectedArrowCount,
  getRoundCompletion,
} from '../../../core/scoring';
import { calculateFatigue } from '../../../core/statistics';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { IconButton } from '../../components/IconButton';
import { MenuButton } from '../../components/MenuButton';
import { Notice } from '../../components/Notice';
import { RoundReport } from '../../components/scorecard/RoundReport';
import { Screen } from '../../components/Screen';
import { SyncStatusLine } from '../../components/SyncStatusLine';
import type { RoundWithEnds } from '../../data/rounds/roundQueries';
import { formatRoundTitle } from '../../format/rounds';
import { SendButton } from '../chat/SendButton';
import { FindingCard } from '../dashboard/FindingCard';
import { FatigueCard } from '../dashboard/sections/FatigueCard';
import { RoundLoader } from './RoundLoader';
import { useRoundSummary } from './useRoundSummary';

export function RoundSummaryScreen() {
  return <RoundLoader component={RoundSummary} />;
}

function RoundSummary({ round, ends }: RoundWithEnds) {
  const { t } = useTranslation();
  const {
    setupName,
    bestMargin,
    editArrows,
    openMenu,
    openScorecard,
    closeSummary,
  } = useRoundSummary(round);
  const completion = getRoundCompletion(round);
  const fatigue = completion === 'complete' ? calculateFatigue([round]) : null;

  return (
    <Screen
      title={formatRoundTitle(round)}
      layout="fixed"
      headerActions={
        <>
          <IconButton
            icon={Share}
            label={t('importExport.scorecard.open')}
            onPress={openScorecard}
          />
          <MenuButton onPress={openMenu} />
        </>
      }
      footer={
        <>
          <SyncStatusLine />
          <EqualColumns>
            <SendButton attachment={{ type: 'round', id: round.id }} />
            <Button label={t('common.done')} onPress={closeSummary} />
          </EqualColumns>
        </>
      }
    >
      <RoundReport round={round} ends={ends} setupName={setupName}>
        {bestMargin !== null && (
          <FindingCard
            icon={Trophy}
            color="warning"
            title={t('dashboard.personalBests.label')}
            message={t('dashboard.personalBests.margin', { count: bestMargin })}
          />
        )}
        {fatigue?.isFlagged && <FatigueCard fatigue={fatigue} />}
        {completion === 'incomplete' && (
          <Notice
            tone="warning"
            message={t('rounds.summary.incomplete', {
              shot: round.arrowCount,
              expected: getExpectedArrowCount(round.stages),
            })}
          />
        )}
        {completion === 'overfull' && (
          <Notice tone="warning" message={t('rounds.summary.overfull')}>
            <Button
              label={t('rounds.summary.fixArrows')}
              onPress={editArrows}
            />
          </Notice>
        )}
      </RoundReport>
    </Screen>
  );
}
