import type { MatchArrow } from '../../../core/matches';
import type {
  JournalEntry,
  Mood,
} from '../../../core/protocol/entities/mental';

export const DRAFT_KINDS = ['journalEntry', 'matchTurn', 'message'] as const;

export type DraftKind = (typeof DRAFT_KINDS)[number];

/** The stored format of each kind of draft. */
export interface DraftsByKind {
  /** By entry id. */
  journalEntry: {
    /** The entry as it was when editing began; null for a new one. */
    baseEntry: JournalEntry | null;
    values: {
      date: string;
      mood: Mood | null;
      text: string;
      /** As typed, separated by commas. */
      tags: string;
      roundId: string | null;
    };
  };
  /** By match id. */
  matchTurn: { turnIndex: number; arrows: MatchArrow[] };
  /** By link id or guided conversation id. */
  message: {
    text: string;
    /** The last message that was sent without an acknowledgement. */
    unconfirmedMessage?: { id: string; body: string };
  };
}
