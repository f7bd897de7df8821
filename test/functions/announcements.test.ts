import { randomUUID } from 'node:crypto';
import { createMember, listDocuments, writeDocuments } from '../../dev/factories/organisations';
import { buildGuardian, createGroup, createParticipants } from '../../dev/factories/roster';
import { ANNOUNCEMENT_BATCH_SIZE } from '../../functions/src/notifications/announcement-batches';
import { notificationJobs } from '../../functions/src/notifications/jobs';
import { buildMembership } from '../../packages/domain/src/entities/membership';
import { backend, createTestOrganisation, expectRefusal } from '../support/backend';

function sendAnnouncement(sender, fields = {}, overrides = {}) {
  const input = {
    audience: { kind: 'everyone' },
    title: 'Snow day',
    body: 'Stay home.',
    ...fields,
  };
  return sender.call('sendAnnouncement', input, overrides);
}

const listUnread = org => listDocuments(org, 'notifications', { where: [['readAt', '==', null]] });
const listUserIds = members => members.map(({ userId }) => userId).sort();

describe('sendAnnouncement', () => {
  it('reaches every active member except the sender', async () => {
    const org = await createTestOrganisation();
    const [parent, volunteer] = await Promise.all([
      createMember(org, 'parent'),
      createMember(org, 'volunteer'),
      createMember(org, 'parent', { status: 'invited' }),
      createMember(org, 'parent', { status: 'suspended' }),
    ]);
    expect(await sendAnnouncement(org.admin)).toEqual({ recipientCount: 2 });
    expect(listUserIds(await listUnread(org))).toEqual(listUserIds([parent, volunteer]));
  });

  it('reaches each guardian of a group’s unarchived children once', async () => {
    const org = await createTestOrganisation();
    const [group, parent, formerParent, otherParent] = await Promise.all([
      createGroup(org),
      ...[1, 2, 3].map(() => createMember(org, 'parent')),
    ]);
    const groupIds = [group.id];
    await createParticipants(org, [
      { groupIds, guardians: [buildGuardian(parent)] },
      { groupIds, guardians: [buildGuardian(parent)] },
      { groupIds, guardians: [buildGuardian(formerParent)], archived: true },
      { guardians: [buildGuardian(otherParent)] },
    ]);

    await sendAnnouncement(org.admin, { audience: { kind: 'group', id: group.id } });

    expect(listUserIds(await listUnread(org))).toEqual([parent.userId]);
  });

  it('reaches a team’s lead and members', async () => {
    const org = await createTestOrganisation();
    const [lead, member] = await Promise.all([1, 2, 3].map(() => createMember(org, 'volunteer')));
    const team = { id: randomUUID(), leadUserId: lead.userId, memberUserIds: [member.userId] };
    await writeDocuments(org, 'teams', [team]);

    await sendAnnouncement(org.admin, { audience: { kind: 'team', id: team.id } });

    expect(listUserIds(await listUnread(org))).toEqual(listUserIds([lead, member]));
  });

  it('reaches an audience of several batches once each', async () => {
    const org = await createTestOrganisation();
    const members = Array.from({ length: 2 * ANNOUNCEMENT_BATCH_SIZE + 1 }, (_, index) =>
      buildMembership(
        { id: org.orgId, name: org.name },
        { userId: `user-${index}`, displayName: 'Ana Rivera', status: 'active' },
      ),
    );
    await writeDocuments(org, 'memberships', members);

    await sendAnnouncement(org.admin);
    await notificationJobs.sendAnnouncementBatches.run(backend, backend.clock.now());

    expect(listUserIds(await listUnread(org))).toEqual(listUserIds(members));
    expect(await listDocuments(org, 'announcementBatches')).toEqual([]);
  });

  it.each([
    [true, 'alert', expect.stringMatching(/^\+/)],
    [false, 'general', null],
  ])(
    'with isUrgent %s has kind %s and sets the sender’s phone to match',
    async (isUrgent, kind, phone) => {
      const org = await createTestOrganisation();
      await createMember(org, 'parent');
      await sendAnnouncement(org.admin, { isUrgent });
      expect(await listUnread(org)).toMatchObject([{ isUrgent, kind, sender: { phone } }]);
    },
  );

  it('leaves the sender a read copy that is not delivered', async () => {
    const org = await createTestOrganisation();
    await createMember(org, 'parent');
    await sendAnnouncement(org.admin, { isUrgent: true });
    expect(
      await listDocuments(org, 'notifications', { where: [['userId', '==', org.admin.userId]] }),
    ).toMatchObject([{ readAt: backend.clock.now(), nextDeliveryAt: null }]);
  });

  it('sends once when the requestId is repeated', async () => {
    const org = await createTestOrganisation();
    await createMember(org, 'parent');
    const overrides = { requestId: randomUUID() };
    await sendAnnouncement(org.admin, {}, overrides);
    await sendAnnouncement(org.admin, {}, overrides);
    expect(await listUnread(org)).toHaveLength(1);
  });

  it.each([
    ['no_recipients', 'an empty audience', {}],
    ['not_found', 'an unknown group', { audience: { kind: 'group', id: 'unknown' } }],
    ['invalid_input', 'a team without an id', { audience: { kind: 'team' } }],
    ['invalid_input', 'a body over the limit', { body: 'x'.repeat(1001) }],
    ['invalid_input', 'a title with a line break', { title: 'Snow\nday' }],
  ])('returns %s for %s', async (reasonCode, _description, fields) => {
    const { admin } = await createTestOrganisation();
    await expectRefusal(sendAnnouncement(admin, fields), reasonCode);
  });

  it('returns forbidden for a volunteer', async () => {
    const volunteer = await createMember(await createTestOrganisation(), 'volunteer');
    await expectRefusal(sendAnnouncement(volunteer), 'forbidden');
  });
});
