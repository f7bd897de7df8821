import type { RouteTable } from '../route-table';

export const inboxRoutes: RouteTable = {};
