import { screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '../support/app';
import { createFamilyFixture } from '../support/backend';
import { readPickupCode } from '../support/passes';
import { openStation, waitForAttendances } from '../support/station';

it('shows the guardian a QR and a 6-digit PIN after a volunteer checks the participant in', async () => {
  const { org, volunteer, parent, event } = await createFamilyFixture();
  await openStation(volunteer);

  await pressControl('Check in Mia Rivera');

  expect(await waitForAttendances(org, 1)).toMatchObject([{ status: 'checked_in' }]);
  const { pin } = await readPickupCode(org, event, parent.displayName);
  expect(pin).toMatch(/^\d{6}$/);
  await launchApp(parent);
  expect(await screen.findByLabelText('Pickup QR code')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`^${pin.slice(0, 3)}\\s${pin.slice(3)}$`))).toBeOnTheScreen();
});
