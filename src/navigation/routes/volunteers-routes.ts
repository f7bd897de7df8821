import type { RouteTable } from '../route-table';

export const volunteersRoutes: RouteTable = {};
