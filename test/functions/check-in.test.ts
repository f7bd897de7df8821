import { buildAttendance } from '@kinlatch/domain/entities/attendance';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kinlatch/domain/time';
import { createMember, listDocuments, writeDocuments } from '../../dev/factories/organisations';
import { createEvent } from '../../dev/factories/roster';
import { eventJobs } from '../../functions/src/events/jobs';
import {
  addRiveraSiblings,
  listUserNotifications,
  readAttendance,
  releaseByOverride,
} from '../support/attendance';
import { backend, checkIn, createFamilyFixture, expectRefusal } from '../support/backend';
import { readPickupCode } from '../support/passes';

const { clock } = backend;

async function submitCheckIn(fixture, { member = fixture.volunteer, ...input } = {}) {
  const { results } = await checkIn(member, fixture.event, [fixture.participant], input);
  return results[0].reasonCode ?? results[0].status;
}

/** Mia arrives at `arrivedAt` and is released 20 minutes later. The clock then stands 10 minutes after that. */
async function createReleasedFixture() {
  const fixture = await createFamilyFixture();
  const arrivedAt = clock.now();
  await submitCheckIn(fixture);
  clock.advanceBy(20 * MINUTE_MS);
  await releaseByOverride(fixture);
  clock.advanceBy(10 * MINUTE_MS);
  return { ...fixture, arrivedAt };
}

describe('checkInParticipants', () => {
  it('gives each sibling a separate result', async () => {
    const fixture = await createFamilyFixture();
    const siblings = await addRiveraSiblings(fixture, { emergencyContacts: [] });
    const { results } = await checkIn(fixture.volunteer, fixture.event, siblings);
    expect(results).toEqual([
      { participantId: siblings[0].id, status: 'refused', reasonCode: 'missing_emergency_contact' },
      { participantId: siblings[1].id, status: 'checked_in' },
    ]);
  });

  it('sends a guardian one notification for siblings', async () => {
    const fixture = await createFamilyFixture();
    await checkIn(fixture.volunteer, fixture.event, await addRiveraSiblings(fixture));
    expect(await listUserNotifications(fixture.org, fixture.parent)).toMatchObject([
      { title: 'Leo and Ava are checked in' },
    ]);
  });

  it.each([
    ['missing_guardian', { guardians: [] }],
    ['participant_archived', { archived: true, archivedAt: 0 }],
    [
      'forbidden',
      {
        restrictions: [
          { id: 'sam', name: 'Sam Whitlock', phone: null, userId: null, validTo: null },
        ],
      },
    ],
  ])('returns %s', async (expectedReason, participantFields) => {
    expect(await submitCheckIn(await createFamilyFixture(participantFields))).toBe(expectedReason);
  });

  it('opens exactly checkInOpensMin before startsAt', async () => {
    const fixture = await createFamilyFixture();
    clock.setTime(fixture.event.startsAt - 30 * MINUTE_MS - 1);
    expect(await submitCheckIn(fixture)).toBe('check_in_closed');
    clock.advanceBy(1);
    expect(await submitCheckIn(fixture)).toBe('checked_in');
  });

  it("accepts a participant outside the event's groups from staff", async () => {
    const fixture = await createFamilyFixture();
    const event = await createEvent(fixture.org, { groupIds: ['youth'] });
    expect(await submitCheckIn({ ...fixture, event })).toBe('checked_in');
  });

  it('stores one record when two stations submit a participant at once, and checks her brother in', async () => {
    const fixture = await createFamilyFixture();
    const { org, admin, volunteer, event, participant } = fixture;
    const [leo] = await addRiveraSiblings(fixture);

    const [first, second] = await Promise.all([
      checkIn(admin, event, [participant]),
      checkIn(volunteer, event, [participant, leo]),
    ]);

    const outcomes = [first, second].map(({ results }) => results[0].reasonCode ?? 'checked_in');
    expect(outcomes.sort()).toEqual(['already_checked_in', 'checked_in']);
    expect(second.results[1].status).toBe('checked_in');
    expect(await listDocuments(org, 'attendances')).toHaveLength(2);
  });
});

describe('a queued check-in', () => {
  it('is judged by its device time and replaces a no_show days later', async () => {
    const fixture = await createFamilyFixture();
    const deviceCheckedInAt = clock.now();
    await writeDocuments(fixture.org, 'attendances', [
      buildAttendance(fixture.event, fixture.participant),
    ]);
    clock.advanceBy(3 * DAY_MS);

    await submitCheckIn(fixture, { deviceCheckedInAt });

    expect(await readAttendance(fixture)).toMatchObject({
      status: 'checked_in',
      checkedInAt: deviceCheckedInAt,
      syncedAt: clock.now(),
    });
  });

  it("is never dated after the server's time", async () => {
    const fixture = await createFamilyFixture();
    await submitCheckIn(fixture, { deviceCheckedInAt: clock.now() + HOUR_MS });
    expect(await readAttendance(fixture)).toMatchObject({ checkedInAt: clock.now() });
  });

  it('is accepted when the event was cancelled and the participant archived after it', async () => {
    const deviceCheckedInAt = clock.now() - MINUTE_MS;
    const fixture = await createFamilyFixture({ archived: true, archivedAt: clock.now() });
    const event = await createEvent(fixture.org, { status: 'cancelled', cancelledAt: clock.now() });
    expect(await submitCheckIn({ ...fixture, event }, { deviceCheckedInAt })).toBe('checked_in');
  });

  it('gets an overdue alert from the next sweep when its event has closed', async () => {
    const fixture = await createFamilyFixture();
    const startsAt = clock.now() - DAY_MS;
    const event = await createEvent(fixture.org, { startsAt, status: 'closed' });

    await submitCheckIn({ ...fixture, event }, { deviceCheckedInAt: startsAt });
    await eventJobs.detectOverduePickups.run(backend, clock.now());

    expect(await listDocuments(fixture.org, 'alerts')).toMatchObject([
      { kind: 'overdue_pickup', status: 'open' },
    ]);
  });
});

describe('a duplicate', () => {
  it('replaces the record when it is earlier', async () => {
    const fixture = await createFamilyFixture();
    const deviceCheckedInAt = clock.now() - 5 * MINUTE_MS;
    await submitCheckIn(fixture, { member: fixture.admin });

    expect(await submitCheckIn(fixture, { deviceCheckedInAt })).toBe('already_checked_in');

    expect(await readAttendance(fixture)).toMatchObject({
      checkedInAt: deviceCheckedInAt,
      lastCheckedInAt: clock.now(),
      checkedInBy: fixture.volunteer.userId,
      confirmedBy: fixture.admin.userId,
    });
  });

  it('only confirms the record when it is later', async () => {
    const fixture = await createFamilyFixture();
    await submitCheckIn(fixture);
    const before = await readAttendance(fixture);
    clock.advanceBy(MINUTE_MS);

    await submitCheckIn(fixture, { member: fixture.admin, deviceCheckedInAt: clock.now() });

    expect(await readAttendance(fixture)).toEqual({
      ...before,
      lastCheckedInAt: clock.now(),
      confirmedBy: fixture.admin.userId,
    });
    expect(await listDocuments(fixture.org, 'alerts')).toEqual([]);
  });

  it('cannot move the time outside the window', async () => {
    const fixture = await createFamilyFixture();
    await submitCheckIn(fixture);
    await submitCheckIn(fixture, { deviceCheckedInAt: clock.now() - DAY_MS });
    expect(await readAttendance(fixture)).toMatchObject({ checkedInAt: clock.now() });
  });

  it('reopens nothing and changes no code when it is dated before the release', async () => {
    const fixture = await createReleasedFixture();
    const codes = await listDocuments(fixture.org, 'pickupCodes');

    await submitCheckIn(fixture, { deviceCheckedInAt: fixture.arrivedAt + MINUTE_MS });

    expect(await readAttendance(fixture)).toMatchObject({ status: 'checked_out' });
    expect(await listDocuments(fixture.org, 'pickupCodes')).toEqual(codes);
  });

  it('corrects the earlier visit that it belongs to', async () => {
    const fixture = await createReleasedFixture();
    await submitCheckIn(fixture);
    const deviceCheckedInAt = fixture.arrivedAt - MINUTE_MS;

    await submitCheckIn(fixture, { deviceCheckedInAt });

    expect(await readAttendance(fixture)).toMatchObject({
      checkedInAt: clock.now(),
      earlierVisits: [{ checkedInAt: deviceCheckedInAt }],
    });
  });
});

describe('a check-in after a release', () => {
  it('opens a new visit with a new token', async () => {
    const fixture = await createReleasedFixture();
    const readToken = async () =>
      (await readPickupCode(fixture.org, fixture.event, 'Ana Rivera')).qrToken;
    const firstToken = await readToken();

    await submitCheckIn(fixture);

    expect(await readAttendance(fixture)).toMatchObject({
      status: 'checked_in',
      checkedOutAt: null,
      earlierVisits: [{ checkedInAt: fixture.arrivedAt }],
    });
    expect(await readToken()).not.toBe(firstToken);
  });
});

describe('a check-in that was queued during a release at another event', () => {
  it('is recorded as ended by that release, and issues no code', async () => {
    const fixture = await createFamilyFixture();
    const secondFixture = { ...fixture, event: await createEvent(fixture.org) };
    await submitCheckIn(fixture);
    const deviceCheckedInAt = clock.now();
    clock.advanceBy(30 * MINUTE_MS);
    await releaseByOverride(fixture);

    await submitCheckIn(secondFixture, { deviceCheckedInAt });

    expect(await readAttendance(secondFixture)).toMatchObject({
      status: 'checked_out',
      checkedInAt: deviceCheckedInAt,
      checkedOutAt: clock.now(),
    });
    expect(await readPickupCode(fixture.org, secondFixture.event, 'Ana Rivera')).toBeUndefined();
  });
});

describe('a self check-in', () => {
  it.each([
    [undefined, 'manual'],
    ['geofence', 'geofence'],
  ])('with method %s is recorded as %s', async (method, checkInMethod) => {
    const fixture = await createFamilyFixture();
    await submitCheckIn(fixture, { member: fixture.parent, method });
    expect(await readAttendance(fixture)).toMatchObject({ checkInMethod, confirmedBy: null });
  });

  it('cannot claim the station method', async () => {
    const fixture = await createFamilyFixture();
    expect(await submitCheckIn(fixture, { member: fixture.parent, method: 'station' })).toBe(
      'forbidden',
    );
  });

  it('cannot carry a device time', async () => {
    const fixture = await createFamilyFixture();
    const input = { member: fixture.parent, deviceCheckedInAt: clock.now() };
    await expectRefusal(submitCheckIn(fixture, input), 'forbidden');
  });

  it("is refused for another family's participant", async () => {
    const fixture = await createFamilyFixture();
    const member = await createMember(fixture.org, 'parent', { displayName: 'Erik Berg' });
    expect(await submitCheckIn(fixture, { member })).toBe('forbidden');
  });

  it("returns not_expected outside the event's groups", async () => {
    const fixture = await createFamilyFixture();
    const event = await createEvent(fixture.org, { groupIds: ['youth'] });
    expect(await submitCheckIn({ ...fixture, event }, { member: fixture.parent })).toBe(
      'not_expected',
    );
  });

  it('is confirmed by confirmArrival', async () => {
    const fixture = await createFamilyFixture();
    await submitCheckIn(fixture, { member: fixture.parent });
    await fixture.volunteer.call('confirmArrival', {
      attendanceId: (await readAttendance(fixture)).id,
    });
    expect(await readAttendance(fixture)).toMatchObject({ confirmedBy: fixture.volunteer.userId });
  });
});
