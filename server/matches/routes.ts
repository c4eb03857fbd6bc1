import type { ServerContext } from '../context';

export const registerMatchRoutes: (context: ServerContext) => void = () => {};
