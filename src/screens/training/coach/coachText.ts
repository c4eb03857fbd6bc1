import type {
  CoachChart,
  Finding,
} from '../../../../core/protocol/coachReports';
import type {
  BowType,
  Profile,
} from '../../../../core/protocol/entities/profile';
import { getDirection } from '../../../../core/scoring';
import type { Priority } from '../../../../core/training';
import { formatLength, formatPercent } from '../../../format/quantities';
import { i18n } from '../../../i18n';

const RINGS_PER_RADIUS = 10;

/** The figure that a target for `priority` is set in, with its unit. */
export function formatMeasure(priority: Priority, value: number): string {
  switch (priority) {
    case 'offCentre':
      return i18n.t('training.coach.units.rings', {
        value: (value * RINGS_PER_RADIUS).toFixed(1),
      });
    case 'verticalSpread':
    case 'horizontalSpread':
      return i18n.t('training.coach.units.ratio', { value: value.toFixed(2) });
    case 'flyers':
      return formatPercent((value * 100).toFixed(1));
    case 'fatigue':
    case 'slowStart':
    case 'pressure':
      return value.toFixed(2);
    default:
      return value.toFixed(0);
  }
}

function formatFaceLength(
  radii: number,
  chart: CoachChart,
  { units }: Profile,
): string {
  return chart.kind === 'face' && chart.stage.faceDiameterCm !== null
    ? formatLength((radii * chart.stage.faceDiameterCm) / 2, units)
    : formatMeasure('offCentre', radii);
}

/** The archer's own numbers, in a sentence. */
export function formatEvidence(
  { priority, observed, reference, chart }: Finding,
  profile: Profile,
): string {
  const isLength = chart.kind === 'face' && priority !== 'flyers';
  const formatValue = (value: number) =>
    isLength
      ? formatFaceLength(value, chart, profile)
      : formatMeasure(priority, value);
  return i18n.t(`training.coach.priorities.${priority}.evidence`, {
    observed: formatValue(observed),
    reference: formatValue(reference),
    direction:
      chart.kind === 'face' &&
      i18n.t(`rounds.grouping.directions.${getDirection(chart.fit.center)}`),
  });
}

export function formatAdvice(priority: Priority, bowType: BowType): string {
  return priority === 'offCentre' && bowType === 'barebow'
    ? i18n.t('training.coach.priorities.offCentre.barebowAdvice')
    : i18n.t(`training.coach.priorities.${priority}.advice`);
}
