import type { ProgrammeProgress } from '../../../core/mental/programme';
import type { BowType } from '../../../core/protocol/entities/profile';
import type { MentalAction } from '../../../core/protocol/mentalChat';

export interface ArcherContext {
  bowType: BowType;
  /** The totals of recent complete rounds in the latest round's format, newest first. */
  recentTotals: number[];
  /** Null without a plan for a coming event. */
  daysToEvent: number | null;
  programme: ProgrammeProgress;
}

/** A function returns null if `context` lacks the values that it needs. */
export type Sentence = string | ((context: ArcherContext) => string | null);

export interface Advice {
  /** Paragraphs. */
  text: Sentence[];
  /** Completes "Last time I suggested…". */
  summary: string;
  action: MentalAction;
}

export const YES_KEYWORDS = 'yes, yeah, yep, of course, no problem';
export const NO_KEYWORDS =
  'no i, no it, no not, nope, nah, never, not really, not at all, i cant, i cannot';

export interface Answer {
  label: string;
  /**
   * Comma-separated words and phrases that select this answer in typed text. Questions about
   * pain or low mood have none, because a misread answer could withhold a referral.
   */
  keywords?: string;
  /** Shown before the next question. */
  remark?: Sentence;
  /** The id of a question, or the advice that ends the dialogue. */
  next: string | Advice;
}

export interface Question {
  text: Sentence;
  answers: Answer[];
}

export interface Dialogue {
  /** The chip that opens the dialogue. */
  label: string;
  /** Paragraphs. */
  introduction: Sentence[];
  /** Conversations store these ids. */
  questions: { first: Question } & Record<string, Question>;
}

export function selectByBowType(texts: Record<BowType, string>): Sentence {
  return ({ bowType }) => texts[bowType];
}

export function renderParagraphs(
  sentences: readonly (Sentence | undefined)[],
  context: ArcherContext,
): string {
  return sentences
    .map(sentence =>
      typeof sentence === 'function' ? sentence(context) : sentence,
    )
    .filter(Boolean)
    .join('\n\n');
}
