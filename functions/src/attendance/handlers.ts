import type { attendanceContracts } from '@kinlatch/domain/contracts/attendance';
import type { HandlerTable } from '../actions/context';
import { checkInParticipants } from './check-in-participants';

export const attendanceHandlers: HandlerTable<typeof attendanceContracts> = { checkInParticipants };
