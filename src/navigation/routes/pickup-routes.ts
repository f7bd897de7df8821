import type { RouteTable } from '../route-table';

export const pickupRoutes: RouteTable = {};
