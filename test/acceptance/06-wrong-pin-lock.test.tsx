import { screen, waitFor } from '@testing-library/react-native';
import { listDocuments } from '../../dev/factories/organisations';
import { WRONG_PIN } from '../../dev/factories/pickup';
import { expectText, fillField, launchApp, pressControl } from '../support/app';
import { createPickupFixture, listNotificationTitles } from '../support/pickup';

it('locks the code and alerts the administrators after five wrong PINs', async () => {
  const { org, admin, volunteer, readCode, mia } = await createPickupFixture();
  await launchApp(volunteer);
  await pressControl('Scan');
  await pressControl('Enter a PIN instead');
  await pressControl(/^Mia Rivera/);

  for (const remainder of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await fillField('Pickup PIN', WRONG_PIN);
    await expectText(`That PIN doesn’t match. ${remainder} left.`);
    await waitFor(() => expect(screen.getByLabelText('Pickup PIN')).toHaveDisplayValue(''));
  }
  await fillField('Pickup PIN', WRONG_PIN);

  await expectText(/the administrators have been alerted/);
  expect((await readCode('Ana Rivera')).lockedAt).not.toBeNull();
  expect(await listDocuments(org, 'alerts')).toMatchObject([
    { kind: 'locked_code', status: 'open', participantId: mia.id },
  ]);
  expect(await listNotificationTitles(org, admin)).toEqual(['Pass locked for Mia Rivera']);
});
