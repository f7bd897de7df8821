import { buildAttendance } from '@kinlatch/domain/entities/attendance';
import { DAY_MS, HOUR_MS, toZonedMoment } from '@kinlatch/domain/time';
import { createBulkParticipants } from '../../dev/factories/bulk-participants';
import {
  createMember,
  listDocuments,
  readDocument,
  writeDocuments,
} from '../../dev/factories/organisations';
import { PAGE_SIZE } from '../../functions/src/store/read-pages';
import {
  backend,
  checkIn,
  createFamilyFixture,
  createTestOrganisation,
  expectRefusal,
} from '../support/backend';
import {
  closeEvent,
  createCheckedInFixture,
  listEvents,
  parseLocalTime,
  readAttendance,
  runEventJob,
  saveTestEvent,
} from '../support/events';
import { readPickupCode } from '../support/passes';

const THREE_SUNDAYS = { weekdays: [0], untilDate: '2027-01-31' };

const listLocalStarts = async org =>
  (await listEvents(org)).map(({ startsAt }) =>
    toZonedMoment(startsAt, 'America/Chicago').format('MM-DD HH:mm'),
  );
const listNames = async org => (await listEvents(org)).map(({ name }) => name);
const buildTimes = (start, end) => ({
  startsAt: parseLocalTime(start),
  endsAt: parseLocalTime(end),
});

async function createSeriesFixture(fields = {}) {
  const org = await createTestOrganisation();
  await saveTestEvent(org, { repeat: THREE_SUNDAYS, ...fields });
  return { org, events: await listEvents(org) };
}

describe('saveEvent', () => {
  let org;
  beforeAll(async () => {
    org = await createTestOrganisation();
  });

  it('stores defaults for the optional fields', async () => {
    expect(await saveTestEvent(org)).toMatchObject({
      radiusM: 150,
      lat: null,
      seriesId: null,
      status: 'scheduled',
    });
  });

  it('stores negative and zero coordinates', async () => {
    expect(await saveTestEvent(org, { lat: 0, lng: -78.5 })).toMatchObject({ lat: 0, lng: -78.5 });
  });

  it('stores status open inside the check-in window', async () => {
    const event = await saveTestEvent(org, buildTimes('2027-01-10 09:30', '2027-01-10 11:00'));
    expect(event.status).toBe('open');
  });

  it('returns forbidden for a volunteer', async () => {
    const volunteer = await createMember(org, 'volunteer');
    await expectRefusal(saveTestEvent({ ...org, admin: volunteer }), 'forbidden');
  });

  it('returns not_found for an unknown group', async () => {
    await expectRefusal(saveTestEvent(org, { groupIds: ['unknown'] }), 'not_found');
  });

  it.each([
    ['endsAt', buildTimes('2027-01-17 09:00', '2027-01-17 09:00')],
    ['endsAt', buildTimes('2027-01-17 09:00', '2027-01-24 09:01')],
    ['radiusM', { radiusM: 49 }],
    ['radiusM', { radiusM: 501 }],
    ['lat', { lat: 91, lng: 0 }],
    ['lng', { lat: 41 }],
    ['groupIds', { groupIds: Array(31).fill('a') }],
    ['repeat.weekdays', { repeat: { weekdays: [], untilDate: '2027-02-01' } }],
    ['repeat.untilDate', { repeat: { weekdays: [0], untilDate: '2027-01-16' } }],
    ['repeat.untilDate', { repeat: { weekdays: [0], untilDate: '2028-01-18' } }],
  ])('returns invalid_input for %s (case %#)', async (field, fields) => {
    await expect(saveTestEvent(org, fields)).rejects.toMatchObject({
      details: { reasonCode: 'invalid_input', field },
    });
  });

  it('returns event_not_editable for a cancelled event', async () => {
    const event = await saveTestEvent(org);
    await org.admin.call('cancelEvent', { eventId: event.id });
    await expectRefusal(saveTestEvent(org, event), 'event_not_editable');
  });
});

describe('a series', () => {
  it('keeps 09:00 across the start of daylight saving', async () => {
    const { events } = await createSeriesFixture({
      ...buildTimes('2027-03-07 09:00', '2027-03-07 10:30'),
      repeat: { weekdays: [0], untilDate: '2027-03-14' },
    });
    expect(events.map(({ startsAt }) => new Date(startsAt).toISOString())).toEqual([
      '2027-03-07T15:00:00.000Z',
      '2027-03-14T14:00:00.000Z',
    ]);
  });

  it('can repeat daily for a whole year under one audit entry', async () => {
    const { org, events } = await createSeriesFixture({
      repeat: { weekdays: [0, 1, 2, 3, 4, 5, 6], untilDate: '2028-01-17' },
    });
    expect(events).toHaveLength(366);
    expect(await listDocuments(org, 'auditEntries')).toMatchObject([
      { action: 'saveEvent', after: { eventCount: 366 } },
    ]);
  });

  it('gains only the missing dates when repeat is sent again', async () => {
    const { org, events } = await createSeriesFixture();
    await saveTestEvent(org, {
      ...events[0],
      repeat: { ...THREE_SUNDAYS, untilDate: '2027-02-07' },
    });
    expect(await listLocalStarts(org)).toEqual([
      '01-17 09:00',
      '01-24 09:00',
      '01-31 09:00',
      '02-07 09:00',
    ]);
  });

  it('changes one occurrence by default', async () => {
    const { org, events } = await createSeriesFixture();
    await saveTestEvent(org, { ...events[1], name: 'Party' });
    expect(await listNames(org)).toEqual(['Sunday School', 'Party', 'Sunday School']);
  });

  it('changes the later occurrences too for scope following', async () => {
    const { org, events } = await createSeriesFixture();
    await saveTestEvent(org, { ...events[1], name: 'Party', scope: 'following' });
    expect(await listNames(org)).toEqual(['Sunday School', 'Party', 'Party']);
  });

  it('moves the following occurrences to the new weekday and wall-clock time', async () => {
    const { org, events } = await createSeriesFixture({
      ...buildTimes('2027-03-07 09:00', '2027-03-07 10:30'),
      repeat: { weekdays: [0], untilDate: '2027-03-21' },
    });
    await saveTestEvent(org, {
      ...events[0],
      ...buildTimes('2027-03-06 19:30', '2027-03-06 21:00'),
      scope: 'following',
    });
    expect(await listLocalStarts(org)).toEqual(['03-06 19:30', '03-13 19:30', '03-20 19:30']);
  });

  it('leaves a cancelled occurrence unchanged', async () => {
    const { org, events } = await createSeriesFixture();
    await org.admin.call('cancelEvent', { eventId: events[1].id });
    await saveTestEvent(org, { ...events[0], name: 'Party', scope: 'following' });
    expect(await listNames(org)).toEqual(['Party', 'Sunday School', 'Party']);
  });
});

describe('an edit', () => {
  it('updates the copies on attendances', async () => {
    const fixture = await createCheckedInFixture();
    const endsAt = fixture.event.endsAt + HOUR_MS;
    await saveTestEvent(fixture.org, { ...fixture.event, name: 'Party', endsAt });
    expect(await readAttendance(fixture)).toMatchObject({
      status: 'checked_in',
      eventName: 'Party',
      eventEndsAt: endsAt,
    });
  });

  it('leaves more than a page of attendances to the job', async () => {
    const org = await createTestOrganisation();
    const event = await saveTestEvent(org);
    const participants = await createBulkParticipants(org, PAGE_SIZE + 1);
    await writeDocuments(
      org,
      'attendances',
      participants.map(participant =>
        buildAttendance(event, participant, { status: 'checked_out' }),
      ),
    );

    await saveTestEvent(org, { ...event, name: 'Party' });
    await runEventJob('completeEventChanges');

    const renamed = await listDocuments(org, 'attendances', {
      where: [['eventName', '==', 'Party']],
    });
    expect(renamed).toHaveLength(PAGE_SIZE + 1);
    expect(await listEvents(org)).toMatchObject([{ hasStaleAttendances: false }]);
  });

  it('moves expiresAt with endsAt and keeps the PIN', async () => {
    const { org, event } = await createCheckedInFixture();
    const { pin, expiresAt } = await readPickupCode(org, event, 'Ana Rivera');
    await saveTestEvent(org, { ...event, endsAt: event.endsAt + 6 * HOUR_MS });
    expect(await readPickupCode(org, event, 'Ana Rivera')).toMatchObject({
      pin,
      expiresAt: expiresAt + 6 * HOUR_MS,
    });
  });

  it('updates the copies on duties', async () => {
    const { org, admin, event } = await createFamilyFixture();
    await admin.call('saveDuty', { id: 'duty', eventId: event.id, title: 'Welcome desk' });
    await saveTestEvent(org, { ...event, name: 'Party' });
    expect(await readDocument(org, 'duties', 'duty')).toMatchObject({ eventName: 'Party' });
  });

  it('deletes the summary of a closed event, which stays closed', async () => {
    const { org, event } = await createFamilyFixture();
    await closeEvent(event);
    await writeDocuments(org, 'eventSummaries', [{ id: event.id, orgId: org.orgId }]);
    expect(await saveTestEvent(org, { ...event, name: 'Party' })).toMatchObject({
      status: 'closed',
    });
    expect(await listDocuments(org, 'eventSummaries')).toEqual([]);
  });

  it('removes the no_show marks of a closed event that moves to a later day', async () => {
    const fixture = await createFamilyFixture();
    const { org, event } = fixture;
    await closeEvent(event);
    const moved = await saveTestEvent(org, {
      ...event,
      startsAt: event.startsAt + DAY_MS,
      endsAt: event.endsAt + DAY_MS,
    });
    expect(moved.status).toBe('scheduled');
    expect(await readAttendance(fixture)).toBeUndefined();
  });

  it('resolves the overdue alerts of a closed event that is extended', async () => {
    const { org, event } = await createCheckedInFixture();
    await closeEvent(event);
    await saveTestEvent(org, { ...event, endsAt: backend.clock.now() + HOUR_MS });
    expect(await listDocuments(org, 'alerts')).toMatchObject([{ status: 'resolved' }]);
  });
});

describe('a sleepover from Friday 20:00 to Saturday 08:00', () => {
  async function checkInAt(time) {
    const fixture = await createFamilyFixture();
    const event = await saveTestEvent(
      fixture.org,
      buildTimes('2027-01-15 20:00', '2027-01-16 08:00'),
    );
    backend.clock.setTime(parseLocalTime(time));
    await checkIn(fixture.volunteer, event, [fixture.participant]);
    return { ...fixture, event };
  }

  it('accepts a check-in at 00:15', async () => {
    expect(await readAttendance(await checkInAt('2027-01-16 00:15'))).toMatchObject({
      status: 'checked_in',
    });
  });

  it('accepts the 20:05 code at 07:55', async () => {
    const { org, event, volunteer } = await checkInAt('2027-01-15 20:05');
    const { qrToken } = await readPickupCode(org, event, 'Ana Rivera');
    backend.clock.setTime(parseLocalTime('2027-01-16 07:55'));
    expect(await volunteer.call('verifyPickup', { credential: { qrToken } })).toMatchObject({
      collector: { name: 'Ana Rivera' },
    });
  });

  it('counts as one session', async () => {
    const { admin } = await checkInAt('2027-01-16 00:15');
    expect(
      await admin.call('getReport', { fromDate: '2027-01-15', toDate: '2027-01-16' }),
    ).toMatchObject({ sessionCount: 1, checkInCount: 1 });
  });
});
