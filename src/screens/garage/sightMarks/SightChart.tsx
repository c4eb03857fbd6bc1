import { difference, range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  readSightCurve,
  type MarkPoint,
  type SightCurve,
} from '../../../../core/equipment';
import type { BowType } from '../../../../core/protocol/entities/profile';
import { convertFromMetres } from '../../../../core/units';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { formatQuantity } from '../../../format/quantities';
import { MarkPicture } from './MarkPicture';
import type { SightMarksState } from './useSightMarks';

const SEGMENT_COUNT = 64;

function sampleCurve(curve: SightCurve): MarkPoint[] {
  const { min, max } = curve.predictionRangeM;
  return range(SEGMENT_COUNT + 1).flatMap(index => {
    const distanceM = min + ((max - min) * index) / SEGMENT_COUNT;
    const mark = readSightCurve(curve, distanceM);
    return mark === null ? [] : { distanceM, mark };
  });
}

interface Props extends SightMarksState {
  bowType: BowType;
}

/** The curve through the marks; a drawing of the first mark until there is a curve. */
export function SightChart({
  bowType,
  currentMarks,
  curve,
  disagreement,
  setting,
  distance: { unit },
}: Props) {
  const { t } = useTranslation();
  if (!curve)
    return <MarkPicture bowType={bowType} mark={currentMarks[0]?.mark} />;
  const toChartPoints = (marks: readonly MarkPoint[]) =>
    marks.map(({ distanceM, mark }) => ({
      x: convertFromMetres(distanceM, unit),
      y: mark,
    }));
  const outliers = disagreement?.outlier ? [disagreement.outlier] : [];
  const predictions = setting && !setting.isMeasured ? [setting] : [];

  return (
    <Card>
      <LineChart
        label={t('garage.sightMarks.chart')}
        height={150}
        xAxis={{
          formatTick: tick => formatQuantity(tick, t(`common.units.${unit}`)),
        }}
        series={[
          { points: toChartPoints(sampleCurve(curve)), line: 'dashed' },
          {
            points: toChartPoints(difference(currentMarks, outliers)),
            line: 'none',
            marker: 'filled',
            color: 'text',
          },
          {
            points: toChartPoints(outliers),
            marker: 'hollow',
            color: 'warning',
          },
          { points: toChartPoints(predictions), marker: 'hollow' },
        ]}
      />
      <AppText variant="caption" color="mutedText" isCentered>
        {t('garage.sightMarks.legend')}
      </AppText>
    </Card>
  );
}
