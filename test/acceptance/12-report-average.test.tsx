import { DAY_MS } from '@kinlatch/domain/time';
import { screen } from '@testing-library/react-native';
import { createEvent, createParticipants } from '../../dev/factories/roster';
import { createSession } from '../../dev/factories/sessions';
import { launchApp, pressControl } from '../support/app';
import { backend, createTestOrganisation } from '../support/backend';

it('shows an average of 10.0 for sessions of 10, 12, 8 and 10, beside a cancelled and a future event', async () => {
  const org = await createTestOrganisation();
  const children = await createParticipants(org, Array(12).fill({}));
  await Promise.all([
    ...[10, 12, 8, 10].map((count, index) =>
      createSession(org, { daysAgo: 7 * (4 - index), present: children.slice(0, count) }),
    ),
    createSession(org, { daysAgo: 3, status: 'cancelled', cancelledAt: 1 }),
    createEvent(org, { startsAt: backend.clock.now() + DAY_MS / 4 }),
  ]);
  await launchApp(org.admin);

  await pressControl('More');
  await pressControl('Reports');

  expect(await screen.findByLabelText('Average attendance: 10.0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sessions: 4')).toBeOnTheScreen();
});
