import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { listUserNotifications } from '../support/attendance';
import { checkIn, createFamilyFixture, expectRefusal } from '../support/backend';

function requestGuardian({ volunteer, event, participant }) {
  const attendanceId = getAttendanceId(event.id, participant.id);
  return volunteer.call('requestGuardian', { attendanceId, topic: 'hungry' });
}

describe('requestGuardian', () => {
  it('sends the preset message as an urgent notification', async () => {
    const fixture = await createFamilyFixture();
    await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);

    await requestGuardian(fixture);

    expect(await listUserNotifications(fixture.org, fixture.parent)).toContainEqual(
      expect.objectContaining({
        isUrgent: true,
        title: 'Please come to Mia',
        body: 'Mia is hungry. From Sam Whitlock at Sunday School.',
      }),
    );
  });

  it('does not notify a restricted guardian', async () => {
    const restriction = { id: 'ana', name: 'Ana Rivera', phone: null, userId: null, validTo: null };
    const fixture = await createFamilyFixture({ restrictions: [restriction] });
    await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);
    await requestGuardian(fixture);
    expect(await listUserNotifications(fixture.org, fixture.parent)).toEqual([]);
  });

  it('returns not_checked_in for an absent participant', async () => {
    await expectRefusal(requestGuardian(await createFamilyFixture()), 'not_checked_in');
  });
});
