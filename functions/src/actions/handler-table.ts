import type { Contracts } from '@kinlatch/domain/actions';
import { attendanceHandlers } from '../attendance/handlers';
import { eventHandlers } from '../events/handlers';
import { familyHandlers } from '../family/handlers';
import { groupHandlers } from '../groups/handlers';
import { importHandlers } from '../imports/handlers';
import { memberHandlers } from '../members/handlers';
import { notificationHandlers } from '../notifications/handlers';
import { organisationHandlers } from '../organisations/handlers';
import { participantHandlers } from '../participants/handlers';
import { pickupHandlers } from '../pickup/handlers';
import { reportHandlers } from '../reports/handlers';
import { volunteerHandlers } from '../volunteers/handlers';
import type { HandlerTable } from './context';

export const handlers: HandlerTable<Contracts> = {
  ...attendanceHandlers,
  ...eventHandlers,
  ...familyHandlers,
  ...groupHandlers,
  ...importHandlers,
  ...memberHandlers,
  ...notificationHandlers,
  ...organisationHandlers,
  ...participantHandlers,
  ...pickupHandlers,
  ...reportHandlers,
  ...volunteerHandlers,
};
