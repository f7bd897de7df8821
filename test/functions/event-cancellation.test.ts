import { createBulkParticipants } from '../../dev/factories/bulk-participants';
import { createMember, listDocuments } from '../../dev/factories/organisations';
import {
  buildGuardian,
  createEvent,
  createGroup,
  createParticipant,
} from '../../dev/factories/roster';
import { PAGE_SIZE } from '../../functions/src/store/read-pages';
import {
  checkIn,
  createFamilyFixture,
  createTestOrganisation,
  expectRefusal,
} from '../support/backend';
import {
  closeEvent,
  listEvents,
  readAttendance,
  runEventJob,
  saveTestEvent,
} from '../support/events';
import { readPickupCode } from '../support/passes';

const THREE_SUNDAYS = { weekdays: [0], untilDate: '2027-01-31' };

const listNotices = (org, refType = 'event') =>
  listDocuments(org, 'notifications', { where: [['refType', '==', refType]] });
const cancelEvent = (org, event, scope = undefined) =>
  org.admin.call('cancelEvent', { eventId: event.id, scope });

describe('cancelEvent', () => {
  it('returns forbidden for a volunteer', async () => {
    const { volunteer, event } = await createFamilyFixture();
    await expectRefusal(volunteer.call('cancelEvent', { eventId: event.id }), 'forbidden');
  });

  it('closes check-in', async () => {
    const { org, volunteer, event, participant } = await createFamilyFixture();
    await cancelEvent(org, event);
    const { results } = await checkIn(volunteer, event, [participant]);
    expect(results).toMatchObject([{ reasonCode: 'check_in_closed' }]);
  });

  it.each([
    ['single', ['scheduled', 'cancelled', 'scheduled']],
    ['following', ['scheduled', 'cancelled', 'cancelled']],
  ])('applies scope %s to a series', async (scope, expectedStatuses) => {
    const org = await createTestOrganisation();
    await saveTestEvent(org, { repeat: THREE_SUNDAYS });
    await cancelEvent(org, (await listEvents(org))[1], scope);
    expect((await listEvents(org)).map(({ status }) => status)).toEqual(expectedStatuses);
  });

  it('does not block the release of a participant who is checked in', async () => {
    const fixture = await createFamilyFixture();
    const { org, volunteer, event, participant } = fixture;
    await checkIn(volunteer, event, [participant]);
    const { qrToken, attendanceIds } = await readPickupCode(org, event, 'Ana Rivera');
    await cancelEvent(org, event);

    await volunteer.call('releaseParticipants', { credential: { qrToken }, attendanceIds });

    expect(await readAttendance(fixture)).toMatchObject({ status: 'checked_out' });
  });

  it('removes the no_show marks of a closed event', async () => {
    const fixture = await createFamilyFixture();
    await closeEvent(fixture.event);
    await cancelEvent(fixture.org, fixture.event);
    expect(await readAttendance(fixture)).toBeUndefined();
  });

  it('changes nothing the second time', async () => {
    const { org, event } = await createFamilyFixture();
    await cancelEvent(org, event);
    await cancelEvent(org, event);
    expect(await listDocuments(org, 'auditEntries')).toHaveLength(1);
  });
});

describe('the cancellation notice', () => {
  it('reaches a guardian once for two children and three occurrences', async () => {
    const { org, parent } = await createFamilyFixture();
    await createParticipant(org, { firstName: 'Leo', guardians: [buildGuardian(parent)] });

    await cancelEvent(org, await saveTestEvent(org, { repeat: THREE_SUNDAYS }), 'following');

    expect(await listNotices(org)).toMatchObject([
      {
        userId: parent.userId,
        title: 'Sunday School is cancelled',
        body: expect.stringMatching(/Sunday, January 17 at 9:00.AM, or on the 2 dates after that/),
      },
    ]);
  });

  it('reaches a volunteer who has a duty at the event', async () => {
    const { org, admin, volunteer, event } = await createFamilyFixture();
    await admin.call('saveDuty', {
      id: 'duty',
      eventId: event.id,
      title: 'Welcome desk',
      userId: volunteer.userId,
    });
    await cancelEvent(org, event);
    const notices = (await listDocuments(org, 'notifications')).filter(({ title, body }) =>
      /cancelled/i.test(title + body),
    );
    expect(notices.map(({ userId }) => userId)).toContain(volunteer.userId);
  });

  it('skips families outside the groups of the event', async () => {
    const { org } = await createFamilyFixture();
    const event = await createEvent(org, { groupIds: [(await createGroup(org)).id] });
    await cancelEvent(org, event);
    expect(await listNotices(org)).toEqual([]);
  });

  it('reaches the family of a checked-in participant outside the groups', async () => {
    const { org, volunteer, parent, participant } = await createFamilyFixture();
    const event = await createEvent(org, { groupIds: [(await createGroup(org)).id] });
    await checkIn(volunteer, event, [participant]);
    await cancelEvent(org, event);
    expect(await listNotices(org)).toMatchObject([{ userId: parent.userId }]);
  });

  it('skips a suspended guardian', async () => {
    const org = await createTestOrganisation();
    const parent = await createMember(org, 'parent', { status: 'suspended' });
    await createParticipant(org, { guardians: [buildGuardian(parent)] });
    await cancelEvent(org, await createEvent(org));
    expect(await listNotices(org)).toEqual([]);
  });

  it('is not sent for an event that has ended', async () => {
    const { org, event } = await createFamilyFixture();
    org.dependencies.clock.setTime(event.endsAt + 1);
    await cancelEvent(org, event);
    expect(await listNotices(org)).toEqual([]);
  });

  it('reaches more than a page of guardians once each through the job', async () => {
    const org = await createTestOrganisation();
    await createBulkParticipants(org, PAGE_SIZE + 5);
    await cancelEvent(org, await createEvent(org));

    await runEventJob('completeEventChanges');

    expect(await listNotices(org)).toHaveLength(PAGE_SIZE + 5);
    expect(await listEvents(org)).toMatchObject([{ hasUnsentCancellations: false }]);
  });
});
