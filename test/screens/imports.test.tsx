import { listDocuments } from '../../dev/factories/organisations';
import { createParticipant } from '../../dev/factories/roster';
import { buildRosterCsv, encodeFile, generateRosterCsv } from '../../dev/factories/roster-files';
import { expectText, fillField, launchApp, openRoute, pressControl } from '../support/app';
import { createTestOrganisation } from '../support/backend';

let org;

beforeEach(async () => {
  org = await createTestOrganisation();
});

async function chooseFile(content) {
  const phone = await launchApp(org.admin);
  phone.pickedFile = { name: 'roster.csv', base64: encodeFile(content) };
  await openRoute('RosterImport');
  await pressControl('Choose a CSV file');
  return phone;
}

describe('roster import', () => {
  it('says to save a Windows-1252 file as CSV UTF-8', async () => {
    await chooseFile(Buffer.from('Name,DOB\nZoë Peña,2020-09-23', 'latin1'));
    await expectText(/save as CSV UTF-8/);
  });

  it('asks for the date order of a column that was matched by hand', async () => {
    await chooseFile('Name,Geburtstag\nTheo Hart,03/07/2018');
    await pressControl(/^Geburtstag/);
    await fillField('Search', 'birth');
    await pressControl('Birth date');
    await pressControl('Continue');

    await pressControl(/^Day first/);
    await pressControl('Continue');
    await pressControl('Import 1 child');

    await expectText('Your roster is in');
    expect(await listDocuments(org, 'participants')).toMatchObject([{ birthDate: '2018-07-03' }]);
  });

  it('adds the guardian of a partial match once the row is confirmed', async () => {
    await createParticipant(org);
    await chooseFile(buildRosterCsv(['Mia,Rivera,2022-06-15,,,Carla Rivera,,7735550199']));
    await pressControl('Continue');

    await pressControl(/^Mia Rivera, Row 2/);
    await pressControl(/^Same child/);
    await pressControl('Import 1 child');

    await expectText('Your roster is in');
    expect(await listDocuments(org, 'participantContacts')).toMatchObject([
      { guardians: [{ name: 'Nora Walsh' }, { name: 'Carla Rivera' }] },
    ]);
  });

  it('resumes after a lost response without adding anyone twice', async () => {
    const phone = await chooseFile(generateRosterCsv(3));
    await pressControl('Continue');
    phone.network.faults.set('importParticipants', 'drop_response');
    await pressControl('Import 3 children');
    await expectText('The import is paused');
    phone.network.faults.clear();

    await pressControl('Carry on');

    await expectText('Your roster is in');
    expect(await listDocuments(org, 'participants')).toHaveLength(3);
  });
});
