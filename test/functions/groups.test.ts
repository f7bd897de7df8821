import { DAY_MS } from '@kinlatch/domain/time';
import { listDocuments, readDocument } from '../../dev/factories/organisations';
import {
  createEvent,
  createGroup,
  createParticipant,
  createParticipants,
} from '../../dev/factories/roster';
import { GROUP_REMOVAL_PAGE_SIZE } from '../../functions/src/groups/delete-group';
import { backend, createTestOrganisation, expectRefusal } from '../support/backend';

let org;
let group;

beforeEach(async () => {
  org = await createTestOrganisation();
  group = await createGroup(org);
});

const deleteGroup = () => org.admin.call('deleteGroup', { groupId: group.id });

describe('saveGroup', () => {
  it('returns duplicate_group_name for a name that differs only in case', async () => {
    await expectRefusal(
      org.admin.call('saveGroup', { id: 'second', name: 'EXPLORERS' }),
      'duplicate_group_name',
    );
  });

  it('returns invalid_input when ageMax is below ageMin', async () => {
    await expectRefusal(
      org.admin.call('saveGroup', { ...group, ageMin: 3, ageMax: 2 }),
      'invalid_input',
    );
  });
});

describe('deleteGroup', () => {
  it('deletes the group', async () => {
    expect(await deleteGroup()).toEqual({ isDeleted: true });
    expect(await listDocuments(org, 'groups')).toEqual([]);
  });

  it('leaves participants in their other groups', async () => {
    const { id } = await createParticipant(org, { groupIds: [group.id, 'choir'] });
    await deleteGroup();
    expect((await readDocument(org, 'participants', id)).groupIds).toEqual(['choir']);
  });

  it('empties a group that is larger than one page over several calls', async () => {
    await createParticipants(
      org,
      Array(GROUP_REMOVAL_PAGE_SIZE + 1).fill({ groupIds: [group.id] }),
    );

    const outputs = [await deleteGroup(), await deleteGroup()];

    expect(outputs).toEqual([{ isDeleted: false }, { isDeleted: true }]);
    const participants = await listDocuments(org, 'participants');
    expect(participants.flatMap(({ groupIds }) => groupIds)).toEqual([]);
  });

  it('refuses to delete the only group of an upcoming event', async () => {
    await createEvent(org, { groupIds: [group.id] });
    await expect(deleteGroup()).rejects.toMatchObject({
      details: { reasonCode: 'group_in_use', eventName: 'Sunday School' },
    });
  });

  it('removes the group from an upcoming event that has others', async () => {
    const { id } = await createEvent(org, { groupIds: [group.id, 'choir'] });
    await deleteGroup();
    expect((await readDocument(org, 'events', id)).groupIds).toEqual(['choir']);
  });

  it.each([
    ['an ended', { startsAt: backend.clock.now() - DAY_MS }],
    ['a cancelled', { status: 'cancelled', cancelledAt: backend.clock.now() }],
  ])('does not turn %s event into an event for everyone', async (_name, fields) => {
    const { id } = await createEvent(org, { groupIds: [group.id], ...fields });
    await deleteGroup();
    expect((await readDocument(org, 'events', id)).groupIds).toEqual([group.id]);
  });
});
