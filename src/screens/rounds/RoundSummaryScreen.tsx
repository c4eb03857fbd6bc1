import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import {
  getExpectedArrowCount,
  getRoundCompletion,
} from '../../../core/scoring';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { RoundReport } from '../../components/scorecard/RoundReport';
import { Screen } from '../../components/Screen';
import { SyncStatusLine } from '../../components/SyncStatusLine';
import type { RoundWithEnds } from '../../data/rounds/roundQueries';
import { formatRoundTitle } from '../../format/rounds';
import { RoundLoader } from './RoundLoader';
import { useRoundSummary } from './useRoundSummary';

export function RoundSummaryScreen() {
  return <RoundLoader component={RoundSummary} />;
}

function RoundSummary({ round, ends }: RoundWithEnds) {
  const { t } = useTranslation();
  const { setupName, editArrows, openMenu, closeSummary } =
    useRoundSummary(round);
  const completion = getRoundCompletion(round);

  return (
    <Screen
      title={formatRoundTitle(round)}
      layout="fixed"
      headerActions={
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={openMenu}
        />
      }
      footer={
        <>
          <SyncStatusLine />
          <Button label={t('common.done')} onPress={closeSummary} />
        </>
      }
    >
      <RoundReport round={round} ends={ends} setupName={setupName}>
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
