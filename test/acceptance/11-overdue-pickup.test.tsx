import { screen } from '@testing-library/react-native';
import { listDocuments } from '../../dev/factories/organisations';
import { launchApp } from '../support/app';
import { checkIn, createFamilyFixture } from '../support/backend';
import { closeEvent } from '../support/events';

it('shows an overdue pickup alert on Home when an event closes with a participant checked in', async () => {
  const { org, admin, volunteer, event, participant } = await createFamilyFixture();
  await checkIn(volunteer, event, [participant]);
  await launchApp(admin);
  await screen.findByRole('button', { name: /^Room list, 1 checked in/ });
  expect(screen.queryByText('Overdue pickup')).toBeNull();

  await closeEvent(event);

  expect(
    await screen.findByRole('button', {
      name: /^Overdue pickup, Mia Rivera · Sunday School ended/,
    }),
  ).toBeOnTheScreen();
  expect(await listDocuments(org, 'alerts')).toMatchObject([
    { kind: 'overdue_pickup', status: 'open' },
  ]);
});
