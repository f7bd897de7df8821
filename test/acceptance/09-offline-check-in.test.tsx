import { MINUTE_MS } from '@kinlatch/domain/time';
import { listDocuments } from '../../dev/factories/organisations';
import { createParticipants } from '../../dev/factories/roster';
import { expectText, fillField, pressControl } from '../support/app';
import { backend, createFamilyFixture } from '../support/backend';
import { openStation, waitForAttendances } from '../support/station';

it('syncs three offline check-ins with their original times', async () => {
  const { org, volunteer, participant } = await createFamilyFixture();
  const others = await createParticipants(org, [{ firstName: 'Noah' }, { firstName: 'Zoë' }]);
  const phone = await openStation(volunteer);
  await phone.network.setOnline(false);
  const expectedTimes = {};
  for (const { id, firstName } of [participant, ...others]) {
    expectedTimes[id] = backend.clock.now();
    await fillField('Search', firstName);
    await pressControl(`Check in ${firstName} Rivera`);
    backend.clock.advanceBy(MINUTE_MS);
  }
  await expectText('3 check-ins are saved on this phone');
  expect(await listDocuments(org, 'attendances')).toEqual([]);

  await phone.network.setOnline(true);

  const attendances = await waitForAttendances(org, 3);
  expect(
    Object.fromEntries(
      attendances.map(({ participantId, checkedInAt }) => [participantId, checkedInAt]),
    ),
  ).toEqual(expectedTimes);
});
