import { union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { CHECKPOINTS } from '../../../../core/formAnalysis';
import {
  findPriority,
  isSnapShotNote,
  isWeakScore,
  listPartialCheckpoints,
} from '../../../../core/formReplay';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CheckpointBars } from '../../../components/charts/CheckpointBars';
import { Glossary } from '../../../components/glossary/Glossary';
import { InfoButton } from '../../../components/InfoButton';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { joinParts } from '../../../format/text';
import { usePlatform } from '../../../platform/PlatformContext';
import { ReplayPlayer, type ReplayPlayerProps } from '../replay/ReplayPlayer';
import { formatClipTime } from '../sessionText';
import { CheckpointDrills } from './CheckpointDrills';
import { CheckpointHistory } from './CheckpointHistory';
import { CheckpointNotes, isFaultNote } from './CheckpointNotes';

const GLOSSARY_TERMS = [...CHECKPOINTS, 'hold', 'boss', 'gold'] as const;

export function ReportView({
  session,
  report,
  onMoveRelease,
}: ReplayPlayerProps) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { scores, shots, notes } = report;
  const { progress, createdAt } = session;
  const priority = notes.some(isSnapShotNote) ? 'anchor' : findPriority(scores);
  const firstCheckpoint = priority ?? notes.find(isFaultNote)?.checkpoint;

  return (
    <>
      <ReplayPlayer
        session={session}
        report={report}
        onMoveRelease={progress ? undefined : onMoveRelease}
      />
      {progress && (
        <Notice tone="info" message={t('formAnalysis.status.rescoring')}>
          <ProgressBar
            label={t('formAnalysis.status.rescoring')}
            fraction={progress.fraction}
          />
        </Notice>
      )}
      {session.status === 'failed' && (
        <Notice tone="error" message={t('formAnalysis.status.rescoreFailed')} />
      )}
      <Card>
        <CheckpointBars scores={scores} notes={notes} />
        {listPartialCheckpoints(notes).length > 0 && (
          <AppText variant="caption" color="warning">
            {t('formAnalysis.report.partialWarning')}
          </AppText>
        )}
        <AppText variant="caption" color="mutedText">
          {joinParts(
            formatClipTime(createdAt, clock.getNow()),
            t(`formAnalysis.views.${session.angle}`),
            t(`common.bowTypes.${session.bowType}`),
            shots.length > 1 &&
              t('formAnalysis.report.median', { count: shots.length }),
          )}
        </AppText>
      </Card>
      {union(firstCheckpoint ? [firstCheckpoint] : [], CHECKPOINTS).map(
        checkpoint => (
          <CheckpointNotes
            key={checkpoint}
            checkpoint={checkpoint}
            analysis={report}
            isPriority={checkpoint === priority}
            isInitiallyExpanded={checkpoint === firstCheckpoint}
          >
            {(checkpoint === priority || isWeakScore(scores[checkpoint])) && (
              <CheckpointDrills
                checkpoint={checkpoint}
                bowType={session.bowType}
                archerId={session.ownerId}
              />
            )}
          </CheckpointNotes>
        ),
      )}
      <InfoButton label={t('glossary.title')}>
        <Glossary terms={GLOSSARY_TERMS} />
      </InfoButton>
      <CheckpointHistory
        clips={[...report.history, { createdAt, scores }]}
        initialCheckpoint={priority}
      />
    </>
  );
}
