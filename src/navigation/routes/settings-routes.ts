import type { RouteTable } from '../route-table';

export const settingsRoutes: RouteTable = {};
