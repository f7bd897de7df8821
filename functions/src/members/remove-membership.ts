import type { Membership } from '@kinlatch/domain/entities/membership';
import type { OrgContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';
import { applyPhotoChange } from '../photos/apply-photo-change';
import { removeFromTeams, reopenUpcomingDuties } from '../volunteers/end-service';
import { getMembershipAuditSubject } from './get-membership';
import { assertNotLastAdministrator } from './last-administrator';
import { unlinkContactRecords } from './unlink-contact-records';

/**
 * Deletes a membership with its photo, availability and background check, and audits it. The member
 * leaves their teams and upcoming duties. Their contact records stay, as adults without an account.
 */
export async function removeMembership(context: OrgContext, membership: Membership): Promise<void> {
  const { store } = context;
  const { id, userId, photoId, role, status } = membership;
  await assertNotLastAdministrator(context, membership);
  await removeFromTeams(context, userId);
  await reopenUpcomingDuties(context, userId);
  await unlinkContactRecords(context, membership);
  await applyPhotoChange(context, { subjectType: 'member', subjectId: userId }, photoId, {
    kind: 'remove',
  });
  store.delete('availabilities', userId);
  store.delete('backgroundChecks', userId);
  store.delete('memberships', id);
  recordAudit(context, { ...getMembershipAuditSubject(membership), before: { role, status } });
}
