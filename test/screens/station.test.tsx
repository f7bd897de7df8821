import { encodeQrPayload } from '@kinlatch/domain/rules/qr-payload';
import { HOUR_MS } from '@kinlatch/domain/time';
import { screen, waitFor } from '@testing-library/react-native';
import { createEvent, createGroup, createParticipant } from '../../dev/factories/roster';
import {
  expectText,
  fillField,
  launchApp,
  openRoute,
  pressControl,
  scanText,
} from '../support/app';
import { addRiveraSiblings, setEmergencyContacts } from '../support/attendance';
import { backend, checkIn, createFamilyFixture, createTestOrganisation } from '../support/backend';
import { readPickupCode } from '../support/passes';
import { openStation, waitForAttendances } from '../support/station';

describe('a family of three', () => {
  it('takes 2 taps by scan and exactly 1 request', async () => {
    const fixture = await createFamilyFixture();
    const { org, volunteer, parent } = fixture;
    await addRiveraSiblings(fixture);
    const phone = await openStation(volunteer);
    const earlierRequestCount = phone.network.sentRequests.length;

    await pressControl('Scan');
    await scanText(
      phone,
      encodeQrPayload({ kind: 'family', orgId: org.orgId, guardianUserId: parent.userId }),
    );
    await screen.findByText('Ana gets a pickup pass.');
    await pressControl('Check in Ava, Leo and Mia');

    await waitFor(() => expect(screen.getAllByText(/^In at /)).toHaveLength(3));
    await waitForAttendances(org, 3);
    expect(phone.network.sentRequests.slice(earlierRequestCount)).toEqual(['checkInParticipants']);
  });

  it('names the sibling who is not checked in', async () => {
    const fixture = await createFamilyFixture();
    await addRiveraSiblings(fixture, { emergencyContacts: [] });
    await openStation(fixture.volunteer);

    await pressControl('Check in Ava, Leo and Mia');
    await pressControl('Check in Ava and Mia');

    await expectText('Leo is not checked in. Ava and Mia are checked in');
  });

  it('leaves an unticked sibling off the room list and the pass', async () => {
    const fixture = await createFamilyFixture({ allergies: ['peanuts'] });
    const { org, volunteer, event } = fixture;
    await addRiveraSiblings(fixture);
    await openStation(volunteer);

    await pressControl('Check in Ava, Leo and Mia');
    await expectText('Allergic to peanuts');
    await pressControl(/^Ava, /);
    await pressControl('Check in Leo and Mia');

    const attendanceIds = (await waitForAttendances(org, 2)).map(({ id }) => id);
    expect((await readPickupCode(org, event, 'Ana Rivera')).attendanceIds.sort()).toEqual(
      attendanceIds.sort(),
    );
    await pressControl('Room list');
    await expectText('Here 2');
    expect(screen.queryByText('Ava Rivera')).toBeNull();
  });
});

describe('the station', () => {
  it('shows the result and clears the search while the request is unanswered', async () => {
    const { volunteer } = await createFamilyFixture();
    const phone = await openStation(volunteer);
    phone.network.faults.set('checkInParticipants', 'hang');
    await fillField('Search', 'riv');

    await pressControl('Check in Mia Rivera');

    expect(screen.getByText('Mia is checked in')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
    expect(phone.hapticFeedbacks).toEqual(['success']);
  });

  it('hides an archived participant from the search', async () => {
    const { volunteer } = await createFamilyFixture({ archived: true, archivedAt: 0 });
    await openStation(volunteer);
    await fillField('Search', 'mia');
    await expectText('No matches');
  });

  it('remembers the group filter after a restart', async () => {
    const { org, volunteer } = await createFamilyFixture();
    await createParticipant(org, { firstName: 'Noah', groupIds: [(await createGroup(org)).id] });
    const phone = await openStation(volunteer);
    await pressControl('Explorers');

    await openStation(volunteer, { phone });

    await expectText('Noah Rivera');
    expect(screen.queryByText('Mia Rivera')).toBeNull();
  });

  it('warns of a full group without blocking', async () => {
    const { org, volunteer, event } = await createFamilyFixture();
    const groupIds = [(await createGroup(org, { capacity: 1 })).id];
    await checkIn(volunteer, event, [await createParticipant(org, { firstName: 'Zoë', groupIds })]);
    await createParticipant(org, { firstName: 'Noah', groupIds });
    await openStation(volunteer);

    await pressControl('Check in Noah Rivera');
    await expectText('Explorers is full');
    await pressControl('Check in Noah');

    await waitForAttendances(org, 2);
  });

  it('undoes a check-in that was sent', async () => {
    const { org, volunteer } = await createFamilyFixture();
    await openStation(volunteer);
    await pressControl('Check in Mia Rivera');
    await waitForAttendances(org, 1);

    await pressControl(/^Mia Rivera, /);
    await pressControl('Undo check-in');

    await waitForAttendances(org, 0);
    expect(screen.getByRole('button', { name: 'Check in Mia Rivera' })).toBeOnTheScreen();
  });

  it('sends nothing for a check-in that is undone while offline', async () => {
    const { volunteer } = await createFamilyFixture();
    const phone = await openStation(volunteer);
    await phone.network.setOnline(false);
    await pressControl('Check in Mia Rivera');

    await pressControl('Undo');

    await openRoute('Queue');
    await expectText('Everything is synced');
  });
});

describe('the offline queue', () => {
  it('checks in from a cold start without a network, for an event that opened since', async () => {
    const org = await createTestOrganisation();
    const event = await createEvent(org, { startsAt: backend.clock.now() + 8 * HOUR_MS });
    await createParticipant(org);
    const phone = await openStation(org.admin);
    await expectText(/^Check-in opens at 4:50/);
    await phone.network.setOnline(false);
    backend.clock.setTime(event.startsAt);

    await openStation(org.admin, { phone });
    await pressControl('Check in Mia Rivera');

    await expectText('1 check-in is saved on this phone');
  });

  it('keeps a later refusal through a restart until it is dismissed', async () => {
    const fixture = await createFamilyFixture();
    const phone = await openStation(fixture.volunteer);
    await phone.network.setOnline(false);
    await pressControl('Check in Mia Rivera');
    await setEmergencyContacts(fixture, []);
    await phone.network.setOnline(true);
    await expectText('Mia Rivera is not checked in');

    await openStation(fixture.volunteer, { phone });
    await pressControl('Dismiss');

    expect(screen.queryByText('Mia Rivera is not checked in')).toBeNull();
  });

  it('warns on sign-out, and sends the items when that user signs in again', async () => {
    const { org, volunteer } = await createFamilyFixture();
    const phone = await openStation(volunteer);
    await phone.network.setOnline(false);
    await pressControl('Check in Mia Rivera');
    await openRoute('Settings');
    await pressControl('Sign out');
    await expectText(/^1 change hasn’t reached Kinlatch/);
    await pressControl('Sign out');
    await screen.findByLabelText('Email');
    await phone.network.setOnline(true);

    await launchApp(volunteer, { phone });

    expect(await waitForAttendances(org, 1)).toMatchObject([{ checkedInBy: volunteer.userId }]);
  });
});
