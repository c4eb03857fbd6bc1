import type { Stage } from '../../../core/protocol/entities/round';
import type { ScoringSystem } from '../../../core/scoring';
import type { ParsedArrow } from './parsedFile';

/** What a CSV row says about its target. `faceDiameterCm` is null if it says nothing. */
export interface DraftTarget extends Pick<
  Stage,
  'distanceM' | 'distanceUnit' | 'faceDiameterCm'
> {
  /** The systems in which the face can be scored, likeliest first. */
  scoringSystems: readonly ScoringSystem[];
}

export interface DraftEnd {
  target: DraftTarget;
  arrows: ParsedArrow[];
}

/** A round as a CSV describes it, before its format is inferred. */
export interface RoundDraft {
  /** Derived from the content if the file has no ids. */
  sourceId?: string;
  /** The round's first line in the file. */
  line: number;
  date: string;
  timeOfDayMs: number | null;
  timeZone: string;
  name: string;
  /** The name or id of the published round that the file claims this to be. */
  formatName: string;
  /** Whether the file states that the round has no fixed length. */
  isOpenPractice?: boolean;
  isIndoor: boolean | null;
  setupName: string;
  notes: string[];
  ends: DraftEnd[];
}
