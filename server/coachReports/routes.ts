import type { ServerContext } from '../context';

export const registerCoachReportRoutes: (
  context: ServerContext,
) => void = () => {};
