import { act, waitFor } from '@testing-library/react-native';
import { createMember, listDocuments } from '../../dev/factories/organisations';
import { buildGuardian, createEvent, createParticipant } from '../../dev/factories/roster';
import { sendArrivalReminders } from '../../functions/src/family/send-arrival-reminders';
import { expectText, launchApp, pressControl } from '../support/app';
import { backend, createTestOrganisation } from '../support/backend';
import { getPositionAt, VENUE } from '../support/family';

function movePhone(phone, distanceM) {
  const { lat, lng } = getPositionAt(distanceM);
  return act(async () => phone.moveTo(lat, lng));
}

it('notifies a parent once when they move inside the radius during the check-in window', async () => {
  const org = await createTestOrganisation();
  const parent = await createMember(org, 'parent');
  const event = await createEvent(org, { ...VENUE, radiusM: 150, status: 'open' });
  await createParticipant(org, { guardians: [buildGuardian(parent)] });
  const phone = await launchApp(parent);
  await movePhone(phone, 200);
  await pressControl('Use my location');
  await waitFor(() =>
    expect(phone.scheduledNotifications).toMatchObject([{ firesAt: event.startsAt }]),
  );
  const [{ id }] = phone.scheduledNotifications;
  expect(await listDocuments(org, 'notifications')).toEqual([]);

  await movePhone(phone, 100);
  await waitFor(() => expect(phone.displayedNotifications).toHaveLength(1));

  await movePhone(phone, 200);
  await expectText(/Check in when you’re at the door/);
  await movePhone(phone, 50);
  await launchApp(parent, { phone });
  await expectText('You’ve arrived. Sunday School is open.');
  await sendArrivalReminders(backend, event.startsAt);

  const expectedNotifications = [{ id, title: 'You’ve arrived at Sunday School' }];
  expect(await listDocuments(org, 'notifications')).toMatchObject(expectedNotifications);
  expect(phone.displayedNotifications).toMatchObject(expectedNotifications);
  expect(phone.scheduledNotifications).toEqual([]);
});
