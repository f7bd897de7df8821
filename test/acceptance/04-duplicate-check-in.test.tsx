import { screen } from '@testing-library/react-native';
import { expectText, pressControl } from '../support/app';
import { createFamilyFixture } from '../support/backend';
import { openStation, waitForAttendances } from '../support/station';

it('shows "Already checked in" on a second attempt', async () => {
  const { org, volunteer } = await createFamilyFixture();
  await openStation(volunteer);
  await pressControl('Check in Mia Rivera');
  await waitForAttendances(org, 1);

  await pressControl(/^Mia Rivera, /);

  await expectText('Already checked in');
  expect(screen.queryByRole('button', { name: /^Check in Mia/ })).toBeNull();
});
