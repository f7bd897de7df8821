import { DAY_MS } from '@kinlatch/domain/time';
import { FAKE_CLOCK_START } from '../../dev/backend/fake-clock';
import { listDocuments } from '../../dev/factories/organisations';
import { buildEmergencyContact } from '../../dev/factories/roster';
import { listUserNotifications, readAttendance, setEmergencyContacts } from '../support/attendance';
import { backend, checkIn, createFamilyFixture, expectRefusal } from '../support/backend';

/** A queued check-in that was refused because Mia has no emergency contact. */
async function createConflictFixture() {
  const fixture = await createFamilyFixture({ emergencyContacts: [] });
  const deviceCheckedInAt = backend.clock.now();
  const sendQueuedCheckIn = () =>
    checkIn(fixture.volunteer, fixture.event, [fixture.participant], { deviceCheckedInAt });
  const readAlert = async () => (await listDocuments(fixture.org, 'alerts'))[0];
  await sendQueuedCheckIn();
  const input = { alertId: (await readAlert()).id };
  return { ...fixture, deviceCheckedInAt, sendQueuedCheckIn, readAlert, input };
}

describe('a refused queued check-in', () => {
  it('raises a sync_conflict alert with its cause', async () => {
    const { readAlert } = await createConflictFixture();
    expect(await readAlert()).toMatchObject({
      kind: 'sync_conflict',
      status: 'open',
      reasonCode: 'missing_emergency_contact',
    });
  });

  it('tells the administrators once, however often it is retried', async () => {
    const { org, admin, sendQueuedCheckIn } = await createConflictFixture();
    await sendQueuedCheckIn();
    expect(await listUserNotifications(org, admin)).toMatchObject([
      { kind: 'alert', refType: 'alert' },
    ]);
  });

  it('has its alert resolved by a later success', async () => {
    const fixture = await createConflictFixture();
    await setEmergencyContacts(fixture, [buildEmergencyContact()]);
    await fixture.sendQueuedCheckIn();
    expect(await fixture.readAlert()).toMatchObject({ status: 'resolved', resolution: 'synced' });
  });

  it('has its alert withdrawn by the undo queued behind it', async () => {
    const { volunteer, event, participant, readAlert } = await createConflictFixture();
    await volunteer.call('undoCheckIn', { eventId: event.id, participantIds: [participant.id] });
    expect(await readAlert()).toMatchObject({ status: 'resolved' });
  });
});

describe('a queued request that is refused as a whole', () => {
  const MEMBERSHIP_CHANGES = [{ role: 'pickup_contact' }, { status: 'suspended' }];

  async function createFormerStaffFixture(change) {
    const fixture = await createFamilyFixture();
    await fixture.admin.call('updateMembership', { userId: fixture.volunteer.userId, ...change });
    return fixture;
  }

  function sendQueuedCheckIn({ volunteer, event, participant }) {
    return checkIn(volunteer, event, [participant], { deviceCheckedInAt: FAKE_CLOCK_START });
  }

  it.each(MEMBERSHIP_CHANGES)('can be retried by an administrator after %j', async change => {
    const fixture = await createFormerStaffFixture(change);
    await expectRefusal(sendQueuedCheckIn(fixture), 'forbidden');

    const [alert] = await listDocuments(fixture.org, 'alerts');
    await fixture.admin.call('retrySyncConflict', { alertId: alert.id });

    expect(await readAttendance(fixture)).toMatchObject({ status: 'checked_in' });
  });

  it.each(MEMBERSHIP_CHANGES)('raises an alert for an override after %j', async change => {
    const { org, volunteer, event, participant } = await createFormerStaffFixture(change);
    const request = volunteer.call('overrideRelease', {
      eventId: event.id,
      participantId: participant.id,
      collectorName: 'Tom Okafor',
      reason: 'Her mother called to confirm.',
      deviceReleasedAt: FAKE_CLOCK_START,
    });

    await expectRefusal(request, 'forbidden');

    expect(await listDocuments(org, 'alerts')).toMatchObject([
      { reasonCode: 'override_without_role' },
    ]);
  });

  it('raises an alert for an event that does not exist', async () => {
    const fixture = await createFamilyFixture();
    await expectRefusal(sendQueuedCheckIn({ ...fixture, event: { id: 'unknown' } }), 'not_found');
    expect(await listDocuments(fixture.org, 'alerts')).toMatchObject([{ reasonCode: 'not_found' }]);
  });

  it('raises no alert over 7 days after the suspension', async () => {
    const fixture = await createFormerStaffFixture({ status: 'suspended' });
    backend.clock.advanceBy(7 * DAY_MS + 1);
    await expectRefusal(sendQueuedCheckIn(fixture), 'forbidden');
    expect(await listDocuments(fixture.org, 'alerts')).toEqual([]);
  });

  it('raises no alert for a member who was never staff', async () => {
    const fixture = await createFamilyFixture();
    await expectRefusal(sendQueuedCheckIn({ ...fixture, volunteer: fixture.parent }), 'forbidden');
    expect(await listDocuments(fixture.org, 'alerts')).toEqual([]);
  });
});

describe('a refused check-in without a device time', () => {
  it('raises no alert', async () => {
    const { org, parent, event, participant } = await createFamilyFixture({
      emergencyContacts: [],
    });
    await checkIn(parent, event, [participant]);
    expect(await listDocuments(org, 'alerts')).toEqual([]);
  });
});

describe('retrySyncConflict', () => {
  it('records the original time after the window has closed', async () => {
    const fixture = await createConflictFixture();
    await setEmergencyContacts(fixture, [buildEmergencyContact()]);
    backend.clock.advanceBy(DAY_MS);

    await fixture.admin.call('retrySyncConflict', fixture.input);

    expect(await readAttendance(fixture)).toMatchObject({ checkedInAt: fixture.deviceCheckedInAt });
    expect(await fixture.readAlert()).toMatchObject({ resolution: 'synced' });
  });

  it('returns the cause while it remains', async () => {
    const { admin, input } = await createConflictFixture();
    await expectRefusal(admin.call('retrySyncConflict', input), 'missing_emergency_contact');
  });

  it('returns not_found for a dismissed alert', async () => {
    const { admin, input } = await createConflictFixture();
    await admin.call('dismissSyncConflict', input);
    await expectRefusal(admin.call('retrySyncConflict', input), 'not_found');
  });
});

describe('dismissSyncConflict', () => {
  it('records who dismissed the alert', async () => {
    const { admin, input, readAlert } = await createConflictFixture();
    await admin.call('dismissSyncConflict', input);
    expect(await readAlert()).toMatchObject({ resolution: 'dismissed', resolvedBy: admin.userId });
  });

  it('returns forbidden to a volunteer', async () => {
    const { volunteer, input } = await createConflictFixture();
    await expectRefusal(volunteer.call('dismissSyncConflict', input), 'forbidden');
  });
});
