import { getGoalId } from '../../../core/protocol/entities/dashboard';
import type { LocalStore } from '../store/localStore';

export async function saveGoal(
  store: LocalStore,
  formatKey: string,
  score: number,
): Promise<void> {
  await store.createRecord('goal', { formatKey, score }, getGoalId(formatKey));
}
