import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  LOSS_CAUSES,
  MIN_LOSS_ARROW_COUNT,
  type PlotAnalysis,
  type PointLosses,
} from '../../../../core/statistics';
import { Button } from '../../../components/Button';
import { BarList, type Bar } from '../../../components/charts/BarList';
import { Glossary } from '../../../components/glossary/Glossary';
import { GROUP_TERMS } from '../../../components/glossary/glossaryTerms';
import { InfoButton } from '../../../components/InfoButton';
import { GroupingChart } from '../../../components/scorecard/GroupingChart';
import { joinParts } from '../../../format/text';
import { i18n } from '../../../i18n';
import { SectionCard } from './SectionCard';

/** The number of latest rounds whose arrows are read: on opening, and on request. */
export const PLOTTED_ROUND_LIMITS = { initial: 20, max: 500 };

function listLossBars(losses: PointLosses): Bar[] {
  const maxLoss = Math.max(...Object.values(losses));
  return [...LOSS_CAUSES]
    .sort((a, b) => losses[b] - losses[a])
    .map(cause => ({
      label: i18n.t(`dashboard.losses.causes.${cause}`),
      fraction: maxLoss === 0 ? 0 : losses[cause] / maxLoss,
      valueText: losses[cause].toFixed(1),
    }));
}

interface Props {
  plots: PlotAnalysis;
  /** The number of selected rounds that have plotted arrows. */
  availableRoundCount: number;
  onChangeLimit?(roundCount: number): void;
}

/** Where the points go, and the arrows behind that on one face. */
export function PlotSections({
  plots,
  availableRoundCount,
  onChangeLimit,
}: Props) {
  const { t } = useTranslation();
  const { roundCount, groups, lossesPerRound } = plots;
  const maxRoundCount = Math.min(availableRoundCount, PLOTTED_ROUND_LIMITS.max);
  const scope = t(
    roundCount < availableRoundCount
      ? 'dashboard.plots.latestRounds'
      : 'dashboard.roundCount',
    { count: roundCount },
  );

  return (
    <>
      <SectionCard
        title={t('dashboard.losses.title')}
        subtitle={
          lossesPerRound
            ? joinParts(t('dashboard.losses.subtitle'), scope)
            : t('dashboard.losses.needsPlots', { count: MIN_LOSS_ARROW_COUNT })
        }
      >
        {lossesPerRound && <BarList bars={listLossBars(lossesPerRound)} />}
      </SectionCard>
      {groups.length > 0 && (
        <View>
          <GroupingChart groups={groups} isInitiallyZoomed />
          <InfoButton label={t('glossary.title')}>
            <Glossary terms={[...GROUP_TERMS, 'groupSize']} />
          </InfoButton>
          {onChangeLimit && roundCount < maxRoundCount && (
            <Button
              variant="text"
              label={t(
                maxRoundCount < availableRoundCount
                  ? 'dashboard.plots.showMore'
                  : 'dashboard.plots.showAll',
                { count: maxRoundCount },
              )}
              onPress={() => onChangeLimit(PLOTTED_ROUND_LIMITS.max)}
            />
          )}
        </View>
      )}
    </>
  );
}
