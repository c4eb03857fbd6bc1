import type { ServerContext } from '../context';

export const registerPlanRoutes: (context: ServerContext) => void = () => {};
