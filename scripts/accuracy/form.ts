import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { runTrustedFfmpeg } from '../../dev/testing/archerClip';
import {
  createAnalyser,
  type Analyser,
} from '../../server/formAnalysis/analysis/analyser';
import { createLogger } from '../../server/logger';
import { getDirectoryArgument, runAccuracyReport } from './accuracyReport';
import {
  createDifferenceFigure,
  labelSchema,
  measureDetection,
  measureEliteScores,
  type Label,
  type Outcome,
} from './formFigures';

async function analyseLabelledClip(
  analyser: Analyser,
  directory: string,
  label: Label,
): Promise<Outcome> {
  const result = await analyser.analyseVideo({
    videoPath: path.join(directory, label.file),
    angle: label.view ?? 'side',
    handedness: label.handedness ?? 'right',
    bowType: label.bowType ?? 'recurve',
  });
  if (result.status === 'failed') {
    console.log(`${label.file}: ${result.failureReason}`);
    return { label, analysis: null };
  }
  const { shots, scores } = result.analysis;
  const releases = shots.map(
    shot =>
      `${shot.releaseTimeSeconds} s${shot.isReleaseCertain ? '' : ' (uncertain)'}`,
  );
  console.log(
    `${label.file}: ${releases.join(', ')} ${JSON.stringify(scores)}`,
  );
  return { label, analysis: result.analysis };
}

async function mirrorClip(
  label: Label,
  directory: string,
  outputDirectory: string,
): Promise<Label> {
  const file = `mirrored-${path.parse(label.file).name}.mp4`;
  await runTrustedFfmpeg(
    ['-i', path.join(directory, label.file), '-vf', 'hflip'],
    ['-preset', 'ultrafast', '-crf', '18', path.join(outputDirectory, file)],
  );
  return {
    ...label,
    file,
    handedness: label.handedness === 'left' ? 'right' : 'left',
  };
}

runAccuracyReport(async () => {
  const directory = getDirectoryArgument();
  const labels = z
    .array(labelSchema)
    .parse(
      JSON.parse(await readFile(path.join(directory, 'manifest.json'), 'utf8')),
    );
  const mirrorDirectory = await mkdtemp(
    path.join(tmpdir(), 'nockline-accuracy-'),
  );
  const analyser = createAnalyser({ logger: createLogger('warn') });
  try {
    const outcomes: Outcome[] = [];
    const mirroredPairs: [Outcome, Outcome][] = [];
    for (const label of labels) {
      const outcome = await analyseLabelledClip(analyser, directory, label);
      outcomes.push(outcome);
      if (!label.isAnalysable) continue;
      const mirroredLabel = await mirrorClip(label, directory, mirrorDirectory);
      mirroredPairs.push([
        outcome,
        await analyseLabelledClip(analyser, mirrorDirectory, mirroredLabel),
      ]);
    }
    return [
      ...measureDetection(outcomes),
      ...measureEliteScores(outcomes),
      createDifferenceFigure(
        'Largest difference between a clip and its mirror image',
        mirroredPairs,
        8,
      ),
    ];
  } finally {
    await analyser.stop();
    await rm(mirrorDirectory, { recursive: true });
  }
});
