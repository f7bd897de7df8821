import { screen } from '@testing-library/react-native';
import { createMember } from '../../dev/factories/organisations';
import { createParticipant } from '../../dev/factories/roster';
import { expectText, fillField, launchApp, pressControl } from '../support/app';
import { createFamilyFixture, createTestOrganisation } from '../support/backend';

it('shows no participant of the first organisation after a switch', async () => {
  const { admin } = await createFamilyFixture();
  const daycare = await createTestOrganisation({ name: 'Maple Daycare' });
  await createMember(daycare, 'volunteer', { email: admin.email });
  await createParticipant(daycare, { firstName: 'Hazel', lastName: 'Brooks' });
  await launchApp(admin);
  await pressControl('Participants');
  await expectText('Mia Rivera');

  await pressControl('More');
  await pressControl('Switch organisation');
  await pressControl(/^Maple Daycare/);
  await pressControl('Participants');

  await expectText('Hazel Brooks');
  expect(screen.queryByText(/Rivera/, { includeHiddenElements: true })).toBeNull();
  await fillField('Search', 'Mia');
  await expectText('No matches');
});
