import type { Membership } from '@kinlatch/domain/entities/membership';
import { listActiveGuardianUserIds } from '@kinlatch/domain/rules/collectors';
import { type AccountContext, createOrgContext, type OrgContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { listLinkedContacts } from '../contacts/update-linked-contacts';
import type { Dependencies } from '../dependencies';
import { processDocuments } from '../jobs/process-documents';
import { removeMembership } from '../members/remove-membership';
import { deleteEmptyOrganisation, isOrganisationEmpty } from './delete-empty-organisation';

/** Ignores invited, suspended and restricted guardians, to whom a refusal would reveal where a child is. */
async function assertNoChildCheckedIn(context: OrgContext): Promise<void> {
  const { store, userId, today, organisation } = context;
  const childIds = (await listLinkedContacts(context, userId))
    .filter(contacts => listActiveGuardianUserIds(contacts, today).includes(userId))
    .map(({ id }) => id);
  const [presence] = await store.getMany('presences', childIds);
  if (presence) {
    throw new RefusalError(
      'own_child_checked_in',
      `participant ${presence.id}, whose guardian is user ${userId}, is checked in`,
      { organisationName: organisation.name },
    );
  }
}

async function leaveOrganisation(context: AccountContext, membership: Membership): Promise<void> {
  const organisation = await context.store.getOrRefuse('organisations', membership.orgId);
  const orgContext = createOrgContext(context, organisation, membership.displayName);
  if (membership.role === 'admin' && (await isOrganisationEmpty(orgContext))) {
    await deleteEmptyOrganisation(orgContext);
    return;
  }
  await assertNoChildCheckedIn(orgContext);
  await removeMembership(orgContext, membership);
}

/** One transaction covers every organisation, so a refusal in any of them deletes nothing. */
export async function deleteAccount(context: AccountContext): Promise<void> {
  const { dependencies, store, userId } = context;
  const memberships = await store.query('memberships', { where: [['authSubject', '==', userId]] });
  for (const membership of memberships) {
    await leaveOrganisation(context, membership);
  }
  // Searching every organisation also covers those whose membership ended earlier.
  for (const name of ['notifications', 'devices'] as const) {
    await processDocuments(dependencies, name, { where: [['userId', '==', userId]] }, async owned =>
      store.forOrganisation(owned.orgId).delete(name, owned.id),
    );
  }
  store.delete('users', userId);
}

deleteAccount.afterCommit = async ({ auth }: Dependencies, userId: string): Promise<void> => {
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (users.length > 0) {
    await auth.deleteUser(userId);
  }
};
