import type { ParsedInput } from '@kinlatch/domain/actions';
import { isActiveStaff, isStaffRole } from '@kinlatch/domain/entities/membership';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { updateLinkedContacts } from '../contacts/update-linked-contacts';
import { removeFromTeams, reopenUpcomingDuties } from '../volunteers/end-service';
import { saveMembership } from './ensure-membership';
import { getMembership } from './get-membership';
import { assertNotLastAdministrator } from './last-administrator';

export async function updateMembership(
  context: ActionContext,
  { userId, role, status }: ParsedInput<'updateMembership'>,
): Promise<void> {
  const before = await getMembership(context, userId);
  // Only the invitee activates an invitation, since doing so may require the phone suffix.
  if (before.status === 'invited' && status !== null) {
    throw new RefusalError('invitation_pending', `user ${userId} has not accepted the invitation`);
  }
  const after = { ...before, role: role ?? before.role, status: status ?? before.status };
  if (after.role === before.role && after.status === before.status) {
    return;
  }
  await assertNotLastAdministrator(context, before);
  const leavesStaff = isActiveStaff(before) && !isActiveStaff(after);
  saveMembership(context, before, leavesStaff ? { ...after, staffEndedAt: context.now } : after);

  if (after.status !== before.status) {
    await updateLinkedContacts(context, userId, { memberStatus: after.status });
  }
  if (isStaffRole(before.role) && !isStaffRole(after.role)) {
    await removeFromTeams(context, userId);
  }
  if (leavesStaff) {
    await reopenUpcomingDuties(context, userId);
  }
}
