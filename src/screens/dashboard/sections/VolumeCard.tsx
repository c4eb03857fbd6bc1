import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeekVolume } from '../../../../core/statistics';
import { AppText } from '../../../components/AppText';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { createDateTickFormatter } from '../../../format/dates';
import { createThemedStyles, SPACING, useTheme } from '../../../theme';
import { SectionCard } from './SectionCard';

const QUICK_ARROW_COUNTS = [6, 12, 30, 60];
const WEEKS_PER_LABEL = 3;

export interface ArrowLogActions {
  /** Logs unscored arrows for today. */
  logArrows(arrowCount: number): Promise<void>;
  openForm(): void;
}

interface Props {
  weeks: readonly WeekVolume[];
  actions?: ArrowLogActions;
}

export function VolumeCard({ weeks, actions }: Props) {
  const { t } = useTranslation();
  const { chartColors } = useTheme();
  const styles = useStyles();
  const formatDate = createDateTickFormatter(weeks.map(week => week.startDate));
  const totals = weeks.map(week => week.scoredCount + week.unscoredCount);
  const title = t('dashboard.volume.title');
  const scored = {
    label: t('dashboard.volume.scored'),
    fill: chartColors.accent,
  };
  const unscored = {
    label: t('dashboard.volume.unscored'),
    fill: chartColors.border,
  };

  return (
    <SectionCard
      title={title}
      subtitle={t('dashboard.volume.subtitle', {
        current: totals.at(-1) ?? 0,
        previous: totals.at(-2) ?? 0,
      })}
    >
      <ColumnChart
        label={`${title}: ${totals.join(', ')}`}
        height={150}
        minAxisValue={60}
        columns={weeks.map((week, index) => ({
          label:
            (index + 1) % WEEKS_PER_LABEL === 0
              ? formatDate(week.startDate)
              : '',
          segments: [
            { ...scored, value: week.scoredCount },
            { ...unscored, value: week.unscoredCount },
          ],
        }))}
      />
      <ChartLegend entries={[scored, unscored]} />
      <AppText variant="caption" color="mutedText">
        {t(`dashboard.volume.${actions ? 'scope' : 'studentScope'}`)}
      </AppText>
      {actions && (
        <View style={styles.quickLog}>
          <AppText variant="chip">{t('dashboard.volume.quickLog')}</AppText>
          <ChipRow>
            {QUICK_ARROW_COUNTS.map(count => (
              <Chip
                key={count}
                role="button"
                label={t('dashboard.volume.quickCount', { count })}
                onPress={() => actions.logArrows(count)}
              />
            ))}
            <Chip
              role="button"
              label={t('dashboard.volume.other')}
              onPress={actions.openForm}
            />
          </ChipRow>
        </View>
      )}
    </SectionCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  quickLog: {
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
