import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { listDocuments, readDocument } from '../../dev/factories/organisations';
import { buildGuardian } from '../../dev/factories/roster';
import {
  expectText,
  fillField,
  launchApp,
  openRoute,
  pickDate,
  pressControl,
} from '../support/app';
import { createFamilyFixture } from '../support/backend';

let org, admin, volunteer, parent, participant, participantId;

beforeEach(async () => {
  ({ org, admin, volunteer, parent, participant } = await createFamilyFixture());
  participantId = participant.id;
});

async function openScreen(member, routeName, params) {
  const phone = await launchApp(member);
  await openRoute(routeName, params);
  return phone;
}

async function fillIdentity(firstName, birthDate = '2024-02-29') {
  await fillField('First name', firstName);
  await fillField('Last name', 'Rivera');
  await pickDate('Birth date', birthDate);
}

async function saveForm(name) {
  await pressControl('Save');
  await expectText(`${name} is saved`);
}

const listByFirstName = firstName =>
  listDocuments(org, 'participants', { where: [['firstName', '==', firstName]] });
const readContacts = (id = participantId) => readDocument(org, 'participantContacts', id);

describe('a new participant', () => {
  it('is created once when the response is lost and the user retries', async () => {
    const phone = await openScreen(admin, 'ParticipantEdit');
    await fillIdentity('Leo');
    phone.network.faults.set('saveParticipant', 'drop_response');
    await pressControl('Save');
    await expectText(/couldn’t reach Kinlatch/);
    phone.network.faults.clear();

    await pressControl('Retry');

    await expectText('Leo is saved');
    expect(await listByFirstName('Leo')).toMatchObject([{ birthDate: '2024-02-29' }]);
  });

  it('shows an error under a birth date in the future', async () => {
    await openScreen(admin, 'ParticipantEdit');
    await fillIdentity('Leo', '2027-01-11');
    await pressControl('Save');
    await expectText('A birth date can’t be in the future');
  });

  it('is saved with an existing name and birth date only after a prompt', async () => {
    await openScreen(admin, 'Tabs', { screen: 'ParticipantsTab' });
    await expectText('Mia Rivera');
    await pressControl('Add children');
    await pressControl(/^Add a child/);
    await fillIdentity('Mia', participant.birthDate);
    await pressControl('Save');
    await expectText('Already on the list?');
    expect(await listByFirstName('Mia')).toHaveLength(1);

    await pressControl('Save as a different child');

    await expectText('Mia is saved');
    expect(await listByFirstName('Mia')).toHaveLength(2);
  });

  it('inherits the contacts of a sibling that stay selected', async () => {
    await openScreen(admin, 'ParticipantDetail', { participantId });
    await pressControl(/^Add a sibling/);
    await fillIdentity('Leo');
    await pressControl('Tom Okafor, Emergency contact');

    await saveForm('Leo');

    const [leo] = await listByFirstName('Leo');
    expect(await readContacts(leo.id)).toMatchObject({
      guardians: [{ userId: parent.userId }],
      emergencyContacts: [],
    });
  });
});

describe('an edit by a guardian', () => {
  it('saves an allergy that was typed but not added', async () => {
    await openScreen(parent, 'ParticipantEdit', { participantId });
    await pressControl('Add allergy: egg');
    await fillField('Another allergy', 'kiwi');
    await saveForm('Mia');
    expect(await listByFirstName('Mia')).toMatchObject([{ allergies: ['egg', 'kiwi'] }]);
  });

  it('saves a photo from the library', async () => {
    const phone = await openScreen(parent, 'ParticipantEdit', { participantId });
    phone.pickedPhoto = readFileSync('dev/seed/portraits/mia.jpg', 'base64');
    await pressControl('Add photo');
    await pressControl('Choose from library');
    await saveForm('Mia');
    expect(await listDocuments(org, 'photos')).toMatchObject([{ subjectId: participantId }]);
  });

  it('refuses a photo over 200 KB when it is picked', async () => {
    const phone = await openScreen(parent, 'ParticipantEdit', { participantId });
    phone.pickedPhoto = 'A'.repeat(300_000);
    await pressControl('Add photo');
    await pressControl('Choose from library');
    await expectText(/That photo is over 200 KB/);
  });
});

describe('an edit made from stale health details', () => {
  const saveAsGuardian = fields =>
    parent.call('updateCareDetails', { ...participant, participantId, ...fields });
  const readNotes = async () =>
    (await admin.call('getMedicalNotes', { participantId })).medicalNotes;

  async function causeConflict() {
    await openScreen(admin, 'ParticipantEdit', { participantId });
    await fillField('First name', 'Maya');
    await pressControl('Add allergy: milk');
    await fillField('Medical notes', 'Wears glasses');
    await saveAsGuardian({ allergies: ['kiwi'], medicalNotes: 'Asthma' });
    await pressControl('Save');
    await expectText('kiwi');
    await expectText('Asthma');
  }

  it('can be merged with the other change', async () => {
    await causeConflict();
    await pressControl('Keep their changes too');
    await saveForm('Maya');
    expect(await listByFirstName('Maya')).toMatchObject([{ allergies: ['milk', 'kiwi'] }]);
    expect(await readNotes()).toBe('Asthma\n\nWears glasses');
  });

  it('can replace the other change once the user has seen it', async () => {
    await causeConflict();
    await pressControl('Use only mine');
    await saveForm('Maya');
    expect(await listByFirstName('Maya')).toMatchObject([{ allergies: ['milk'] }]);
    expect(await readNotes()).toBe('Wears glasses');
  });

  it('is saved without a prompt when the user opened the latest notes', async () => {
    await saveAsGuardian({ medicalNotes: 'Asthma' });
    await openScreen(admin, 'ParticipantEdit', { participantId });
    await expectText('Kept as they are');
    await saveAsGuardian({ medicalNotes: 'Mild asthma' });
    await pressControl('Edit medical notes');
    await screen.findByDisplayValue('Mild asthma');
    await fillField('Medical notes', 'Mild asthma in winter');

    await saveForm('Mia');

    expect(await readNotes()).toBe('Mild asthma in winter');
  });
});

describe('contact forms', () => {
  it('add an existing member as a guardian', async () => {
    await openScreen(admin, 'GuardianEdit', { participantId });
    await pressControl('Choose a member');
    await pressControl(/^Sam Whitlock/);
    await expectText(/This email belongs to Sam Whitlock/);
    await pressControl('Father');

    await saveForm('Sam Whitlock');

    expect((await readContacts()).guardians[1]).toMatchObject({
      userId: volunteer.userId,
      phone: volunteer.phone,
    });
  });

  it('drop the email of an invitation that is withdrawn meanwhile', async () => {
    const guardian = buildGuardian(null, { name: 'Dan Rivera', email: 'dan@example.org' });
    await admin.call('saveGuardian', { ...guardian, participantId });
    await openScreen(admin, 'ParticipantDetail', { participantId });
    await pressControl(/^Dan Rivera, /);

    await pressControl(/^Waiting for them to accept/);
    await pressControl('Withdraw invitation');
    await pressControl('Withdraw');

    await waitFor(() => expect(screen.getByLabelText('Guardian’s email')).toHaveDisplayValue(''));
  });

  it('warn that removing the only guardian blocks check-in', async () => {
    await openScreen(admin, 'ParticipantDetail', { participantId });
    await pressControl(/^Ana Rivera/);
    await pressControl('Remove guardian');
    await expectText(/can’t be checked in until another is added/);
    await pressControl('Remove');
    await expectText('No guardian yet');
  });

  it('let a guardian add an emergency contact who is called first', async () => {
    await openScreen(parent, 'ParticipantDetail', { participantId });
    await pressControl('Add emergency contact');
    await fillField('Contact’s name', 'Rosa Rivera');
    await fillField('Contact’s phone', '2025550177');
    await pressControl('Grandparent');
    await pressControl(/^Calling order/);
    await pressControl('Call first');

    await saveForm('Rosa Rivera');

    await expectText('Grandparent · (202) 555-0177');
    expect((await readContacts()).emergencyContacts).toMatchObject([
      { name: 'Rosa Rivera', priority: 1 },
      { name: 'Tom Okafor', priority: 2 },
    ]);
  });
});
