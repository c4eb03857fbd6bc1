import type {
  AnalysisProgress,
  AnalysisResult,
  ClipTags,
  Release,
} from '../../../core/formAnalysis';
import type { BowType } from '../../../core/protocol/entities/profile';

export interface AnalysisRequest extends ClipTags {
  videoPath: string;
  bowType: BowType;
  /** Scores the shots at these times, in place of the detected ones. */
  releases?: Release[];
}

/** What the child process sends while it handles a request. */
export type AnalysisMessage =
  | { type: 'progress'; progress: AnalysisProgress }
  | { type: 'result'; result: AnalysisResult; failureDetail?: string };
