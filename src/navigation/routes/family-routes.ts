import type { RouteTable } from '../route-table';

export const familyRoutes: RouteTable = {};
