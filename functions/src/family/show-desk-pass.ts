import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { Attendance } from '@kinlatch/domain/entities/attendance';
import type { PickupPass } from '@kinlatch/domain/entities/family';
import type { PickupCode } from '@kinlatch/domain/entities/pickup';
import { isPresent } from '@kinlatch/domain/lists';
import { MINUTE_MS } from '@kinlatch/domain/time';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { hasParticipantAccess } from '../contacts/participant-access';
import { auditPassDisclosure } from './audit-pass';
import { loadCodeEntries, loadPass } from './load-pass';
import { getOpenAttendance, getUnjoinedGuardianCodes } from './open-attendance';

const DISPLAY_WINDOW_MS = 10 * MINUTE_MS;

/**
 * For whoever opened the visit of every participant on the code, the window opens when the check-in
 * reaches the server, since no pass exists earlier. For an administrator it opens when the token is
 * issued. Returns null outside the window.
 */
async function loadDeskPass(
  context: ActionContext,
  attendance: Attendance,
  code: PickupCode,
): Promise<{ pass: PickupPass; visibleUntil: number } | null> {
  const entries = await loadCodeEntries(context, code);
  const hasAccess = entries.every(({ contacts }) =>
    hasParticipantAccess(context, contacts, ['staff']),
  );
  const hasCheckedInAll = entries.every(entry => entry.attendance.syncedBy === context.userId);
  const windowStarts = [
    hasCheckedInAll ? attendance.syncedAt : null,
    context.membership.role === 'admin' ? code.issuedAt : null,
  ];
  const visibleUntil = Math.max(...windowStarts.filter(isPresent)) + DISPLAY_WINDOW_MS;
  const pass = hasAccess && context.now <= visibleUntil ? await loadPass(context, code) : null;
  return pass && { pass, visibleUntil };
}

/** Returns the passes of a participant's guardians who have not joined, and audits each one. */
export async function showDeskPass(
  context: ActionContext,
  { attendanceId }: ParsedInput<'showDeskPass'>,
): Promise<ActionOutput<'showDeskPass'>> {
  const { attendance } = await getOpenAttendance(context, attendanceId, ['staff']);
  const guardianCodes = await getUnjoinedGuardianCodes(context, attendance);
  const results = await Promise.all(
    guardianCodes.map(async ({ code }) => code && loadDeskPass(context, attendance, code)),
  );
  const deskPasses = results.filter(isPresent);
  if (deskPasses.length === 0) {
    throw new RefusalError(
      'desk_pass_closed',
      `user ${context.userId} has no open display window for attendance ${attendanceId}`,
    );
  }
  const passes = deskPasses.map(({ pass }) => pass);
  passes.forEach(pass => auditPassDisclosure(context, pass));
  return { passes, visibleUntil: Math.min(...deskPasses.map(item => item.visibleUntil)) };
}
