import { screen } from '@testing-library/react-native';
import { listDocuments } from '../../dev/factories/organisations';
import { expectText, fillField, launchApp, pickDate, pressControl } from '../support/app';
import { createTestOrganisation } from '../support/backend';

async function addGroup() {
  await pressControl('More');
  await pressControl('Groups');
  await pressControl('New group');
  await fillField('Name', 'Explorers');
  await fillField('From age', '3');
  await fillField('To age', '5');
  await pressControl('Save');
  await expectText('Ages 3–5 · 0 children');
  await pressControl('Back');
}

async function addParticipant() {
  await pressControl('Participants');
  await pressControl('Add a child');
  await fillField('First name', 'Mia');
  await fillField('Last name', 'Rivera');
  await pickDate('Birth date', '2022-06-15');
  await pressControl(/^Add guardian/);
  await fillField('Guardian’s name', 'Ana Rivera');
  await fillField('Guardian’s phone', '202 555 0142');
  await pressControl('Mother');
  await pressControl(/^Add emergency contact/);
  await fillField('Contact’s name', 'Tom Okafor');
  await fillField('Contact’s phone', '202 555 0188');
  await pressControl('Neighbour');
  await pressControl('Save');
  await expectText('Mother · primary');
  await expectText('Neighbour · (202) 555-0188');
  await pressControl('Back');
}

it('lists and audits the first participant of an empty organisation', async () => {
  const org = await createTestOrganisation();
  await launchApp(org.admin);

  await addGroup();
  await addParticipant();

  expect(
    await screen.findByRole('button', { name: 'Mia Rivera, 4 years · Explorers' }),
  ).toBeOnTheScreen();
  expect(await listDocuments(org, 'auditEntries')).toContainEqual(
    expect.objectContaining({
      action: 'saveParticipant',
      entityType: 'participant',
      entityName: 'Mia Rivera',
      actorUserId: org.admin.userId,
    }),
  );
});
