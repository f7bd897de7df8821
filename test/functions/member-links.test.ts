import { createMember, listDocuments, readDocument } from '../../dev/factories/organisations';
import { buildGuardian, createParticipant } from '../../dev/factories/roster';
import { buildRosterCsv, encodeFile, importRosterFile } from '../../dev/factories/roster-files';
import { createFamilyFixture, createTestOrganisation, expectRefusal } from '../support/backend';
import { buildContactInput, restrictPerson } from '../support/family';
import { buildGuardianInput } from '../support/participants';

describe('the mistyped email of a member who has joined and has no phone', () => {
  const createStranger = org => createMember(org, 'volunteer', { phone: null });

  it('is refused for a guardian', async () => {
    const { org, admin, participant } = await createFamilyFixture();
    const { email } = await createStranger(org);
    const input = buildGuardianInput({ participantId: participant.id, email });
    await expectRefusal(admin.call('saveGuardian', input), 'contact_email_mismatch');
  });

  it('is refused for a pickup contact', async () => {
    const { org, parent, participant } = await createFamilyFixture();
    const { email } = await createStranger(org);
    const input = buildContactInput(participant, { email });
    await expectRefusal(parent.call('savePickupContact', input), 'contact_email_mismatch');
  });

  it('is imported without a link, with a notice in the preview and the result', async () => {
    const org = await createTestOrganisation();
    const { email } = await createStranger(org);
    const csv = buildRosterCsv([`Ivy,Chen,2020-11-23,,,Wei Chen,${email},+12025550143,,,`]);
    const expectedRows = [
      { notices: [{ code: 'email_mismatch', name: 'Wei Chen', value: email }] },
    ];

    const { plan } = await org.admin.call('previewImport', { fileBase64: encodeFile(csv) });
    const results = await importRosterFile(org.admin.call, csv);

    expect([plan.rows, results]).toMatchObject([expectedRows, expectedRows]);
    expect(await listDocuments(org, 'participants')).toMatchObject([{ guardianUserIds: [] }]);
  });
});

it('ends the read access of a guardian who is restricted by the name on their profile', async () => {
  const org = await createTestOrganisation();
  const member = await createMember(org, 'parent', { displayName: 'Daniel Rivera' });
  const guardians = [buildGuardian(member, { name: 'Dan Rivera' })];
  const participant = await createParticipant(org, { guardians });

  await restrictPerson(org.admin, participant, { name: 'Daniel Rivera' });

  expect((await readDocument(org, 'participants', participant.id)).guardianUserIds).toEqual([]);
});
