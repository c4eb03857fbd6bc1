import type {
  AnalysisProgress,
  AnalysisResult,
  CameraAngle,
  Release,
} from '../../../core/formAnalysis';
import type {
  BowType,
  Handedness,
} from '../../../core/protocol/entities/profile';

export interface AnalysisRequest {
  videoPath: string;
  angle: CameraAngle;
  handedness: Handedness;
  bowType: BowType;
  /** Scores the shots at these times, in place of the detected ones. */
  releases?: Release[];
}

/** What the child process sends while it handles a request. */
export type AnalysisMessage =
  | { type: 'progress'; progress: AnalysisProgress }
  | { type: 'result'; result: AnalysisResult; failureDetail?: string };
