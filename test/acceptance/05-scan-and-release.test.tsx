import { REPEATED_SCAN_DELAY_MS } from '../../src/screens/pickup/useScanHandler';
import { expectText, launchApp, pressControl, scanText } from '../support/app';
import { backend } from '../support/backend';
import { createPickupFixture } from '../support/pickup';
import { activateSlider } from '../support/slider';

it('checks the participants out after a scan and a confirmation, and refuses the code afterwards', async () => {
  const { volunteer, ana, readCode, readAttendance, mia } = await createPickupFixture();
  const { qrToken } = await readCode('Ana Rivera');
  const phone = await launchApp(volunteer);

  await pressControl('Scan');
  await scanText(phone, qrToken);
  await expectText('Authorised');
  await activateSlider('Release Mia and Leo');

  await expectText('Point at the parent’s phone');
  expect(await readAttendance(mia)).toMatchObject({
    status: 'checked_out',
    releasedTo: ana.userId,
  });

  backend.clock.advanceBy(REPEATED_SCAN_DELAY_MS);
  await scanText(phone, qrToken);
  await expectText('Code already used');
});
