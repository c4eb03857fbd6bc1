import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Dashboard, TrendMetric } from '../../../../core/statistics';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { ChoiceChips } from '../../../components/ChipRow';
import { Notice } from '../../../components/Notice';
import { StatsLine } from '../../../components/StatsLine';
import { joinParts } from '../../../format/text';
import { SPACING, useTheme } from '../../../theme';
import {
  formatCurrentValue,
  formatTrendVerdict,
  TREND_COLORS,
} from '../dashboardText';
import { TrendChart } from '../TrendChart';

interface Props {
  dashboard: Dashboard;
}

export function TrendSection({ dashboard: { format, handicap } }: Props) {
  const { t } = useTranslation();
  const { chartColors } = useTheme();
  const [selectedMetric, setSelectedMetric] =
    useState<TrendMetric>('averageArrow');
  const trends = compact([format?.averageArrow, handicap]);
  const trend =
    trends.find(({ metric }) => metric === selectedMetric) ?? trends[0];
  if (!trend)
    return (
      <Notice tone="info" message={t('dashboard.notEnoughData.noHandicaps')} />
    );

  const title = joinParts(
    t(`dashboard.trend.metrics.${trend.metric}`),
    t('dashboard.roundCount', { count: trend.roundCount }),
    trend.metric === 'handicap' && t('dashboard.trend.allFormats'),
  );

  return (
    <View style={styles.section}>
      <Card>
        <AppText variant="stats" color="mutedText">
          {title}
        </AppText>
        <TrendChart label={title} trend={trend} />
        {trend.metric === 'handicap' && (
          <ChartLegend
            entries={[
              {
                label: t('dashboard.trend.eachRound'),
                fill: chartColors.mutedText,
              },
              {
                label: t('dashboard.trend.movingAverage'),
                fill: chartColors.accent,
              },
            ]}
          />
        )}
      </Card>
      {trends.length > 1 && (
        <ChoiceChips
          label={t('dashboard.trend.metric')}
          options={trends.map(({ metric }) => metric)}
          value={trend.metric}
          getOptionLabel={metric => t(`dashboard.trend.metrics.${metric}`)}
          isCentered
          onChange={setSelectedMetric}
        />
      )}
      <StatsLine
        parts={[
          t('dashboard.trend.current', { value: formatCurrentValue(trend) }),
          formatTrendVerdict(trend),
        ]}
        color={TREND_COLORS[trend.direction]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});
