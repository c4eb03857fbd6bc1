import { groupBy, sumBy, uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  getPlanWeek,
  getSessionState,
  listPlanDates,
} from '../../../../core/training';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import type { Schedule } from '../../../data/training/planQueries';
import { joinParts } from '../../../format/text';
import { useTheme } from '../../../theme';
import { formatPlanWeek } from './planText';

const PHASE_COLORS = {
  base: 'mutedText',
  build: 'accent',
  competition: 'warning',
  taper: 'success',
} as const;
const MAX_LABEL_COUNT = 10;
const MIN_AXIS_ARROW_COUNT = 20;

interface Props {
  schedule: Schedule;
  today: string;
}

export function PlanVolumeCard({ schedule: { plan, sessions }, today }: Props) {
  const { t } = useTranslation();
  const { chartColors } = useTheme();
  const sessionsByWeek = groupBy(
    sessions.filter(session =>
      ['pending', 'done'].includes(getSessionState(session, today)),
    ),
    session => getPlanWeek(plan, session.date).index,
  );
  const weeks = uniqBy(
    listPlanDates(plan).map(date => getPlanWeek(plan, date)),
    week => week.index,
  ).map(week => ({
    ...week,
    fill: chartColors[PHASE_COLORS[week.phase]],
    arrowCount: sumBy(
      sessionsByWeek[week.index] ?? [],
      session => session.arrowCount,
    ),
  }));
  if (weeks.length < 2) return null;
  const labelInterval = Math.ceil(weeks.length / MAX_LABEL_COUNT);

  return (
    <Card title={t('training.plan.volume')}>
      <AppText variant="stats" color="mutedText">
        {joinParts(
          formatPlanWeek(plan, today),
          getPlanWeek(plan, today).isLight && t('training.plan.lightWeek'),
        )}
      </AppText>
      <ColumnChart
        label={t('training.plan.volumeLabel', {
          counts: weeks.map(week => week.arrowCount).join(', '),
        })}
        minAxisValue={MIN_AXIS_ARROW_COUNT}
        columns={weeks.map(({ index, arrowCount, fill }) => ({
          label: index % labelInterval === 0 ? String(index + 1) : '',
          segments: [{ value: arrowCount, fill }],
        }))}
      />
      <ChartLegend
        entries={uniqBy(weeks, week => week.phase).map(({ phase, fill }) => ({
          label: t(`training.plan.phases.${phase}`),
          fill,
        }))}
      />
    </Card>
  );
}
