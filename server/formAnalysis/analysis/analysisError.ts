import type { FailureReason } from '../../../core/formAnalysis';

/** An expected failure. The archer is told `reason`; `message` is for the log. */
export class AnalysisError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
