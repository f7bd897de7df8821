import { DAY_MS, HOUR_MS } from '@kinlatch/domain/time';
import { screen } from '@testing-library/react-native';
import { listDocuments } from '../../dev/factories/organisations';
import { buildEmergencyContact } from '../../dev/factories/roster';
import {
  expectText,
  fillField,
  launchApp,
  openRoute,
  pickDate,
  pressControl,
} from '../support/app';
import {
  addRiveraSiblings,
  readAttendance,
  releaseByOverride,
  setEmergencyContacts,
} from '../support/attendance';
import { backend, checkIn, createFamilyFixture } from '../support/backend';
import { waitForAttendances } from '../support/station';

async function openEventRoute(routeName, { volunteer, event }, options) {
  const phone = await launchApp(volunteer, options);
  await openRoute(routeName, { eventId: event.id, groupId: null });
  return phone;
}

describe('the room list', () => {
  it('confirms a manual self check-in', async () => {
    const fixture = await createFamilyFixture();
    await checkIn(fixture.parent, fixture.event, [fixture.participant]);
    await openEventRoute('RoomList', fixture);
    await expectText('Not seen by staff yet');

    await pressControl('Confirm Mia is here');

    await expectText('Mia is confirmed');
    expect(await readAttendance(fixture)).toMatchObject({ confirmedBy: fixture.volunteer.userId });
  });

  it('asks a parent to come, by notification and by text', async () => {
    const fixture = await createFamilyFixture();
    await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);
    const phone = await openEventRoute('RoomList', fixture);
    await pressControl(/^Mia Rivera, /);
    await pressControl('Ask a parent to come');
    await pressControl('Hungry');

    await pressControl('Notify Ana');
    await pressControl('Text Ana Rivera');

    await expectText('Sent to Ana');
    expect(phone.openedUrls.map(decodeURIComponent)).toEqual([
      `sms:${fixture.parent.phone}?&body=Mia is hungry. Please come to Sunday School.`,
    ]);
  });

  it('leads from a child to the entry of their PIN', async () => {
    const fixture = await createFamilyFixture();
    await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);
    await openEventRoute('RoomList', fixture);

    await pressControl(/^Mia Rivera, /);
    await pressControl('Start pickup');
    await pressControl('Enter PIN');

    expect(await screen.findByLabelText('Pickup PIN')).toBeOnTheScreen();
  });

  it('reads the attendance of a past event from the server', async () => {
    const fixture = await createFamilyFixture();
    await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);
    await releaseByOverride(fixture);
    backend.clock.advanceBy(7 * DAY_MS);

    await openEventRoute('RoomList', fixture);

    await expectText('Picked up 1');
  });
});

describe('the roll call', () => {
  it('shows who is unaccounted for after an offline restart', async () => {
    const fixture = await createFamilyFixture();
    await checkIn(fixture.volunteer, fixture.event, await addRiveraSiblings(fixture));
    const phone = await openEventRoute('RollCall', fixture);
    await expectText('2 unaccounted for');
    await phone.network.setOnline(false);
    await pressControl(/^Ava Rivera, /);

    await openEventRoute('RollCall', fixture, { phone });
    await pressControl('Unaccounted for');

    await expectText('Leo Rivera');
    expect(screen.queryByText('Ava Rivera')).toBeNull();
  });

  it('discards marks that are an hour old', async () => {
    const fixture = await createFamilyFixture();
    await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);
    const phone = await openEventRoute('RollCall', fixture);
    await pressControl(/^Mia Rivera, /);
    await expectText('Everyone is accounted for');
    backend.clock.advanceBy(HOUR_MS);

    await openEventRoute('RollCall', fixture, { phone });

    await expectText('1 unaccounted for');
  });
});

describe('a first visit', () => {
  async function submitFirstVisit(firstName) {
    await fillField('Guardian’s full name', 'Ngozi Okoye');
    await fillField('Phone', '(202) 555-0160');
    await fillField('First name', firstName);
    await fillField('Last name', 'Rivera');
    await pickDate('Birth date', '2022-06-15');
    await fillField('Allergies', 'kiwi, latex');
    await pressControl('Add and check in');
  }

  it('registers a new family and checks it in', async () => {
    const fixture = await createFamilyFixture();
    await openEventRoute('FirstVisit', fixture);

    await submitFirstVisit('Tessa');

    const [{ participantId }] = await waitForAttendances(fixture.org, 1);
    expect(await listDocuments(fixture.org, 'participants')).toContainEqual(
      expect.objectContaining({ id: participantId, allergies: ['kiwi', 'latex'] }),
    );
  });

  it('leaves a match to an administrator and keeps the form', async () => {
    await openEventRoute('FirstVisit', await createFamilyFixture());

    await submitFirstVisit('Mia');

    await screen.findByRole('button', { name: 'Call Grace Mensah' });
    await pressControl('Back to the form');
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Mia');
  });
});

describe('a sync conflict', () => {
  it('is resolved by a retry once its cause is fixed', async () => {
    const fixture = await createFamilyFixture({ emergencyContacts: [] });
    const { org, admin, volunteer, event, participant } = fixture;
    await checkIn(volunteer, event, [participant], { deviceCheckedInAt: backend.clock.now() });
    const [alert] = await listDocuments(org, 'alerts');
    await launchApp(admin);
    await openRoute('SyncConflict', { alertId: alert.id });
    await expectText(/An emergency contact is missing/);
    await setEmergencyContacts(fixture, [buildEmergencyContact()]);
    await expectText(/^The cause is fixed/);

    await pressControl(/^Retry as of 9:20/);

    await expectText('Mia Rivera’s check-in is recorded.');
  });
});
