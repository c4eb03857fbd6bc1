import { subDays } from 'date-fns/subDays';
import { useTranslation } from 'react-i18next';
import {
  parseCalendarDate,
  toCalendarDate,
} from '../../../../core/calendarDate';
import type { DailyValue } from '../../../../core/mental/moodTrend';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { createMoodTrendQuery } from '../../../data/mental/mentalQueries';
import { useLocalQuery } from '../../../data/useLocalQuery';
import { createDateTickFormatter } from '../../../format/dates';
import { usePlatform } from '../../../platform/PlatformContext';

const DAY_COUNT = 60;
const CHART_HEIGHT = 96;
const DATE_TICK_FRACTIONS = [0.05, 0.5, 0.95];

function toPoints(values: readonly DailyValue[]) {
  return values.map(({ date, value }) => ({
    x: parseCalendarDate(date).getTime(),
    y: value,
  }));
}

/** Mood above scores, on one date axis. Renders nothing until two days have an entry. */
export function MoodChart() {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { data } = useLocalQuery(
    createMoodTrendQuery(toCalendarDate(subDays(clock.getNow(), DAY_COUNT))),
  );
  if (!data || data.moods.length < 2) return null;

  const { moodEffect } = data;
  const moods = toPoints(data.moods);
  const scores = toPoints(data.scores);
  const times = [...moods, ...scores].map(({ x }) => x);
  const domain: [number, number] = [Math.min(...times), Math.max(...times)];
  const formatDateTick = createDateTickFormatter(
    data.moods.map(({ date }) => date),
  );
  const xAxis = {
    domain,
    ticks: DATE_TICK_FRACTIONS.map(
      fraction => domain[0] + fraction * (domain[1] - domain[0]),
    ),
    formatTick: (timeMs: number) =>
      formatDateTick(new Date(timeMs).toISOString()),
  };
  const scoreLimit =
    Math.ceil(10 * Math.max(0.1, ...scores.map(({ y }) => Math.abs(y)))) / 10;
  const moodLabel = t('mental.moodChart.mood');
  const scoreLabel = t('mental.moodChart.scores');

  return (
    <Card title={t('mental.moodChart.title')}>
      <AppText variant="caption" color="mutedText">
        {moodLabel}
      </AppText>
      <LineChart
        label={moodLabel}
        height={CHART_HEIGHT}
        series={[{ points: moods, marker: 'filled' }]}
        xAxis={xAxis}
        yAxis={{ domain: [1, 5], ticks: [1, 3, 5] }}
      />
      {scores.length > 0 && (
        <>
          <AppText variant="caption" color="mutedText">
            {scoreLabel}
          </AppText>
          <LineChart
            label={scoreLabel}
            height={CHART_HEIGHT}
            series={[{ points: scores, color: 'warning', marker: 'hollow' }]}
            xAxis={xAxis}
            yAxis={{
              domain: [-scoreLimit, scoreLimit],
              ticks: [-scoreLimit, 0, scoreLimit],
              formatTick: value => (value > 0 ? `+${value}` : String(value)),
            }}
          />
        </>
      )}
      <AppText variant="caption">
        {moodEffect === null
          ? t('mental.moodChart.needsRounds')
          : t(`mental.moodChart.${moodEffect >= 0 ? 'higher' : 'lower'}`, {
              points: Math.abs(moodEffect).toFixed(2),
            })}
      </AppText>
    </Card>
  );
}
