import { getCollectionPath, ORGANISATION_COLLECTION_NAMES } from '@kinlatch/domain/collections';
import type { Membership } from '@kinlatch/domain/entities/membership';
import type { OrgContext } from '../actions/context';

function listMemberships({ store, orgId }: OrgContext): Promise<Membership[]> {
  return store.query('memberships', { where: [['orgId', '==', orgId]] });
}

/** True when it has no participant, archived or not, and nobody but the caller has joined. */
export async function isOrganisationEmpty(context: OrgContext): Promise<boolean> {
  const participants = await context.store.query('participants', {
    where: [['deletedAt', '==', null]],
    limit: 1,
  });
  return (
    participants.length === 0 &&
    (await listMemberships(context)).every(
      ({ userId, status }) => userId === context.userId || status === 'invited',
    )
  );
}

/** Deletes the organisation with its memberships, invitations and every document under it. */
export async function deleteEmptyOrganisation(context: OrgContext): Promise<void> {
  const { dependencies, store, orgId } = context;
  await Promise.all(
    ORGANISATION_COLLECTION_NAMES.map(async name => {
      // Unlike the store's queries, this also finds tombstones.
      const collection = dependencies.firestore.collection(getCollectionPath(orgId, name));
      (await collection.select().get()).forEach(({ id }) => store.delete(name, id));
    }),
  );
  (await listMemberships(context)).forEach(({ id }) => store.delete('memberships', id));
  store.delete('organisations', orgId);
}
