import type { RouteTable } from '../route-table';

export const importsRoutes: RouteTable = {};
