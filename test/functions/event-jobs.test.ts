import { EVENT_CLOSE_DELAY_MS } from '@kinlatch/domain/rules/event-schedule';
import { DEFAULT_SETTINGS } from '@kinlatch/domain/entities/organisation';
import { DAY_MS, MINUTE_MS } from '@kinlatch/domain/time';
import { createBulkParticipants } from '../../dev/factories/bulk-participants';
import { listDocuments, readDocument } from '../../dev/factories/organisations';
import { createEvent, createGroup, createParticipant } from '../../dev/factories/roster';
import { PAGE_SIZE } from '../../functions/src/store/read-pages';
import { backend, checkIn, createFamilyFixture, createTestOrganisation } from '../support/backend';
import {
  closeEvent,
  createCheckedInFixture,
  readAttendance,
  runEventJob,
  saveTestEvent,
} from '../support/events';
import { readPickupCode } from '../support/passes';

const readStatus = async (org, event) => (await readDocument(org, 'events', event.id)).status;
const listAlertNotifications = org =>
  listDocuments(org, 'notifications', { where: [['kind', '==', 'alert']] });

describe('the stored status', () => {
  it('becomes open when the check-in window of the organisation opens', async () => {
    const org = await createTestOrganisation({
      settings: { ...DEFAULT_SETTINGS, checkInOpensMin: 90 },
    });
    const event = await saveTestEvent(org);

    await runEventJob('updateEventStatuses', event.startsAt - 90 * MINUTE_MS - 1);
    expect(await readStatus(org, event)).toBe('scheduled');

    await runEventJob('updateEventStatuses', event.startsAt - 90 * MINUTE_MS);
    expect(await readStatus(org, event)).toBe('open');
  });

  it('becomes closed 2 hours after the end', async () => {
    const org = await createTestOrganisation();
    const event = await createEvent(org);

    await runEventJob('updateEventStatuses', event.endsAt + EVENT_CLOSE_DELAY_MS - 1);
    expect(await readStatus(org, event)).toBe('open');

    await closeEvent(event);
    expect(await readStatus(org, event)).toBe('closed');
  });

  it('goes from scheduled to closed after days of downtime', async () => {
    const fixture = await createFamilyFixture();
    await runEventJob('updateEventStatuses', fixture.event.endsAt + 3 * DAY_MS);
    expect(await readStatus(fixture.org, fixture.event)).toBe('closed');
    expect(await readAttendance(fixture)).toMatchObject({ status: 'no_show' });
  });

  it('changes for other organisations when one fails', async () => {
    const failingEvent = await createEvent({ dependencies: backend, orgId: 'missing' });
    const org = await createTestOrganisation();
    const event = await createEvent(org);

    await closeEvent(event);
    await backend.firestore.doc(`organisations/missing/events/${failingEvent.id}`).delete();

    expect(await readStatus(org, event)).toBe('closed');
    expect(backend.loggedErrors).toMatchObject([
      { message: expect.stringContaining(failingEvent.id) },
    ]);
  });
});

describe('no_show marking', () => {
  it('marks only the unarchived members of the groups who existed when the event ended', async () => {
    const org = await createTestOrganisation();
    const groupIds = [(await createGroup(org)).id];
    const event = await createEvent(org, { groupIds });
    const [expected] = await Promise.all([
      createParticipant(org, { groupIds }),
      createParticipant(org, { groupIds: [] }),
      createParticipant(org, { groupIds, archived: true, archivedAt: 0 }),
      createParticipant(org, { groupIds, createdAt: event.endsAt + 1 }),
    ]);

    await closeEvent(event);

    expect(await listDocuments(org, 'attendances')).toMatchObject([
      { participantId: expected.id, status: 'no_show', groupIds },
    ]);
  });

  it('marks nobody at a cancelled event', async () => {
    const fixture = await createFamilyFixture();
    await fixture.admin.call('cancelEvent', { eventId: fixture.event.id });
    await closeEvent(fixture.event);
    expect(await readAttendance(fixture)).toBeUndefined();
  });

  it('marks every page of a large roster', async () => {
    const org = await createTestOrganisation();
    await createBulkParticipants(org, 2 * PAGE_SIZE + 1);
    await closeEvent(await createEvent(org));
    expect(await listDocuments(org, 'attendances')).toHaveLength(2 * PAGE_SIZE + 1);
  });

  it('keeps a check-in that syncs after the job has listed the expected participants', async () => {
    const fixture = await createFamilyFixture();
    const { volunteer, event, participant } = fixture;
    const transactionSpy = jest
      .spyOn(backend.firestore, 'runTransaction')
      .mockImplementation(async markPage => {
        transactionSpy.mockRestore();
        await checkIn(volunteer, event, [participant], { deviceCheckedInAt: event.startsAt });
        return backend.firestore.runTransaction(markPage);
      });

    await closeEvent(event);

    expect(await readAttendance(fixture)).toMatchObject({
      status: 'checked_in',
      checkedInAt: event.startsAt,
    });
  });

  it('keeps a check-in that races the close', async () => {
    const fixture = await createFamilyFixture();
    const { volunteer, event, participant } = fixture;
    await Promise.all([
      closeEvent(event),
      checkIn(volunteer, event, [participant], { deviceCheckedInAt: event.startsAt }),
    ]);
    expect(await readAttendance(fixture)).toMatchObject({ status: 'checked_in' });
  });
});

describe('an overdue alert', () => {
  it('opens at the close and leaves the participant checked in', async () => {
    const fixture = await createCheckedInFixture();
    await closeEvent(fixture.event);
    const attendance = await readAttendance(fixture);
    expect(attendance.status).toBe('checked_in');
    expect(await listDocuments(fixture.org, 'alerts')).toMatchObject([
      {
        kind: 'overdue_pickup',
        status: 'open',
        subjectId: attendance.id,
        participantName: 'Mia Rivera',
      },
    ]);
  });

  it('notifies an administrator once for several participants', async () => {
    const { org, admin, volunteer, event } = await createCheckedInFixture();
    await checkIn(volunteer, event, [await createParticipant(org, { firstName: 'Leo' })]);
    await closeEvent(event);
    expect(await listAlertNotifications(org)).toMatchObject([
      { userId: admin.userId, title: '2 overdue pickups', isUrgent: true },
    ]);
  });

  it('is resolved by the release', async () => {
    const { org, volunteer, event } = await createCheckedInFixture();
    const { qrToken, attendanceIds } = await readPickupCode(org, event, 'Ana Rivera');
    await closeEvent(event);
    await volunteer.call('releaseParticipants', { credential: { qrToken }, attendanceIds });
    expect(await listDocuments(org, 'alerts')).toMatchObject([
      { status: 'resolved', resolution: 'released' },
    ]);
  });

  it('opens for a check-in that syncs after the close', async () => {
    const { org, volunteer, event, participant } = await createFamilyFixture();
    await closeEvent(event);
    await checkIn(volunteer, event, [participant], { deviceCheckedInAt: event.startsAt });
    await runEventJob('detectOverduePickups');
    expect(await listDocuments(org, 'alerts')).toMatchObject([
      { kind: 'overdue_pickup', status: 'open' },
    ]);
  });

  it('opens for a participant who is left at a cancelled event', async () => {
    const { org, admin, event } = await createCheckedInFixture();
    await admin.call('cancelEvent', { eventId: event.id });
    await runEventJob('detectOverduePickups', event.endsAt + EVENT_CLOSE_DELAY_MS);
    expect(await listDocuments(org, 'alerts')).toMatchObject([
      { kind: 'overdue_pickup', status: 'open' },
    ]);
  });
});

describe('a repeated close', () => {
  async function expectSingleClose(org) {
    const closeEntries = await listDocuments(org, 'auditEntries', {
      where: [['action', '==', 'closeEvent']],
    });
    expect(closeEntries).toHaveLength(1);
    expect(await listDocuments(org, 'alerts')).toMatchObject([{ status: 'open' }]);
    expect(await listAlertNotifications(org)).toHaveLength(1);
    expect(backend.loggedErrors).toEqual([]);
  }

  it('creates nothing twice on the next day', async () => {
    const { org, event } = await createCheckedInFixture();
    await closeEvent(event);
    await runEventJob('updateEventStatuses', event.endsAt + DAY_MS);
    await runEventJob('detectOverduePickups');
    await expectSingleClose(org);
  });

  it('creates nothing twice when two runs overlap', async () => {
    const { org, event } = await createCheckedInFixture();
    await Promise.all([closeEvent(event), closeEvent(event)]);
    await expectSingleClose(org);
  });
});
