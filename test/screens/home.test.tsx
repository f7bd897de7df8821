import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { DAY_MS, MINUTE_MS } from '@kinlatch/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  createMember,
  createUser,
  listDocuments,
  runInOrganisation,
} from '../../dev/factories/organisations';
import { createEvent, createGroup, createParticipants } from '../../dev/factories/roster';
import { FakePhone } from '../../dev/stand-ins/fake-phone';
import { raiseAlert } from '../../functions/src/alerts/alerts';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { closeApp, expectText, fillField, launchApp, pressControl } from '../support/app';
import { backend, checkIn, createFamilyFixture, createTestOrganisation } from '../support/backend';
import { createCheckedInFixture, parseLocalTime } from '../support/events';

const swipeCards = translationX =>
  act(async () => fireGestureHandler(getByGestureTestId('card-pager'), [{ translationX }]));

const expectRoute = (name, params) =>
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });

async function expectButton(name) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

describe('onboarding', () => {
  it('moves between the cards by swipe', async () => {
    await launchApp(null, { showsOnboarding: true });

    await swipeCards(-200);
    await expectText(/right person/);

    await swipeCards(200);
    await expectText(/in one tap/);
    expect(screen.queryByText(/right person/)).toBeNull();
  });

  it('leads to sign-in after the third card', async () => {
    await launchApp(null, { showsOnboarding: true });
    await pressControl('Next');
    await pressControl('Next');
    await pressControl('Get started');
    await expectButton('Send code');
  });

  it('is not shown again after Skip and a restart', async () => {
    const phone = await launchApp(null, { showsOnboarding: true });
    await pressControl('Skip');
    await launchApp(null, { phone, showsOnboarding: true });
    await expectButton('Send code');
  });
});

describe('a new organisation', () => {
  it('takes its country and time zone from the phone and opens on the checklist', async () => {
    const user = await createUser(backend);
    const phone = new FakePhone();
    phone.device = { ...phone.device, countryCode: 'IN', timezone: 'Asia/Calcutta' };
    await launchApp(user, { phone });

    await pressControl('Set up a new organisation');
    await fillField('Organisation name', 'Little Acorns');
    await fillField('Your name', 'Jo Hartley');
    await expectButton('Time zone, Calcutta');
    await pressControl('Create organisation');

    await expectText('0 of 5');
    const organisations = await listDocuments(
      { dependencies: backend, orgId: null },
      'organisations',
      {
        where: [['createdBy', '==', user.userId]],
      },
    );
    expect(organisations).toMatchObject([{ countryCode: 'IN', timezone: 'Asia/Calcutta' }]);
  });

  it('ticks a checklist step when it is done', async () => {
    const org = await createTestOrganisation();
    await launchApp(org.admin);
    await expectButton('Create a group');
    await createGroup(org);
    await expectButton('Create a group, done');
  });

  it('loses the checklist after the first check-in', async () => {
    const { admin, event, participant } = await createFamilyFixture();
    await launchApp(admin);
    await expectText('Ready for your first check-in');
    await checkIn(admin, event, [participant]);
    await waitFor(() => expect(screen.queryByText('Get set up')).not.toBeOnTheScreen());
  });
});

describe('today', () => {
  it.each([
    ['admin', 1],
    ['volunteer', 0],
  ])('without events offers role %s %i Create event buttons', async (role, expectedCount) => {
    await launchApp(await createMember(await createTestOrganisation(), role));
    await expectText('No events today');
    expect(screen.queryAllByText('Create event')).toHaveLength(expectedCount);
  });

  it('updates the counts when another station checks in', async () => {
    const { admin, volunteer, event, participant } = await createFamilyFixture();
    await launchApp(volunteer);
    await expectButton('Room list, 0 checked in, 0 picked up, 1 expected');
    await checkIn(admin, event, [participant]);
    await expectButton('Room list, 1 checked in, 0 picked up, 1 expected');
  });

  it('includes a Wednesday evening event that is on Thursday in UTC, also after an offline restart', async () => {
    backend.clock.setTime(parseLocalTime('2027-06-16 12:00'));
    const org = await createTestOrganisation();
    await createEvent(org, { name: 'Midweek Club', startsAt: parseLocalTime('2027-06-16 19:30') });
    const phone = await launchApp(org.admin);
    await expectButton(/^Midweek Club, 7:30.*PM · 0 expected/);

    await closeApp();
    await phone.network.setOnline(false);
    await launchApp(org.admin, { phone });

    await expectButton(/^Midweek Club, 7:30.*PM · 0 expected/);
  });

  it('keeps a cancelled event while a participant is checked in', async () => {
    const { admin, volunteer, event } = await createCheckedInFixture();
    await admin.call('cancelEvent', { eventId: event.id });
    await launchApp(volunteer);
    await expectButton('Verify pickup');
  });
});

describe('alerts', () => {
  it('leads from a late pickup to the pickup of that participant', async () => {
    const { volunteer, event, participant } = await createCheckedInFixture();
    backend.clock.setTime(event.endsAt + 15 * MINUTE_MS);
    await launchApp(volunteer);
    await pressControl(/^Late pickup, Mia Rivera/);
    expectRoute('PickupAlert', { attendanceId: getAttendanceId(event.id, participant.id) });
  });

  it('collapses the overdue pickups of an earlier day into one banner', async () => {
    const { org, volunteer, event } = await createCheckedInFixture();
    await checkIn(
      volunteer,
      event,
      await createParticipants(org, [{ firstName: 'Ava' }, { firstName: 'Leo' }]),
    );
    backend.clock.advanceBy(3 * DAY_MS);
    await launchApp(volunteer);
    await pressControl('3 overdue pickups, Ava Rivera, Leo Rivera and 1 more');
    await expectButton(/^Mia Rivera, Sunday School ended Jan 10/);
  });

  it('leads from a sync conflict to its screen', async () => {
    const { org, volunteer, event, participant } = await createFamilyFixture();
    const subjectId = getAttendanceId(event.id, participant.id);
    const alert = await runInOrganisation(org, context =>
      raiseAlert(context, {
        kind: 'sync_conflict',
        subjectId,
        event,
        participant,
        reasonCode: 'check_in_closed',
      }),
    );
    await launchApp(volunteer);
    await pressControl(/^Sync conflict, Mia Rivera/);
    expectRoute('SyncConflict', { alertId: alert.id });
  });

  it('leads from the medical flags to the filtered room list', async () => {
    const { volunteer, event } = await createCheckedInFixture({ allergies: ['peanuts'] });
    await launchApp(volunteer);
    await pressControl(/^1 medical flag here now/);
    expectRoute('RoomList', { eventId: event.id, showsMedicalOnly: true });
  });
});
