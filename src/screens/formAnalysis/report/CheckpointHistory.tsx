import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CHECKPOINTS,
  type Checkpoint,
  type CheckpointScores,
} from '../../../../core/formAnalysis';
import { getElement } from '../../../../core/getElement';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { ChoiceChips } from '../../../components/ChipRow';
import { createDateTickFormatter } from '../../../format/dates';

/** Keeps the first and last date labels inside the chart. */
const X_PADDING_FRACTION = 0.04;

interface Props {
  /** Oldest first. */
  clips: { createdAt: string; scores: CheckpointScores }[];
  initialCheckpoint: Checkpoint | null;
}

export function CheckpointHistory({ clips, initialCheckpoint }: Props) {
  const { t } = useTranslation();
  const [selected, setSelected] = useState(initialCheckpoint);
  const listPoints = (name: Checkpoint) =>
    clips.flatMap(({ scores: { [name]: y } }, x) =>
      y === null ? [] : { x, y },
    );
  const options = CHECKPOINTS.filter(name => listPoints(name).length > 1);
  const checkpoint = options.find(name => name === selected) ?? options[0];
  const title = t('formAnalysis.report.history');
  if (!checkpoint) {
    return (
      <Card title={title}>
        <AppText color="mutedText">
          {t('formAnalysis.report.noHistory')}
        </AppText>
      </Card>
    );
  }

  const points = listPoints(checkpoint);
  const dates = clips.map(clip => clip.createdAt);
  const formatDateTick = createDateTickFormatter(dates);
  const lastIndex = clips.length - 1;
  const padding = lastIndex * X_PADDING_FRACTION;
  return (
    <Card title={title}>
      <LineChart
        label={t('formAnalysis.report.historyChart', {
          checkpoint: t(`formAnalysis.checkpoints.${checkpoint}`),
          scores: points.map(point => point.y).join(', '),
        })}
        series={[{ points, marker: 'filled' }]}
        xAxis={{
          domain: [-padding, lastIndex + padding],
          ticks: [0, lastIndex],
          formatTick: index => formatDateTick(getElement(dates, index)),
        }}
        yAxis={{ domain: [0, 100], ticks: [0, 50, 100] }}
      />
      <ChoiceChips
        label={t('formAnalysis.report.historyCheckpoint')}
        options={options}
        value={checkpoint}
        getOptionLabel={name => t(`formAnalysis.checkpoints.${name}`)}
        onChange={setSelected}
      />
    </Card>
  );
}
