import { DAY_MS } from '@kinlatch/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { createParticipant } from '../../dev/factories/roster';
import { FakePhone } from '../../dev/stand-ins/fake-phone';
import {
  expectText,
  fillField,
  launchApp,
  openRoute,
  pickDate,
  pressControl,
} from '../support/app';
import { backend, createFamilyFixture, createTestOrganisation } from '../support/backend';
import {
  closeEvent,
  createCheckedInFixture,
  listEvents,
  parseLocalTime,
  saveTestEvent,
} from '../support/events';

async function openNewEventForm() {
  const org = await createTestOrganisation();
  const phone = await launchApp(org.admin, { phone: createLondonPhone() });
  await openRoute('EventEdit');
  await fillField('Name', 'Sleepover');
  return { org, phone };
}

function createLondonPhone() {
  const phone = new FakePhone();
  phone.device = { ...phone.device, locale: 'en-GB', timezone: 'Europe/London' };
  return phone;
}

async function submitForm() {
  await pressControl('Save');
  await expectText(/is saved$/);
}

async function openSecondOfThreeSundays() {
  const org = await createTestOrganisation();
  await saveTestEvent(org, { repeat: { weekdays: [0], untilDate: '2027-01-31' } });
  await launchApp(org.admin);
  await openRoute('EventDetail', { eventId: (await listEvents(org))[1].id });
  return org;
}

describe('the event form', () => {
  it('saves an overnight event in the time zone of the organisation', async () => {
    const { org } = await openNewEventForm();
    await pickDate('Start date', '2027-01-15');
    await pickDate('Start time', '20:00');
    await pickDate('End time', '08:00');
    await submitForm();
    expect(await listEvents(org)).toMatchObject([
      { startsAt: Date.parse('2027-01-16T02:00Z'), endsAt: Date.parse('2027-01-16T14:00Z') },
    ]);
  });

  it('saves one series when the response is lost and the user retries', async () => {
    const { org, phone } = await openNewEventForm();
    fireEvent(screen.getByLabelText('Repeat every week'), 'valueChange', true);
    await pressControl('Wednesday');
    await pickDate('Repeat until', '2027-01-20');
    phone.network.faults.set('saveEvent', 'drop_response');
    await pressControl('Save');
    await expectText(/couldn’t reach Kinlatch/);
    phone.network.faults.clear();

    await submitForm();

    expect(await listEvents(org)).toHaveLength(4);
  });

  it('moves a weekly repeat to the weekday of a new start date', async () => {
    await openNewEventForm();
    fireEvent(screen.getByLabelText('Repeat every week'), 'valueChange', true);
    await pickDate('Start date', '2027-01-15');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Friday');
  });

  it('shows the error of a radius below 50 under its field', async () => {
    await openNewEventForm();
    await fillField('Radius in metres', '49');
    await pressControl('Save');
    await expectText('Enter a whole number from 50 to 500');
  });

  it('saves the current location after explaining the permission', async () => {
    const { org, phone } = await openNewEventForm();
    phone.moveTo(41.8781136, -87.6297982);
    await pressControl('Use my current location');
    await pressControl('Continue');
    await expectText(/Position found/);
    await submitForm();
    expect(await listEvents(org)).toMatchObject([{ lat: 41.87811, lng: -87.6298 }]);
  });

  it('saves typed negative coordinates when the permission is denied', async () => {
    const { org, phone } = await openNewEventForm();
    phone.promptAnswer = 'denied';
    await pressControl('Use my current location');
    await pressControl('Continue');
    await expectText('Open settings');
    await fillField('Latitude', '-34,6037');
    await fillField('Longitude', '-58.3816');
    await submitForm();
    expect(await listEvents(org)).toMatchObject([{ lat: -34.6037, lng: -58.3816 }]);
  });

  it('applies an edit to this and the following events', async () => {
    const org = await openSecondOfThreeSundays();
    await pressControl('Edit event');
    await pressControl(/^This and following/);
    await fillField('Name', 'Party');
    await submitForm();
    expect((await listEvents(org)).map(({ name }) => name)).toEqual([
      'Sunday School',
      'Party',
      'Party',
    ]);
  });
});

describe('the event list', () => {
  it('shows 09:00 on both sides of daylight saving on a phone in London', async () => {
    const org = await createTestOrganisation();
    await saveTestEvent(org, {
      startsAt: parseLocalTime('2027-03-07 09:00'),
      endsAt: parseLocalTime('2027-03-07 10:30'),
      repeat: { weekdays: [0], untilDate: '2027-03-14' },
    });
    await launchApp(org.admin, { phone: createLondonPhone() });
    await openRoute('Events');
    expect(await screen.findAllByText(/\b0?9:00 – 10:30/)).toHaveLength(2);
  });
});

describe('the event detail', () => {
  it('cancels this and the following events', async () => {
    const org = await openSecondOfThreeSundays();
    await pressControl('Cancel event');
    await pressControl(/^This and following/);
    await pressControl('Cancel these events');
    await expectText('This event is cancelled');
    expect((await listEvents(org)).map(({ status }) => status)).toEqual([
      'scheduled',
      'cancelled',
      'cancelled',
    ]);
  });

  it('offers a volunteer no way to change the event', async () => {
    const { volunteer, event } = await createFamilyFixture();
    await launchApp(volunteer);
    await openRoute('EventDetail', { eventId: event.id });
    await expectText('Room list');
    expect(screen.queryByLabelText(/^(Edit|Cancel) event$/)).toBeNull();
  });

  it('shows who was absent from an event of three months ago', async () => {
    const { org, volunteer, event } = await createCheckedInFixture();
    await createParticipant(org, { firstName: 'Leo' });
    await closeEvent(event);
    backend.clock.advanceBy(90 * DAY_MS);
    await launchApp(volunteer);

    await openRoute('Events');
    await pressControl('Past');
    await pressControl(/^Sunday School/);

    await expectText('Leo Rivera');
    expect(screen.getByLabelText('Didn’t come: 1')).toBeOnTheScreen();
  });

  it('shows a parent their own children and no counts', async () => {
    const { parent, event } = await createFamilyFixture();
    await launchApp(parent);
    await openRoute('EventDetail', { eventId: event.id });
    await expectText('Your children');
    expect(screen.queryByText('Expected')).toBeNull();
  });
});
