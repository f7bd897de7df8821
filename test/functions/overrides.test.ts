import { randomUUID } from 'node:crypto';
import { OVERRIDE_REQUEST_LIFETIME_MS } from '@kinlatch/domain/entities/pickup';
import { DAY_MS, MINUTE_MS } from '@kinlatch/domain/time';
import { FAKE_CLOCK_START } from '../../dev/backend/fake-clock';
import { createMember, listDocuments, readDocument } from '../../dev/factories/organisations';
import { pickupJobs } from '../../functions/src/pickup/jobs';
import { backend, checkIn, expectRefusal } from '../support/backend';
import { createPickupFixture, listNotificationTitles, OVERRIDE_REASON } from '../support/pickup';

const listOpenAlerts = org => listDocuments(org, 'alerts', { where: [['status', '==', 'open']] });

describe('overrideRelease', () => {
  it('releases the participant with an audit entry that holds the reason', async () => {
    const { org, admin, overrideInput, readAttendance, mia } = await createPickupFixture();
    await admin.call('overrideRelease', overrideInput);

    const release = {
      status: 'checked_out',
      releasedToName: 'Tom Okafor',
      overrideReason: OVERRIDE_REASON,
    };
    expect(await readAttendance(mia)).toMatchObject(release);
    expect(
      await listDocuments(org, 'auditEntries', { where: [['action', '==', 'overrideRelease']] }),
    ).toMatchObject([{ actorUserId: admin.userId, after: release }]);
  });

  it('notifies the guardians', async () => {
    const { org, admin, ana, overrideInput } = await createPickupFixture();
    await admin.call('overrideRelease', overrideInput);
    expect(await listNotificationTitles(org, ana)).toContain('Mia was picked up without a pass');
  });

  it('returns forbidden to a volunteer', async () => {
    const { volunteer, overrideInput } = await createPickupFixture();
    await expectRefusal(volunteer.call('overrideRelease', overrideInput), 'forbidden');
  });

  it('returns invalid_input for a reason of nine characters after trimming', async () => {
    const { admin, overrideInput } = await createPickupFixture();
    await expectRefusal(
      admin.call('overrideRelease', { ...overrideInput, reason: '  123456789  ' }),
      'invalid_input',
    );
  });

  it('returns collector_restricted for the name of a restricted person', async () => {
    const { admin, overrideInput, saveRestriction } = await createPickupFixture();
    await saveRestriction();
    await expectRefusal(
      admin.call('overrideRelease', { ...overrideInput, collectorName: 'dan  rivéra' }),
      'collector_restricted',
    );
  });

  it('is accepted before its check-in, which then reopens nothing', async () => {
    const { admin, volunteer, event, overrideInput, readAttendance, mia } =
      await createPickupFixture({ isCheckedIn: false });
    backend.clock.advanceBy(30 * MINUTE_MS);
    await admin.call('overrideRelease', overrideInput);

    await checkIn(volunteer, event, [mia], { deviceCheckedInAt: FAKE_CLOCK_START });

    expect(await readAttendance(mia)).toMatchObject({
      status: 'checked_out',
      checkedInAt: FAKE_CLOCK_START,
    });
  });

  it('returns check_in_closed for an event that has not opened', async () => {
    const { admin, overrideInput } = await createPickupFixture({
      isCheckedIn: false,
      eventFields: { startsAt: FAKE_CLOCK_START + DAY_MS },
    });
    await expectRefusal(admin.call('overrideRelease', overrideInput), 'check_in_closed');
  });
});

describe('a queued override', () => {
  const deviceReleasedAt = FAKE_CLOCK_START + MINUTE_MS;

  async function createQueuedFixture() {
    const fixture = await createPickupFixture();
    backend.clock.advanceBy(10 * MINUTE_MS);
    const syncOverride = (member = fixture.admin) =>
      member.call('overrideRelease', { ...fixture.overrideInput, deviceReleasedAt });
    return { ...fixture, syncOverride };
  }

  it('keeps its device time', async () => {
    const { syncOverride, readAttendance, mia } = await createQueuedFixture();
    await syncOverride();
    expect(await readAttendance(mia)).toMatchObject({ checkedOutAt: deviceReleasedAt });
  });

  it('raises an alert when its author is no longer an administrator', async () => {
    const { org, volunteer, syncOverride } = await createQueuedFixture();
    await expectRefusal(syncOverride(volunteer), 'forbidden');
    expect(await listOpenAlerts(org)).toMatchObject([
      { kind: 'sync_conflict', reasonCode: 'override_without_role' },
    ]);
  });

  it('raises an alert, and keeps the first release, when the participant was already released', async () => {
    const { org, syncOverride, readCode, releaseWithToken, readAttendance, mia } =
      await createQueuedFixture();
    await releaseWithToken(await readCode('Ana Rivera'), [mia]);

    await expectRefusal(syncOverride(), 'already_released');

    expect(await listOpenAlerts(org)).toMatchObject([{ reasonCode: 'override_after_release' }]);
    expect(await readAttendance(mia)).toMatchObject({ releasedToName: 'Ana Rivera' });
  });

  it('never closes a visit that began after it', async () => {
    const { volunteer, event, syncOverride, readCode, releaseWithToken, readAttendance, mia } =
      await createQueuedFixture();
    await releaseWithToken(await readCode('Ana Rivera'), [mia]);
    await checkIn(volunteer, event, [mia]);

    await expectRefusal(syncOverride(), 'override_before_visit');

    expect(await readAttendance(mia)).toMatchObject({ status: 'checked_in' });
  });

  it('never closes a later visit into which its own queued check-in was merged', async () => {
    const { admin, volunteer, event, overrideInput, mia } = await createPickupFixture({
      isCheckedIn: false,
    });
    backend.clock.advanceBy(30 * MINUTE_MS);
    await checkIn(volunteer, event, [mia]);
    await checkIn(admin, event, [mia], { deviceCheckedInAt: FAKE_CLOCK_START });
    await expectRefusal(
      admin.call('overrideRelease', { ...overrideInput, deviceReleasedAt }),
      'override_before_visit',
    );
  });

  it('is recorded with an alert when it names a person who was restricted meanwhile', async () => {
    const { org, syncOverride, saveRestriction, readAttendance, mia } = await createQueuedFixture();
    await saveRestriction({ name: 'Tom Okafor' });
    await syncOverride();
    expect(await readAttendance(mia)).toMatchObject({ status: 'checked_out' });
    expect(await listOpenAlerts(org)).toMatchObject([{ reasonCode: 'override_to_restricted' }]);
  });

  it('raises no alert when it repeats a direct override whose response was lost', async () => {
    const { org, admin, overrideInput, syncOverride } = await createQueuedFixture();
    await admin.call('overrideRelease', overrideInput);
    await syncOverride();
    expect(await listOpenAlerts(org)).toEqual([]);
  });
});

describe('an override request', () => {
  async function createRequestFixture() {
    const fixture = await createPickupFixture();
    const id = randomUUID();
    await fixture.volunteer.call('requestOverride', { ...fixture.overrideInput, id });
    const readStatus = async () => (await readDocument(fixture.org, 'overrideRequests', id)).status;
    return { ...fixture, id, readStatus };
  }

  it('alerts the administrators', async () => {
    const { org, admin, id } = await createRequestFixture();
    expect(await listOpenAlerts(org)).toMatchObject([{ kind: 'override_request', subjectId: id }]);
    expect(await listNotificationTitles(org, admin)).toEqual(['Override request for Mia Rivera']);
  });

  it('releases the participant in the name of the administrator who approves it', async () => {
    const { admin, id, readStatus, readAttendance, mia } = await createRequestFixture();
    await admin.call('approveOverride', { id });
    expect(await readStatus()).toBe('approved');
    expect(await readAttendance(mia)).toMatchObject({
      status: 'checked_out',
      releasedBy: admin.userId,
    });
  });

  it('cannot be approved by its author', async () => {
    const { volunteer, id } = await createRequestFixture();
    await expectRefusal(volunteer.call('approveOverride', { id }), 'forbidden');
  });

  it('cannot be approved after it was declined', async () => {
    const { admin, id } = await createRequestFixture();
    await admin.call('declineOverride', { id });
    await expectRefusal(admin.call('approveOverride', { id }), 'override_request_closed');
  });

  it('cannot be approved after 15 minutes, even before the job has run', async () => {
    const { admin, id } = await createRequestFixture();
    backend.clock.advanceBy(OVERRIDE_REQUEST_LIFETIME_MS);
    await expectRefusal(admin.call('approveOverride', { id }), 'override_request_closed');
  });

  it('cannot be approved once the named person is restricted', async () => {
    const { admin, id, saveRestriction } = await createRequestFixture();
    await saveRestriction({ name: 'Tom Okafor' });
    await expectRefusal(admin.call('approveOverride', { id }), 'collector_restricted');
  });

  it('cannot be cancelled by another volunteer', async () => {
    const { org, id } = await createRequestFixture();
    const otherVolunteer = await createMember(org, 'volunteer');
    await expectRefusal(otherVolunteer.call('cancelOverride', { id }), 'forbidden');
  });

  it('cannot be rewritten under its id after it was cancelled', async () => {
    const { volunteer, overrideInput, id } = await createRequestFixture();
    await volunteer.call('cancelOverride', { id });
    await expectRefusal(
      volunteer.call('requestOverride', { ...overrideInput, id, collectorName: 'Nora Walsh' }),
      'override_request_closed',
    );
  });

  it('blocks a second request while it is pending', async () => {
    const { volunteer, overrideInput } = await createRequestFixture();
    await expectRefusal(
      volunteer.call('requestOverride', { ...overrideInput, id: randomUUID() }),
      'override_pending',
    );
  });

  it('is closed, with its alert, by a release with a pass', async () => {
    const { org, readStatus, readCode, releaseWithToken, mia } = await createRequestFixture();
    await releaseWithToken(await readCode('Ana Rivera'), [mia]);
    expect(await readStatus()).toBe('released');
    expect(await listOpenAlerts(org)).toEqual([]);
  });

  it('is closed, with its alert, by the expiry job', async () => {
    const { org, readStatus } = await createRequestFixture();
    await pickupJobs.expireOverrideRequests.run(
      backend,
      FAKE_CLOCK_START + OVERRIDE_REQUEST_LIFETIME_MS,
    );
    expect(await readStatus()).toBe('expired');
    expect(await listOpenAlerts(org)).toEqual([]);
  });
});
