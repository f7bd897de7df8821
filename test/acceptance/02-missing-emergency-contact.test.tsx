import { expectText, pressControl } from '../support/app';
import { createFamilyFixture } from '../support/backend';
import { openStation } from '../support/station';

it('refuses a participant with no emergency contact, naming the missing contact', async () => {
  const { volunteer } = await createFamilyFixture({ emergencyContacts: [] });
  const phone = await openStation(volunteer);

  await pressControl('Check in Mia Rivera');

  await expectText('Mia can’t be checked in');
  await expectText(/An emergency contact is missing/);
  expect(phone.network.sentRequests).not.toContain('checkInParticipants');
});
