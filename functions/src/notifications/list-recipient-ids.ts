import type { Audience } from '@kinlatch/domain/contracts/notifications';
import { getMembershipId, type Membership } from '@kinlatch/domain/entities/membership';
import { isPresent, removeDuplicates } from '@kinlatch/domain/lists';
import type { OrgContext } from '../actions/context';

async function listGroupGuardianIds({ store }: OrgContext, groupId: string): Promise<string[]> {
  const [participants] = await Promise.all([
    store.queryWithoutLock('participants', { where: [['groupIds', 'array-contains', groupId]] }),
    store.getOrRefuse('groups', groupId),
  ]);
  return participants
    .filter(({ archived }) => !archived)
    .flatMap(({ guardianUserIds }) => guardianUserIds);
}

async function listTeamUserIds({ store }: OrgContext, teamId: string): Promise<string[]> {
  const { leadUserId, memberUserIds } = await store.getOrRefuse('teams', teamId);
  return [leadUserId, ...memberUserIds].filter(isPresent);
}

async function listAudienceMemberships(
  context: OrgContext,
  { kind, id }: Audience,
): Promise<Membership[]> {
  const { store, orgId } = context;
  if (id === null) {
    return store.queryWithoutLock('memberships', {
      where: [
        ['orgId', '==', orgId],
        ['status', '==', 'active'],
      ],
    });
  }
  const listUserIds = kind === 'group' ? listGroupGuardianIds : listTeamUserIds;
  const userIds = removeDuplicates(await listUserIds(context, id));
  return store.getMany(
    'memberships',
    userIds.map(userId => getMembershipId(orgId, userId)),
  );
}

/** The active members in `audience`, without the caller. */
export async function listRecipientIds(context: OrgContext, audience: Audience): Promise<string[]> {
  return (await listAudienceMemberships(context, audience))
    .filter(({ status, userId }) => status === 'active' && userId !== context.userId)
    .map(({ userId }) => userId);
}
