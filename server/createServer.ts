import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { healthEndpoint } from '../core/protocol/health';
import { registerAcademyRoutes } from './academy/routes';
import { registerAccountRoutes } from './account/routes';
import { registerAuthentication } from './auth/authentication';
import { registerAuthRoutes } from './auth/routes';
import { registerBillingRoutes } from './billing/routes';
import { registerChatRoutes } from './chat/routes';
import { registerCoachReportRoutes } from './coachReports/routes';
import type { ServerContext } from './context';
import type { ServerDependencies } from './dependencies';
import { registerDrillRoutes } from './drills/routes';
import { registerFormAnalysisRoutes } from './formAnalysis/routes';
import { registerFriendRoutes } from './friends/routes';
import { createHttpApp } from './http/createHttpApp';
import { registerEndpoint } from './http/registerEndpoint';
import { registerExportRoutes } from './importExport/exporting/routes';
import { registerImportRoutes } from './importExport/importing/routes';
import { registerLinkRoutes } from './links/routes';
import { registerMatchRoutes } from './matches/routes';
import { registerMentalCoachingRoutes } from './mentalCoaching/routes';
import { registerPlanRoutes } from './plans/routes';
import { createRealtime } from './realtime/realtime';
import { registerSyncRoutes } from './sync/routes';

export async function createServer(
  dependencies: ServerDependencies,
): Promise<FastifyInstance> {
  const app = await createHttpApp(dependencies);
  await registerAuthentication(app, dependencies);
  const realtime = createRealtime(app, dependencies);
  const context: ServerContext = { ...dependencies, app, realtime };

  registerEndpoint(app, healthEndpoint, async () => {
    await dependencies.database.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
  registerAuthRoutes(context);
  registerAccountRoutes(context);
  registerSyncRoutes(context);
  registerBillingRoutes(context);
  registerCoachReportRoutes(context);
  registerFormAnalysisRoutes(context);
  registerImportRoutes(context);
  registerExportRoutes(context);
  registerMatchRoutes(context);
  registerMentalCoachingRoutes(context);
  registerDrillRoutes(context);
  registerPlanRoutes(context);
  registerLinkRoutes(context);
  registerAcademyRoutes(context);
  registerChatRoutes(context);
  registerFriendRoutes(context);

  return app;
}
