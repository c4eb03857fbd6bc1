import { sortBy } from 'es-toolkit';

/** The stages of the target panic programme, in order. Sessions store these values. */
export const PROGRAMME_STAGES = [
  'blankBale',
  'aimOnly',
  'closeFace',
  'stepBack',
  'scoring',
] as const;

export type ProgrammeStage = (typeof PROGRAMME_STAGES)[number];

export const CONTROLLED_SESSIONS_TO_ADVANCE = 3;
const SETBACKS_TO_STEP_BACK = 2;

interface LoggedSession {
  id: string;
  stage: ProgrammeStage;
  wasControlled: boolean;
  loggedAt: string;
}

export interface ProgrammeProgress {
  /** Null once the programme is complete. */
  stage: ProgrammeStage | null;
  stageIndex: number;
  /** Consecutive controlled sessions at this stage. */
  controlledCount: number;
  sessionCount: number;
}

/**
 * Derived from an append-only log, so sessions from two phones merge without conflict.
 * A session logged for a stage other than the current one is ignored.
 */
export function calculateProgrammeProgress(
  sessions: readonly LoggedSession[],
): ProgrammeProgress {
  let stageIndex = 0;
  let controlledCount = 0;
  let setbackCount = 0;
  for (const { stage, wasControlled } of sortBy(sessions, ['loggedAt', 'id'])) {
    if (stage !== PROGRAMME_STAGES[stageIndex]) continue;
    controlledCount = wasControlled ? controlledCount + 1 : 0;
    setbackCount = wasControlled ? 0 : setbackCount + 1;
    if (controlledCount === CONTROLLED_SESSIONS_TO_ADVANCE) {
      stageIndex += 1;
      controlledCount = 0;
    } else if (setbackCount === SETBACKS_TO_STEP_BACK) {
      stageIndex = Math.max(0, stageIndex - 1);
      setbackCount = 0;
    }
  }
  return {
    stage: PROGRAMME_STAGES[stageIndex] ?? null,
    stageIndex,
    controlledCount,
    sessionCount: sessions.length,
  };
}
