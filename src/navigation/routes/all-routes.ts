import type { RouteTable } from '../route-table';
import { accountRoutes } from './account-routes';
import { checkInRoutes } from './check-in-routes';
import { eventsRoutes } from './events-routes';
import { familyRoutes } from './family-routes';
import { importsRoutes } from './imports-routes';
import { inboxRoutes } from './inbox-routes';
import { participantsRoutes } from './participants-routes';
import { pickupRoutes } from './pickup-routes';
import { reportsRoutes } from './reports-routes';
import { settingsRoutes } from './settings-routes';
import { volunteersRoutes } from './volunteers-routes';

export const routes: RouteTable = {
  ...accountRoutes,
  ...checkInRoutes,
  ...eventsRoutes,
  ...familyRoutes,
  ...importsRoutes,
  ...inboxRoutes,
  ...participantsRoutes,
  ...pickupRoutes,
  ...reportsRoutes,
  ...settingsRoutes,
  ...volunteersRoutes,
};
