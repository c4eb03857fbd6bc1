import { v5 as createNameUuid } from 'uuid';
import type { LocalStore } from '../store/localStore';

const GOAL_ID_NAMESPACE = '7b0f6f0e-3c55-4b6d-9a57-1d3e8c2a64f1';

/** Derived from `formatKey`, so that two offline phones write the same record. */
export function getGoalId(formatKey: string): string {
  return createNameUuid(formatKey, GOAL_ID_NAMESPACE);
}

export async function saveGoal(
  store: LocalStore,
  formatKey: string,
  score: number,
): Promise<void> {
  await store.createRecord('goal', { formatKey, score }, getGoalId(formatKey));
}
