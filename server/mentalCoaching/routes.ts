import type { ServerContext } from '../context';

export const registerMentalCoachingRoutes: (
  context: ServerContext,
) => void = () => {};
