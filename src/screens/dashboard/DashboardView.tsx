import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BowType } from '../../../core/protocol/entities/profile';
import type { Round } from '../../../core/protocol/entities/round';
import type {
  Dashboard,
  DashboardFilter,
  PlotAnalysis,
} from '../../../core/statistics';
import { List } from '../../components/List';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme';
import { AverageByEndCard } from './sections/AverageByEndCard';
import { DistributionCard } from './sections/DistributionCard';
import { FatigueCard } from './sections/FatigueCard';
import { FigureTiles } from './sections/FigureTiles';
import { FilterBar, type SetupOption } from './sections/FilterBar';
import { GoalCard } from './sections/GoalCard';
import { NotEnoughData } from './sections/NotEnoughData';
import { PersonalBestRow } from './sections/PersonalBestRow';
import { PlotSections } from './sections/PlotSections';
import { PredictionCard } from './sections/PredictionCard';
import { TrendSection } from './sections/TrendSection';
import { VolumeCard, type ArrowLogActions } from './sections/VolumeCard';

/** A control whose optional action is absent is not shown, which makes the view read-only. */
export interface DashboardActions {
  changeFilter(changes: Partial<DashboardFilter>): void;
  openRound(round: Round): void;
  setPlottedRoundLimit?(roundCount: number): void;
  editGoal?(round: Round): void;
  openCatalogue?(handicap: number): void;
  arrowLog?: ArrowLogActions;
}

interface Props {
  dashboard: Dashboard;
  plots: PlotAnalysis;
  filter: DashboardFilter;
  setups: readonly SetupOption[];
  bowType: BowType;
  actions: DashboardActions;
}

/** Any archer's dashboard. It reads nothing from the local store. */
export function DashboardView({
  dashboard,
  plots,
  filter,
  setups,
  bowType,
  actions,
}: Props) {
  const { t } = useTranslation();
  const { format, fatigue, handicap, hasEnoughData, personalBests } = dashboard;
  const filterProps = { dashboard, filter, onChange: actions.changeFilter };

  const sections = (
    <View style={styles.sections}>
      <View>
        <FilterBar {...filterProps} setups={setups} />
        {hasEnoughData ? (
          <TrendSection dashboard={dashboard} />
        ) : (
          <NotEnoughData {...filterProps} />
        )}
      </View>
      {hasEnoughData && <FigureTiles dashboard={dashboard} />}
      {hasEnoughData && fatigue && <FatigueCard fatigue={fatigue} />}
      {hasEnoughData && format && (
        <PlotSections
          plots={plots}
          availableRoundCount={format.plottedRounds.length}
          onChangeLimit={actions.setPlottedRoundLimit}
        />
      )}
      {format && <GoalCard format={format} onEdit={actions.editGoal} />}
      {hasEnoughData && format && (
        <>
          <DistributionCard format={format} />
          <AverageByEndCard format={format} />
        </>
      )}
      {handicap && (
        <PredictionCard
          handicap={handicap.currentValue}
          bowType={bowType}
          onShowAll={actions.openCatalogue}
        />
      )}
      <VolumeCard weeks={dashboard.weeks} actions={actions.arrowLog} />
      {personalBests.length > 0 && (
        <SectionHeader title={t('dashboard.personalBests.title')} />
      )}
    </View>
  );

  return (
    <List
      data={personalBests}
      ListHeaderComponent={sections}
      renderItem={({ item: round }) => (
        <PersonalBestRow
          round={round}
          onPress={() => actions.openRound(round)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
});
