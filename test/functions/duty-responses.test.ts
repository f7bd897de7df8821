import { createMember } from '../../dev/factories/organisations';
import { backend, expectRefusal } from '../support/backend';
import { createDutyFixture, listNotificationsByTitle } from '../support/duties';

describe("another volunteer's duty", () => {
  it.each(['updateDutyStatus', 'declineDuty', 'deleteDuty', 'saveDuty'])(
    'refuses %s',
    async action => {
      const { lead, event, dutyId } = await createDutyFixture();
      const input = { dutyId, status: 'confirmed', id: dutyId, eventId: event.id, title: 'Helper' };
      await expectRefusal(lead.call(action, input), 'forbidden');
    },
  );

  it('refuses takeDuty', async () => {
    const { lead, dutyId } = await createDutyFixture();
    await expectRefusal(lead.call('takeDuty', { dutyId }), 'duty_taken');
  });
});

describe('updateDutyStatus', () => {
  it('marks a duty done once its event has started', async () => {
    const { volunteer, event, dutyId, readDuty } = await createDutyFixture();
    backend.clock.setTime(event.startsAt);
    await volunteer.call('updateDutyStatus', { dutyId, status: 'done' });
    expect(await readDuty()).toMatchObject({ status: 'done' });
  });

  it('refuses done before check-in opens', async () => {
    const { volunteer, dutyId } = await createDutyFixture();
    await expectRefusal(
      volunteer.call('updateDutyStatus', { dutyId, status: 'done' }),
      'duty_not_begun',
    );
  });

  it('refuses a duty without an assignee', async () => {
    const { admin, dutyId } = await createDutyFixture({ isOpen: true });
    await expectRefusal(
      admin.call('updateDutyStatus', { dutyId, status: 'confirmed' }),
      'duty_unassigned',
    );
  });
});

describe('declineDuty', () => {
  it('reopens the duty', async () => {
    const { volunteer, dutyId, readDuty } = await createDutyFixture();
    await volunteer.call('declineDuty', { dutyId });
    expect(await readDuty()).toMatchObject({ status: 'open', userId: null });
  });

  it.each(['lead', 'admin'])('sends the note to the %s', async recipientName => {
    const { org, volunteer, dutyId, [recipientName]: recipient } = await createDutyFixture();

    await volunteer.call('declineDuty', { dutyId, note: 'At a wedding' });

    expect(
      await listNotificationsByTitle(org, recipient, /^Sam Whitlock can’t make it$/),
    ).toMatchObject([
      { body: 'Helper at Sunday School on Sunday, January 17 is open again. “At a wedding”' },
    ]);
  });

  it('refuses a duty whose event has ended', async () => {
    const { volunteer, event, dutyId } = await createDutyFixture();
    backend.clock.setTime(event.endsAt);
    await expectRefusal(volunteer.call('declineDuty', { dutyId }), 'duty_ended');
  });
});

describe('takeDuty', () => {
  it('gives an open duty to exactly one of two concurrent volunteers', async () => {
    const { lead, volunteer, dutyId, readDuty } = await createDutyFixture({ isOpen: true });

    const outcomes = await Promise.all(
      [lead, volunteer].map(member =>
        member.call('takeDuty', { dutyId }).then(
          () => member.userId,
          error => error.reasonCode,
        ),
      ),
    );

    expect(outcomes).toEqual(expect.arrayContaining([(await readDuty()).userId, 'duty_taken']));
  });

  it("refuses a volunteer outside the duty's team", async () => {
    const { org, dutyId } = await createDutyFixture({ isOpen: true });
    const otherVolunteer = await createMember(org, 'volunteer');
    await expectRefusal(otherVolunteer.call('takeDuty', { dutyId }), 'not_in_team');
  });

  it('refuses a volunteer whose background check ends before the duty', async () => {
    const { admin, volunteer, dutyId } = await createDutyFixture({ isOpen: true });
    await admin.call('saveBackgroundCheck', { userId: volunteer.userId, expiresOn: '2027-01-16' });
    await expectRefusal(volunteer.call('takeDuty', { dutyId }), 'background_check_expired');
  });
});
