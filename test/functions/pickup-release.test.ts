import { randomUUID } from 'node:crypto';
import { getAlertId } from '@kinlatch/domain/entities/alert';
import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { HOUR_MS } from '@kinlatch/domain/time';
import { listDocuments, readDocument } from '../../dev/factories/organisations';
import { createEvent, createParticipant } from '../../dev/factories/roster';
import { raiseOverdueAlerts } from '../../functions/src/events/raise-overdue-alerts';
import { backend, checkIn, createTestOrganisation, expectRefusal } from '../support/backend';
import {
  createPickupFixture,
  expectRefusalDetails,
  listFirstNames,
  listNotificationTitles,
} from '../support/pickup';

describe('verifyPickup with a token', () => {
  it('returns the collector and their checked-in participants', async () => {
    const { readCode, verifyToken, mia, leo } = await createPickupFixture();
    expect(await verifyToken(await readCode('Rosa Rivera'))).toMatchObject({
      collector: { name: 'Rosa Rivera', relation: 'Grandmother' },
      participants: [
        { attendanceId: mia.attendanceId, participantId: mia.id },
        { attendanceId: leo.attendanceId, participantId: leo.id },
      ],
    });
  });

  it('returns not_authorised, naming nobody, in another organisation', async () => {
    const { qrToken } = await (await createPickupFixture()).readCode('Ana Rivera');
    const { admin } = await createTestOrganisation();
    await expectRefusalDetails(admin.call('verifyPickup', { credential: { qrToken } }), {
      reasonCode: 'not_authorised',
      cause: 'unknown_token',
      participants: [],
    });
  });

  it('returns forbidden to a parent who holds the token', async () => {
    const { ana, readCode } = await createPickupFixture();
    const { qrToken } = await readCode('Ana Rivera');
    await expectRefusal(ana.call('verifyPickup', { credential: { qrToken } }), 'forbidden');
  });

  it('returns code_expired from expiresAt', async () => {
    const { readCode, verifyToken } = await createPickupFixture();
    const code = await readCode('Ana Rivera');
    backend.clock.setTime(code.expiresAt);
    await expectRefusal(verifyToken(code), 'code_expired');
  });

  it('lists a sibling whom the collector may no longer collect as denied', async () => {
    const { readCode, verifyToken, removeContact, mia } = await createPickupFixture();
    await removeContact(mia);
    expect(await verifyToken(await readCode('Rosa Rivera'))).toMatchObject({
      participants: [{ firstName: 'Leo' }],
      deniedParticipants: [{ firstName: 'Mia' }],
    });
  });

  it('returns not_authorised for a suspended member', async () => {
    const { admin, dan, readCode, verifyToken } = await createPickupFixture();
    const code = await readCode('Dan Rivera');
    await admin.call('updateMembership', { userId: dan.userId, status: 'suspended' });
    await expectRefusalDetails(verifyToken(code), {
      reasonCode: 'not_authorised',
      cause: 'suspended',
    });
  });

  it('checks again when the requestId of a success is repeated', async () => {
    const { volunteer, readCode, releaseWithToken, mia, leo } = await createPickupFixture();
    const credential = { qrToken: (await readCode('Ana Rivera')).qrToken };
    const overrides = { requestId: randomUUID() };
    await volunteer.call('verifyPickup', { credential }, overrides);
    await releaseWithToken(credential, [mia, leo]);
    await expectRefusal(volunteer.call('verifyPickup', { credential }, overrides), 'code_used');
  });
});

describe('releaseParticipants', () => {
  it('records the collector, the staff member and the time', async () => {
    const { readCode, releaseWithToken, readAttendance, volunteer, rosa, mia } =
      await createPickupFixture();
    await releaseWithToken(await readCode('Rosa Rivera'), [mia]);
    expect(await readAttendance(mia)).toMatchObject({
      status: 'checked_out',
      checkedOutAt: backend.clock.now(),
      releasedTo: rosa.id,
      releasedBy: volunteer.userId,
      releaseMethod: 'qr',
    });
  });

  it('releases one sibling and keeps the pass working for the other', async () => {
    const { readCode, releaseWithToken, verifyToken, mia } = await createPickupFixture();
    const code = await readCode('Dan Rivera');
    await releaseWithToken(code, [mia, mia]);
    expect(listFirstNames(await verifyToken(code))).toEqual(['Leo']);
  });

  it('sets usedAt with the last participant on the code', async () => {
    const { readCode, releaseWithToken, mia, leo } = await createPickupFixture();
    const code = await readCode('Dan Rivera');
    await releaseWithToken(code, [mia]);
    await releaseWithToken(code, [leo]);
    expect(await readCode('Dan Rivera')).toMatchObject({ usedAt: backend.clock.now() });
  });

  it('tells another collector who collected and when', async () => {
    const { readCode, releaseWithToken, verifyToken, mia, leo } = await createPickupFixture();
    await releaseWithToken(await readCode('Rosa Rivera'), [mia, leo]);
    await expectRefusalDetails(verifyToken(await readCode('Dan Rivera')), {
      reasonCode: 'already_released',
      releasedToName: 'Rosa Rivera',
      releasedAt: backend.clock.now(),
    });
  });

  it('releases nobody when one attendance is not on the code', async () => {
    const fixture = await createPickupFixture();
    const { org, volunteer, event, mia } = fixture;
    const stranger = await createParticipant(org, { firstName: 'Noah' });
    await checkIn(volunteer, event, [stranger]);
    const requested = [mia, { attendanceId: getAttendanceId(event.id, stranger.id) }];

    await expectRefusal(
      fixture.releaseWithToken(await fixture.readCode('Ana Rivera'), requested),
      'not_authorised',
    );

    expect(await fixture.readAttendance(mia)).toMatchObject({ status: 'checked_in' });
  });

  it('refuses a contact who was removed after verification', async () => {
    const { readCode, verifyToken, removeContact, releaseWithToken, mia } =
      await createPickupFixture();
    const code = await readCode('Rosa Rivera');
    await verifyToken(code);
    await removeContact(mia);
    await expectRefusalDetails(releaseWithToken(code, [mia]), {
      reasonCode: 'not_authorised',
      collectorName: 'Rosa Rivera',
      participants: [{ firstName: 'Mia' }],
    });
  });

  it('succeeds again, without a second release, when its requestId is repeated', async () => {
    const { org, readCode, releaseWithToken, mia } = await createPickupFixture();
    const code = await readCode('Ana Rivera');
    const overrides = { requestId: randomUUID() };
    await releaseWithToken(code, [mia], overrides);
    await releaseWithToken(code, [mia], overrides);
    expect(await listReleaseEntries(org)).toHaveLength(1);
  });

  it('lets exactly one of concurrent releases by the same and another collector succeed', async () => {
    const { org, readCode, releaseWithToken, mia } = await createPickupFixture();
    const codes = await Promise.all(['Ana Rivera', 'Ana Rivera', 'Dan Rivera'].map(readCode));

    const results = await Promise.allSettled(codes.map(code => releaseWithToken(code, [mia])));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect(await listReleaseEntries(org)).toHaveLength(1);
  });

  it('ends the visits at two open events with one release', async () => {
    const { org, volunteer, readCode, releaseWithToken, mia } = await createPickupFixture();
    const choir = await createEvent(org, { name: 'Choir' });
    await checkIn(volunteer, choir, [mia]);

    await releaseWithToken(await readCode('Ana Rivera'), [mia]);

    const attendance = await readDocument(org, 'attendances', getAttendanceId(choir.id, mia.id));
    expect(attendance).toMatchObject({ status: 'checked_out', releasedToName: 'Ana Rivera' });
    expect(await readDocument(org, 'presences', mia.id)).toBeUndefined();
  });

  it('releases an archived participant from a cancelled event', async () => {
    const { admin, event, readCode, releaseWithToken, readAttendance, mia } =
      await createPickupFixture();
    await admin.call('cancelEvent', { eventId: event.id });
    await admin.call('archiveParticipant', { participantId: mia.id });
    await releaseWithToken(await readCode('Ana Rivera'), [mia]);
    expect(await readAttendance(mia)).toMatchObject({ status: 'checked_out' });
  });

  it('resolves the overdue alert', async () => {
    const { org, event, readCode, releaseWithToken, mia } = await createPickupFixture();
    backend.clock.setTime(event.endsAt + 3 * HOUR_MS);
    await raiseOverdueAlerts(backend, event, backend.clock.now());

    await releaseWithToken(await readCode('Ana Rivera'), [mia]);

    const alert = await readDocument(org, 'alerts', getAlertId('overdue_pickup', mia.attendanceId));
    expect(alert).toMatchObject({ status: 'resolved', resolution: 'released' });
  });

  it('sends the other guardian one notification for both siblings', async () => {
    const { org, dan, readCode, releaseWithToken, mia, leo } = await createPickupFixture();
    await releaseWithToken(await readCode('Ana Rivera'), [mia, leo]);
    expect(await listNotificationTitles(org, dan)).toContain('Mia and Leo were picked up');
  });

  it('marks the audit entry when the staff member is the collector', async () => {
    const { org, admin, dan, readCode, mia } = await createPickupFixture();
    await admin.call('updateMembership', { userId: dan.userId, role: 'volunteer' });
    await dan.call('releaseParticipants', {
      credential: { qrToken: (await readCode('Dan Rivera')).qrToken },
      attendanceIds: [mia.attendanceId],
    });
    expect(await listReleaseEntries(org)).toMatchObject([{ after: { isSelfRelease: true } }]);
  });
});

function listReleaseEntries(org) {
  return listDocuments(org, 'auditEntries', { where: [['action', '==', 'releaseParticipants']] });
}
