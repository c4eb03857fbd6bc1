import { DAY_MS } from '../durations';
import type { TrendDirection } from '../statistics';

export const INACTIVE_DAY_COUNT = 14;

/** Most urgent first. */
export const ATTENTION_REASONS = [
  'unread',
  'overdue',
  'declining',
  'inactive',
] as const;

export type AttentionReason = (typeof ATTENTION_REASONS)[number];

interface StudentSignals {
  unreadCount: number;
  overdueCount: number;
  trendDirection: TrendDirection | undefined;
  /** Null if the student has recorded nothing; inactivity then counts from `linkedAt`. */
  lastActivityAt: string | null;
  linkedAt: string;
}

export function listAttentionReasons(
  signals: StudentSignals,
  now: Date,
): AttentionReason[] {
  const idleMs =
    now.getTime() - Date.parse(signals.lastActivityAt ?? signals.linkedAt);
  const isPresent: Record<AttentionReason, boolean> = {
    unread: signals.unreadCount > 0,
    overdue: signals.overdueCount > 0,
    declining: signals.trendDirection === 'declining',
    inactive: idleMs >= INACTIVE_DAY_COUNT * DAY_MS,
  };
  return ATTENTION_REASONS.filter(reason => isPresent[reason]);
}

/** Higher is more urgent. A reason outweighs all the later ones together. */
export function calculateUrgency(reasons: readonly AttentionReason[]): number {
  return reasons.reduce(
    (urgency, reason) => urgency + 2 ** -ATTENTION_REASONS.indexOf(reason),
    0,
  );
}
