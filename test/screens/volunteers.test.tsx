import { DAY_MS } from '@kinlatch/domain/time';
import { screen, waitFor } from '@testing-library/react-native';
import { createMember } from '../../dev/factories/organisations';
import { sendDutyReminders } from '../../functions/src/volunteers/send-duty-reminders';
import { navigationRef } from '../../src/navigation/navigation-ref';
import {
  expectText,
  fillField,
  launchApp,
  openRoute,
  pickDate,
  pressControl,
} from '../support/app';
import { backend } from '../support/backend';
import {
  createDutyFixture,
  createFollowingEvent,
  createTeamFixture,
  listNotificationsByTitle,
} from '../support/duties';

async function openBoard(admin) {
  await launchApp(admin);
  await openRoute('Volunteers');
}

async function openMyDuties(volunteer) {
  const phone = await launchApp(volunteer);
  await openRoute('MyDuties');
  return phone;
}

describe('Volunteers & teams', () => {
  it('creates a team', async () => {
    await openBoard((await createTeamFixture()).admin);
    await pressControl('Teams');
    await pressControl('New team');
    await fillField('Name', 'Welcome team');
    await pressControl('Choose people');
    await pressControl('Sam Whitlock');
    await pressControl('Done');

    await pressControl('Save');

    expect(await screen.findByLabelText('Welcome team, 1 person')).toBeOnTheScreen();
  });

  it('adds an assigned duty to the board', async () => {
    await openBoard((await createTeamFixture()).admin);
    await pressControl('Add duty');
    await pressControl('Room lead');
    await pressControl(/^Person, /);
    await pressControl(/^Sam Whitlock/);

    await pressControl('Save');

    expect(await screen.findByLabelText('Room lead, Sam Whitlock, Waiting')).toBeOnTheScreen();
  });

  it('disables a person whose background check ends before the duty', async () => {
    const { admin, volunteer } = await createDutyFixture({ isOpen: true });
    await admin.call('saveBackgroundCheck', { userId: volunteer.userId, expiresOn: '2027-01-16' });
    await openBoard(admin);

    await pressControl('Fill Helper');

    expect(await screen.findByLabelText(/^Sam Whitlock.*Check expired$/)).toBeDisabled();
  });

  it('explains why an invited volunteer cannot be chosen yet', async () => {
    const { org, admin } = await createTeamFixture();
    await createMember(org, 'volunteer', { status: 'invited' });
    await openBoard(admin);
    await pressControl('Add duty');

    await pressControl(/^Person, /);

    await expectText('1 more person appears here once they accept their invitation.');
  });

  it('staffs following events by copying duties and accepting suggestions', async () => {
    const { org, admin, event } = await createDutyFixture({ isOpen: true });
    await createFollowingEvent(org, event, 1);
    await openBoard(admin);
    await pressControl('Copy to following events');
    await pressControl('Copy duties');

    await pressControl(/^Suggest someone/);
    await pressControl('Next 5 weeks');
    await pressControl('Assign 2 duties');

    expect(await screen.findByLabelText('Helper, Ruth Okoye, Waiting')).toBeOnTheScreen();
    await pressControl('Next event');
    expect(await screen.findByLabelText('Helper, Sam Whitlock, Waiting')).toBeOnTheScreen();
  });

  it("records a background check on the volunteer's page", async () => {
    const { admin, volunteer } = await createTeamFixture();
    await launchApp(admin);
    await openRoute('VolunteerDetail', { userId: volunteer.userId });
    await pressControl('Background check, None on file');
    await pickDate('Valid until', '2027-03-31');

    await pressControl('Save');

    await expectText(/^Valid until .*2027$/);
  });
});

describe('My duties', () => {
  it('confirms a duty from Home', async () => {
    const { volunteer, readDuty } = await createDutyFixture();
    await launchApp(volunteer);

    await pressControl('Confirm, Helper');

    await expectText('Helper is confirmed');
    expect(await readDuty()).toMatchObject({ status: 'confirmed' });
  });

  it('keeps the note of a decline through a failed request', async () => {
    const { volunteer, readDuty } = await createDutyFixture();
    const phone = await openMyDuties(volunteer);
    phone.network.faults.set('declineDuty', 'fail');
    await pressControl('Can’t make it');
    await fillField('Note', 'At a wedding');
    await pressControl('Decline duty');
    await expectText(/couldn’t reach Kinlatch/);
    phone.network.faults.clear();

    await pressControl('Retry');

    await expectText('No duties coming up');
    expect(await readDuty()).toMatchObject({ decline: { note: 'At a wedding' } });
  });

  it("takes an open duty of the volunteer's team", async () => {
    const { volunteer, readDuty } = await createDutyFixture({ isOpen: true });
    await openMyDuties(volunteer);
    await pressControl('Open');

    await pressControl('Take, Helper');

    await expectText('Your teams are covered');
    expect(await readDuty()).toMatchObject({ userId: volunteer.userId, status: 'confirmed' });
  });

  it('warns when unavailable dates cover an assigned duty', async () => {
    await openMyDuties((await createDutyFixture()).volunteer);
    await pressControl('Away');
    await pressControl('Add dates');

    await pickDate('First day', '2027-01-17');

    await expectText(/^1 duty falls on these dates/);
  });

  it("opens the station for the duty's event", async () => {
    const { volunteer, event } = await createDutyFixture();
    backend.clock.setTime(event.startsAt);
    await openMyDuties(volunteer);

    await pressControl('Go to check-in');

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'StationTab' });
    await expectText(/^Sunday School · /);
  });

  it('marks a past duty done', async () => {
    const { volunteer } = await createDutyFixture();
    backend.clock.advanceBy(8 * DAY_MS);
    await openMyDuties(volunteer);
    await pressControl('Past');
    await pressControl(/^Helper, /);

    await pressControl('Mark done, Helper');

    await expectText('Done');
  });

  it("schedules the reminder under the id of the server's notification", async () => {
    const { org, volunteer, event } = await createDutyFixture();
    const phone = await launchApp(volunteer);
    await waitFor(() => expect(phone.scheduledNotifications).toHaveLength(1));
    const [{ id, title, firesAt }] = phone.scheduledNotifications;

    await sendDutyReminders(backend, event.startsAt - DAY_MS);

    expect(await listNotificationsByTitle(org, volunteer, /^Duty reminder/)).toMatchObject([
      { id, title, sentAt: firesAt },
    ]);
  });
});
