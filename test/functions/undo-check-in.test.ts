import { MINUTE_MS } from '@kinlatch/domain/time';
import { createMember, listDocuments } from '../../dev/factories/organisations';
import { enterWrongPins } from '../../dev/factories/pickup';
import {
  addRiveraSiblings,
  listUserNotifications,
  readAttendance,
  releaseByOverride,
} from '../support/attendance';
import { backend, checkIn, createFamilyFixture, expectRefusal } from '../support/backend';
import { readPickupCode } from '../support/passes';

async function createCheckedInFixture() {
  const fixture = await createFamilyFixture();
  await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);
  return fixture;
}

async function submitUndo({ volunteer, event, participant }, member = volunteer) {
  const input = { eventId: event.id, participantIds: [participant.id] };
  const { results } = await member.call('undoCheckIn', input);
  return results[0].reasonCode ?? results[0].status;
}

describe('undoCheckIn', () => {
  it('removes the attendance, with an audit entry, for up to 5 minutes', async () => {
    const fixture = await createCheckedInFixture();
    backend.clock.advanceBy(5 * MINUTE_MS);

    await submitUndo(fixture);

    expect(await readAttendance(fixture)).toBeUndefined();
    expect(await listDocuments(fixture.org, 'auditEntries')).toContainEqual(
      expect.objectContaining({ action: 'undoCheckIn', entityName: 'Mia Rivera', after: null }),
    );
  });

  it("removes only that participant from the guardian's code", async () => {
    const fixture = await createCheckedInFixture();
    const { org, volunteer, event } = fixture;
    const [leo] = await addRiveraSiblings(fixture);
    await checkIn(volunteer, event, [leo]);

    await submitUndo(fixture);

    expect(await readPickupCode(org, event, 'Ana Rivera')).toMatchObject({
      attendanceIds: [`${event.id}_${leo.id}`],
    });
  });

  it('tells the guardians by a notification that they cannot switch off', async () => {
    const fixture = await createCheckedInFixture();
    await submitUndo(fixture);
    expect(await listUserNotifications(fixture.org, fixture.parent)).toContainEqual(
      expect.objectContaining({ kind: 'alert', title: 'Mia is no longer checked in' }),
    );
  });

  it('resolves the alert of a locked code', async () => {
    const fixture = await createCheckedInFixture();
    await enterWrongPins(fixture.volunteer, fixture.event.id, fixture.participant.id);
    await submitUndo(fixture);
    expect(await listDocuments(fixture.org, 'alerts')).toMatchObject([{ status: 'resolved' }]);
  });

  it('restores the release that preceded a second visit', async () => {
    const fixture = await createCheckedInFixture();
    await releaseByOverride(fixture);
    const released = await readAttendance(fixture);
    backend.clock.advanceBy(MINUTE_MS);
    await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);

    await submitUndo(fixture);

    expect(await readAttendance(fixture)).toEqual(released);
  });

  it('returns undo_expired after 5 minutes', async () => {
    const fixture = await createCheckedInFixture();
    backend.clock.advanceBy(5 * MINUTE_MS + 1);
    expect(await submitUndo(fixture)).toBe('undo_expired');
  });

  it('returns undo_confirmed to an administrator who did not check the participant in', async () => {
    const fixture = await createCheckedInFixture();
    expect(await submitUndo(fixture, fixture.admin)).toBe('undo_confirmed');
  });

  it('returns undo_confirmed after a second station checked the participant in', async () => {
    const fixture = await createCheckedInFixture();
    await checkIn(fixture.admin, fixture.event, [fixture.participant]);
    expect(await submitUndo(fixture)).toBe('undo_confirmed');
  });

  it('returns undo_confirmed to the sender of earlier duplicates', async () => {
    const fixture = await createCheckedInFixture();
    const { admin, event, participant } = fixture;
    await checkIn(admin, event, [participant], { deviceCheckedInAt: backend.clock.now() - 1 });
    await checkIn(admin, event, [participant], { deviceCheckedInAt: backend.clock.now() - 2 });
    expect(await submitUndo(fixture, admin)).toBe('undo_confirmed');
  });

  it("returns undo_confirmed when another confirmation follows the author's own", async () => {
    const fixture = await createCheckedInFixture();
    const input = { attendanceId: (await readAttendance(fixture)).id };
    await fixture.volunteer.call('confirmArrival', input);
    await fixture.admin.call('confirmArrival', input);
    expect(await submitUndo(fixture)).toBe('undo_confirmed');
  });

  it('returns not_checked_in after a release', async () => {
    const fixture = await createCheckedInFixture();
    await releaseByOverride(fixture);
    expect(await submitUndo(fixture)).toBe('not_checked_in');
  });

  it("returns forbidden to another family's parent", async () => {
    const fixture = await createCheckedInFixture();
    const member = await createMember(fixture.org, 'parent', { displayName: 'Erik Berg' });
    await expectRefusal(submitUndo(fixture, member), 'forbidden');
  });
});
