import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Round } from '../../../core/protocol/entities/round';
import { buildHeadline } from '../../../core/statistics';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { TotalFigure } from '../../components/TotalFigure';
import { formatRoundTitle } from '../../format/rounds';
import { joinParts } from '../../format/text';
import { useAppNavigation } from '../../navigation/hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { SPACING } from '../../theme';
import {
  formatCurrentValue,
  formatTrendVerdict,
  TREND_COLORS,
} from './dashboardText';
import { TrendChart } from './TrendChart';

interface Props {
  rounds: readonly Round[];
}

/** The trend of `rounds`, as a link to the dashboard. */
export function DashboardCard({ rounds }: Props) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const navigation = useAppNavigation();
  const { trend, format } = buildHeadline(rounds, clock.getNow());
  const openDashboard = () => navigation.navigate('Dashboard');

  if (!trend) {
    return (
      <Card
        title={t('dashboard.title')}
        leading={<Icon icon={ChartLine} color="accent" size={28} />}
        onPress={openDashboard}
      >
        <AppText variant="stats" color="mutedText">
          {t('dashboard.cardHint')}
        </AppText>
      </Card>
    );
  }

  const metricLabel = t(`dashboard.trend.metrics.${trend.metric}`);
  return (
    <Card onPress={openDashboard}>
      <View>
        <AppText variant="stats" color="mutedText">
          {joinParts(t('dashboard.title'), format && formatRoundTitle(format))}
        </AppText>
        <View style={styles.row}>
          <TotalFigure value={formatCurrentValue(trend)} suffix={metricLabel} />
          <View aria-hidden style={styles.sparkline}>
            <TrendChart
              label={metricLabel}
              trend={trend}
              height={40}
              hasAxes={false}
            />
          </View>
        </View>
        <AppText variant="chip" color={TREND_COLORS[trend.direction]}>
          {formatTrendVerdict(trend)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  sparkline: { flex: 1 },
});
