import type { RouteTable } from '../route-table';

export const checkInRoutes: RouteTable = {};
