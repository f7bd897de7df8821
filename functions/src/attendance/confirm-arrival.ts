import type { ParsedInput } from '@kinlatch/domain/actions';
import { isConfirmedByAnother } from '@kinlatch/domain/rules/check-in';
import type { ActionContext } from '../actions/context';
import { getCheckedInRecord } from './attendance-records';
import { saveAttendance } from './save-attendance';

/** Records that a staff member has seen a participant. The first confirmation by a second person stands. */
export async function confirmArrival(
  context: ActionContext,
  { attendanceId }: ParsedInput<'confirmArrival'>,
): Promise<void> {
  const { participant, attendance } = await getCheckedInRecord(context, attendanceId);
  if (!isConfirmedByAnother(attendance) && attendance.confirmedBy !== context.userId) {
    const after = { ...attendance, confirmedBy: context.userId };
    saveAttendance(context, { participant, before: attendance, after });
  }
}
