import type { attendanceContracts } from '@kinlatch/domain/contracts/attendance';
import type { HandlerTable } from '../actions/context';
import { checkInParticipants } from './check-in-participants';
import { confirmArrival } from './confirm-arrival';
import { dismissSyncConflict } from './dismiss-sync-conflict';
import { getEventAttendances } from './get-event-attendances';
import { registerFamily } from './register-family';
import { requestGuardian } from './request-guardian';
import { retrySyncConflict } from './retry-sync-conflict';
import { undoCheckIn } from './undo-check-in';

export const attendanceHandlers: HandlerTable<typeof attendanceContracts> = {
  checkInParticipants,
  undoCheckIn,
  confirmArrival,
  requestGuardian,
  getEventAttendances,
  registerFamily,
  retrySyncConflict,
  dismissSyncConflict,
};
