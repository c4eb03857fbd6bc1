import { listDrillsEndpoint } from '../../core/protocol/drills';
import { DRILL_TEXTS, DRILLS } from '../../core/training';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';

export function registerDrillRoutes({ app }: ServerContext): void {
  registerEndpoint(app, listDrillsEndpoint, async () => ({
    drills: DRILLS.map(drill => ({ ...drill, ...DRILL_TEXTS[drill.key] })),
  }));
}
