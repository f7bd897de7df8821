import { ADMIN_ROLES } from '@kinlatch/domain/entities/membership';
import { RosterImportScreen } from '../../screens/imports/RosterImportScreen';
import type { RouteTable } from '../route-table';

export const importsRoutes: RouteTable = {
  RosterImport: { component: RosterImportScreen, access: ADMIN_ROLES, slidesUp: true },
};
