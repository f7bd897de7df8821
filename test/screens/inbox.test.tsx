import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildNotification,
  createNotification,
  storePreferences,
} from '../../dev/factories/notifications';
import {
  createMember,
  listDocuments,
  runInOrganisation,
  writeDocuments,
} from '../../dev/factories/organisations';
import { enterWrongPins } from '../../dev/factories/pickup';
import { createEvent } from '../../dev/factories/roster';
import { FakePhone } from '../../dev/stand-ins/fake-phone';
import { raiseAlert } from '../../functions/src/alerts/alerts';
import { DAY_MS } from '../../packages/domain/src/time';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { expectText, fillField, launchApp, openRoute, pressControl } from '../support/app';
import { backend, checkIn, createFamilyFixture, createTestOrganisation } from '../support/backend';

const expectRoute = (name, params) =>
  waitFor(() =>
    expect(navigationRef.isReady() && navigationRef.getCurrentRoute()).toMatchObject({
      name,
      ...(params && { params }),
    }),
  );

const expectAllRead = org =>
  waitFor(async () =>
    expect(await listDocuments(org, 'notifications', { where: [['readAt', '==', null]] })).toEqual(
      [],
    ),
  );

const listDisplayedTitles = phone => phone.displayedNotifications.map(({ title }) => title);
const listScheduledRefIds = phone => phone.scheduledNotifications.map(({ target }) => target.refId);

describe('the inbox', () => {
  it('opens the child of a check-in and marks the notification as read', async () => {
    const { org, volunteer, parent, event, participant } = await createFamilyFixture();
    await checkIn(volunteer, event, [participant]);
    await launchApp(parent);

    await pressControl('Inbox, 1 unread');
    await pressControl(/^Unread, Mia is checked in/);

    await expectRoute('ParticipantDetail', { participantId: participant.id });
    await expectAllRead(org);
  });

  it('opens the pass for the notification that it is locked', async () => {
    const { volunteer, parent, event, participant } = await createFamilyFixture();
    await checkIn(volunteer, event, [participant]);
    await enterWrongPins(volunteer, event.id, participant.id);
    await launchApp(parent);
    await expectText('This pass is locked');

    await pressControl(/^Inbox/);
    await pressControl(/pass for Mia is locked/);

    await expectRoute('Pass');
  });

  it('shows a request to come on My children until it is dismissed', async () => {
    const { volunteer, parent, event, participant } = await createFamilyFixture();
    await checkIn(volunteer, event, [participant]);
    const attendanceId = `${event.id}_${participant.id}`;
    await volunteer.call('requestGuardian', { attendanceId, topic: 'upset' });
    await launchApp(parent);
    await expectText('Please come to Mia');

    await pressControl('Dismiss');

    await waitFor(() => expect(screen.queryByText('Please come to Mia')).toBeNull());
  });

  it('opens the screen that resolves an alert', async () => {
    const { org, admin, event, participant } = await createFamilyFixture();
    await checkIn(admin, event, [participant]);
    const subjectId = `${event.id}_${participant.id}`;
    const alert = await runInOrganisation(org, context =>
      raiseAlert(context, { kind: 'overdue_pickup', subjectId, event, participant }),
    );
    await createNotification(org, admin, { title: 'Overdue', refType: 'alert', refId: alert.id });
    await launchApp(admin);

    await openRoute('Inbox');
    await pressControl(/^Unread, Overdue/);

    await expectRoute('PickupAlert', { attendanceId: subjectId });
  });

  it('marks everything as read, including pages that are not loaded', async () => {
    const org = await createTestOrganisation();
    const notifications = Array.from({ length: 55 }, (_, index) =>
      buildNotification(org.admin, backend.clock.now() - index * DAY_MS),
    );
    await writeDocuments(org, 'notifications', notifications);
    await launchApp(org.admin);
    await openRoute('Inbox');
    await expectText('50+ unread');

    await pressControl('Mark all as read');

    await expectText('You’re all caught up');
    await expectAllRead(org);
  });

  it('opens a stored announcement after a restart without a connection', async () => {
    const { org, parent } = await createFamilyFixture();
    await createNotification(org, parent);
    const phone = await launchApp(parent);
    await waitFor(() => expect(phone.displayedNotifications).toHaveLength(1));
    await act(() => phone.network.setOnline(false));
    await launchApp(parent, { phone });

    await openRoute('Inbox');
    await pressControl(/Picnic on Sunday/);

    expect(await screen.findByRole('heading', { name: 'Picnic on Sunday' })).toBeOnTheScreen();
  });

  it('sends an announcement once when the first response is lost', async () => {
    const { org, admin } = await createFamilyFixture();
    const phone = await launchApp(admin);
    await openRoute('NewAnnouncement');
    await expectText('Goes to 2 people');
    await fillField('Title', 'Snow day');
    await fillField('Message', 'Stay home.');
    phone.network.faults.set('sendAnnouncement', 'drop_response');
    await pressControl('Send announcement');
    await pressControl('Send now');
    await expectText(/couldn’t reach Kinlatch/);
    phone.network.faults.clear();

    await pressControl('Retry');
    await pressControl('Send now');

    await expectText('Sent to 2 people');
    expect(await listDocuments(org, 'auditEntries')).toHaveLength(1);
  });
});

describe('a tap on a system notification', () => {
  it('opens the event from a cold start', async () => {
    const { org, volunteer, event } = await createFamilyFixture();
    const target = { orgId: org.orgId, refType: 'event', refId: event.id };
    await createNotification(org, volunteer, target);
    const phone = new FakePhone();
    phone.tapNotification(target);

    await launchApp(volunteer, { phone });

    await expectRoute('EventDetail', { eventId: event.id });
    await expectAllRead(org);
  });

  it('switches to the organisation of the notification', async () => {
    const { org, parent, participant } = await createFamilyFixture();
    const otherOrg = await createTestOrganisation({ name: 'Maple Daycare' });
    const phone = await launchApp(await createMember(otherOrg, 'parent', { email: parent.email }));

    await act(async () =>
      phone.tapNotification({ orgId: org.orgId, refType: 'participant', refId: participant.id }),
    );

    await expectRoute('ParticipantDetail', { participantId: participant.id });
    await expectText('Mia Rivera');
  });

  it('takes a parent from an arrival reminder to self check-in', async () => {
    const { org, parent } = await createFamilyFixture();
    await createEvent(org, { startsAt: backend.clock.now() + DAY_MS });
    const phone = await launchApp(parent);
    await openRoute('Privacy');
    await waitFor(() => expect(phone.scheduledNotifications).toHaveLength(1));

    await act(async () => phone.tapNotification(phone.scheduledNotifications[0].target));

    await expectRoute('ChildrenTab');
  });

  it('takes a pickup contact to Children instead of a child’s profile', async () => {
    const { org, participant } = await createFamilyFixture();
    const phone = await launchApp(await createMember(org, 'pickup_contact'));
    await openRoute('Privacy');

    await act(async () =>
      phone.tapNotification({ orgId: org.orgId, refType: 'participant', refId: participant.id }),
    );

    await expectRoute('ChildrenTab');
  });
});

describe('system notifications', () => {
  it('register the phone with the PushGateway', async () => {
    const phone = new FakePhone();
    phone.device.deviceId = 'new-phone';
    await launchApp(await createMember(await createTestOrganisation(), 'parent'), { phone });
    await waitFor(() => expect(backend.pushGateway.deviceIds).toContain('new-phone'));
  });

  it('display each new item once, also after a restart', async () => {
    const { org, parent } = await createFamilyFixture();
    const phone = await launchApp(parent);
    await createNotification(org, parent, { title: 'First' });
    await waitFor(() => expect(listDisplayedTitles(phone)).toContain('First'));

    await launchApp(parent, { phone });
    await createNotification(org, parent, { title: 'Second' });

    await waitFor(() => expect(listDisplayedTitles(phone)).toEqual(['First', 'Second']));
  });

  it('leave out old items and kinds that are switched off', async () => {
    const { org, parent } = await createFamilyFixture();
    await storePreferences(org, parent, { notifyPickup: false });
    await createNotification(org, parent, { title: 'Muted', kind: 'pickup' });
    await createNotification(org, parent, { title: 'Old', sentAt: backend.clock.now() - DAY_MS });
    await createNotification(org, parent, { title: 'New' });

    const phone = await launchApp(parent);

    await waitFor(() => expect(listDisplayedTitles(phone)).toEqual(['New']));
  });

  it('schedule an arrival reminder until notifyArrival is switched off', async () => {
    const { org, parent } = await createFamilyFixture();
    const event = await createEvent(org, { startsAt: backend.clock.now() + DAY_MS });
    const phone = await launchApp(parent);
    await waitFor(() => expect(listScheduledRefIds(phone)).toEqual([event.id]));

    await storePreferences(org, parent, { notifyArrival: false });

    await waitFor(() => expect(listScheduledRefIds(phone)).toEqual([]));
  });

  it('schedule a duty reminder until notifyDuty is switched off', async () => {
    const { org, admin, volunteer } = await createFamilyFixture();
    const event = await createEvent(org, { startsAt: backend.clock.now() + 3 * DAY_MS });
    const duty = { id: randomUUID(), eventId: event.id, title: 'Helper', userId: volunteer.userId };
    await admin.call('saveDuty', duty);
    const phone = await launchApp(volunteer);
    await waitFor(() => expect(listScheduledRefIds(phone)).toEqual([duty.id]));

    await storePreferences(org, volunteer, { notifyDuty: false });

    await waitFor(() => expect(listScheduledRefIds(phone)).toEqual([]));
  });
});
