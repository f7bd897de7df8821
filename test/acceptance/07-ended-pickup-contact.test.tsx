import { DAY_MS } from '@kinlatch/domain/time';
import { FAKE_CLOCK_START } from '../../dev/backend/fake-clock';
import { expectText, launchApp, pressControl, scanText } from '../support/app';
import { backend } from '../support/backend';
import { createPickupFixture } from '../support/pickup';

it('shows "Not authorised" for the unexpired code of a contact whose validTo was yesterday', async () => {
  const { volunteer, readCode } = await createPickupFixture({
    eventFields: { endsAt: FAKE_CLOCK_START + DAY_MS },
    contactFields: { validTo: '2027-01-10' },
  });
  const { qrToken } = await readCode('Rosa Rivera');
  backend.clock.advanceBy(DAY_MS);
  const phone = await launchApp(volunteer);

  await pressControl('Scan');
  await scanText(phone, qrToken);

  await expectText('Not authorised');
  await expectText(
    'Rosa Rivera’s permission to collect Mia and Leo ended yesterday. Keep Mia and Leo with you.',
  );
});
