import type { RouteTable } from './route';

export const subscriptionRoutes = {} as const satisfies RouteTable;
