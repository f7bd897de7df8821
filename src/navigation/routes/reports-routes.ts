import type { RouteTable } from '../route-table';

export const reportsRoutes: RouteTable = {};
