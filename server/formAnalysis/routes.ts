import type { ServerContext } from '../context';

export const registerFormAnalysisRoutes: (
  context: ServerContext,
) => void = () => {};
