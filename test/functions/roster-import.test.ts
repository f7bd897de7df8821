import {
  createMember,
  listDocuments,
  readDocument,
  runInOrganisation,
  writeDocuments,
} from '../../dev/factories/organisations';
import { buildRestriction } from '../../dev/factories/restrictions';
import { buildGuardian, createGroup, createParticipant } from '../../dev/factories/roster';
import {
  buildRosterCsv,
  encodeFile,
  generateRosterCsv,
  importRosterFile,
} from '../../dev/factories/roster-files';
import { consumeRateLimit } from '../../functions/src/actions/rate-limit';
import { INVITATION_LIMIT } from '../../functions/src/members/ensure-membership';
import { createTestOrganisation } from '../support/backend';

const FAMILY_LINES = [
  'Zoë,Peña,2020-09-23,Robins,"milk, kiwi",Lucía Peña,lucia@example.org,3125550101,Abel Peña,3125550111',
  "Theo,D'Arcy,2018-07-03,Owls,,Hugh D'Arcy,hugh@example.org,3125550102,Meg Shaw,3125550112",
  'Ida,Berg,2021-05-04,Robins,egg,Liv Berg,liv@example.org,3125550103,Nils Berg,3125550113',
  'Ada,Berg,2021-05-04,Robins,,Liv Berg,liv@example.org,3125550103,Nils Berg,3125550113',
];
const HOUSEHOLD_FILE = `First Name,Last Name,Birthdate,Medical Notes,Child,Mobile Phone Number,Home Email,Household ID
Nia,Osei,1986-04-17,,0,(312) 555-0121,nia@example.org,40
Kofi,Adams,2019-10-30,Has an epinephrine pen,1,,,40
Ray,Adams,1975-08-21,,0,(312) 555-0122,ray@example.org,41`;
const MIA = 'Mia,Rivera,2022-06-15';
const NORA = 'Nora Walsh,,2025550119';
const STRANGER = 'Victor Hale,,3125550199';

let org;

beforeEach(async () => {
  org = await createTestOrganisation();
});

const importLines = (lines, request) =>
  importRosterFile(org.admin.call, buildRosterCsv(lines), request);

async function previewLines(lines) {
  const fileBase64 = encodeFile(buildRosterCsv(lines));
  return (await org.admin.call('previewImport', { fileBase64 })).plan;
}

const createMia = fields => createParticipant(org, { guardians: [buildGuardian(null)], ...fields });

async function listGuardianNames() {
  const contacts = await listDocuments(org, 'participantContacts');
  return contacts.flatMap(({ guardians }) => guardians.map(({ name }) => name)).sort();
}

describe('a new roster', () => {
  it('adds twins as two children with their own allergies', async () => {
    await importLines(FAMILY_LINES);
    expect(
      await listDocuments(org, 'participants', { orderBy: [['firstName', 'asc']] }),
    ).toMatchObject([
      { firstName: 'Ada', allergies: [], hasMedicalFlag: false },
      { firstName: 'Ida', allergies: ['egg'], hasMedicalFlag: true },
      { firstName: 'Theo' },
      { firstName: 'Zoë', lastName: 'Peña', birthDate: '2020-09-23', allergies: ['milk', 'kiwi'] },
    ]);
  });

  it('lists rows without a full birth date by row number, and plans the others', async () => {
    const plan = await previewLines([
      FAMILY_LINES[0],
      'Theo,Hart,',
      FAMILY_LINES[2],
      'Ada,Berg,5/4',
    ]);
    expect(plan).toMatchObject({
      rows: [{ status: 'add' }, { status: 'add' }],
      skippedRows: [
        { rowNumber: 3, notices: [{ code: 'missing_birth_date' }] },
        { rowNumber: 5, notices: [{ code: 'invalid_birth_date', value: '5/4' }] },
      ],
    });
  });

  it('matches groups by name and creates the missing ones once', async () => {
    await createGroup(org, { name: 'OWLS' });
    await importLines(FAMILY_LINES);
    const groups = await listDocuments(org, 'groups');
    expect(groups.map(({ name }) => name).sort()).toEqual(['OWLS', 'Robins']);
  });

  it('links a child to the adult of their household, not to one with their surname', async () => {
    await importRosterFile(org.admin.call, HOUSEHOLD_FILE);
    expect(await listGuardianNames()).toEqual(['Nia Osei']);
  });

  it('names the guardian as the emergency contact when asked', async () => {
    await importRosterFile(org.admin.call, HOUSEHOLD_FILE, {
      usesGuardianAsEmergencyContact: true,
    });
    expect(await listDocuments(org, 'participantContacts')).toMatchObject([
      { emergencyContacts: [{ name: 'Nia Osei', phone: '+13125550121', priority: 1 }] },
    ]);
  });

  it('stores a medical note only as ciphertext', async () => {
    await importRosterFile(org.admin.call, HOUSEHOLD_FILE);
    const names = ['participants', 'medicalNotes', 'auditEntries', 'requestReceipts'];
    const documents = await Promise.all(names.map(name => listDocuments(org, name)));

    expect(JSON.stringify(documents)).not.toContain('epinephrine');
    expect(
      await org.admin.call('getMedicalNotes', { participantId: documents[0][0].id }),
    ).toMatchObject({
      medicalNotes: 'Has an epinephrine pen',
    });
  });

  it('merges two rows of one child', async () => {
    await importLines([`${MIA},,egg,${NORA}`, `${MIA},,milk,${NORA}`]);
    expect(await listDocuments(org, 'participants')).toMatchObject([
      { allergies: ['egg', 'milk'] },
    ]);
  });
});

describe('invitations', () => {
  it('are not sent unless asked', async () => {
    await importLines(FAMILY_LINES);
    expect(await listDocuments(org, 'notifications')).toEqual([]);
  });

  it('go once to each guardian, also when asked for on a repeat', async () => {
    await importLines(FAMILY_LINES);
    await importLines(FAMILY_LINES, { sendsInvitations: true });
    expect(await listDocuments(org, 'notifications')).toHaveLength(3);
  });

  it('are not needed to link a guardian who is a member', async () => {
    const parent = await createMember(org, 'parent');
    await importLines([`${MIA},,,Ana Rivera,${parent.email},3125550101`]);
    expect(await listDocuments(org, 'participants')).toMatchObject([
      { guardianUserIds: [parent.userId] },
    ]);
  });

  it('are deferred past the daily limit while the import continues', async () => {
    await runInOrganisation(org, async context => {
      for (let count = 1; count < INVITATION_LIMIT.windows[0].maxCount; count++) {
        await consumeRateLimit(context, INVITATION_LIMIT, org.orgId);
      }
    });
    expect(await importLines(FAMILY_LINES.slice(0, 2), { sendsInvitations: true })).toMatchObject([
      { outcome: 'added', invitedCount: 1 },
      { outcome: 'added', invitedCount: 0, hasDeferredInvitation: true },
    ]);
  });
});

describe('a repeated import', () => {
  it('writes nothing', async () => {
    await importLines([...FAMILY_LINES, `${MIA},,,,,,,,Asthma`]);
    const entries = await listDocuments(org, 'auditEntries');

    await importLines([...FAMILY_LINES, `${MIA},,,,,,,,Asthma`]);

    expect(await listDocuments(org, 'auditEntries')).toEqual(entries);
  });

  it('adds only the rows that an interrupted run left out', async () => {
    await importRosterFile(org.admin.call, generateRosterCsv(30));
    const results = await importRosterFile(org.admin.call, generateRosterCsv(110));

    expect(results.filter(({ outcome }) => outcome === 'added')).toHaveLength(80);
    expect(await listDocuments(org, 'participants')).toHaveLength(110);
  });

  it('finds a child whose name was corrected since', async () => {
    await importLines([FAMILY_LINES[0]]);
    const [participant] = await listDocuments(org, 'participants');
    await writeDocuments(org, 'participants', [{ ...participant, firstName: 'Zoey' }]);

    expect(await importLines([FAMILY_LINES[0]])).toMatchObject([{ outcome: 'unchanged' }]);
  });
});

describe('an existing child', () => {
  it('loses nothing to blank cells', async () => {
    const { id: groupId } = await createGroup(org);
    const mia = await createMia({ allergies: ['peanuts'], groupIds: [groupId] });
    await importLines([`${MIA},,,${NORA}`]);
    expect(await listDocuments(org, 'participants')).toEqual([mia]);
  });

  it('gains the allergies of the file and a new medicalRevision', async () => {
    const mia = await createMia({ allergies: ['peanuts'] });
    await importLines([`${MIA},,egg,${NORA}`]);
    expect(await readDocument(org, 'participants', mia.id)).toMatchObject({
      allergies: ['peanuts', 'egg'],
      medicalRevision: 1,
    });
  });

  it('keeps their notes when the file has others', async () => {
    await importLines([`${MIA},,,${NORA},,,Asthma`]);
    await importLines([`${MIA},,,${NORA},,,Wears glasses`]);
    const [{ id: participantId }] = await listDocuments(org, 'participants');
    expect(await org.admin.call('getMedicalNotes', { participantId })).toMatchObject({
      medicalNotes: 'Asthma\nWears glasses',
    });
  });

  it.each([
    [undefined, 1, ['Nora Walsh']],
    ['confirm', 1, ['Nora Walsh', 'Victor Hale']],
    ['create', 2, ['Nora Walsh', 'Victor Hale']],
  ])('follows the decision %s on a partial match', async (decision, childCount, guardianNames) => {
    await createMia();
    await importLines([`${MIA},,,${STRANGER}`], { decisions: { 2: decision } });

    expect(await listDocuments(org, 'participants')).toHaveLength(childCount);
    expect(await listGuardianNames()).toEqual(guardianNames);
  });

  it.each([
    [undefined, null],
    ['confirm', 'nora@example.org'],
  ])('with the decision %s has the guardian email %s', async (decision, email) => {
    const mia = await createMia();
    await importLines([`${MIA},,,Nora Walsh,nora@example.org,2025550119`], {
      decisions: { 2: decision },
      sendsInvitations: true,
    });
    expect(await readDocument(org, 'participantContacts', mia.id)).toMatchObject({
      guardians: [{ email }],
    });
  });

  it('is skipped while archived', async () => {
    await createMia({ archived: true, archivedAt: 1 });
    expect(await previewLines([`${MIA},,egg,${NORA}`])).toMatchObject({
      rows: [],
      skippedRows: [{ notices: [{ code: 'archived' }] }],
    });
  });
});

describe('a restricted person', () => {
  it('is left out of a new sibling', async () => {
    await createMia({ restrictions: [buildRestriction()] });
    await importLines([`Leo,Rivera,2019-03-02,,,${STRANGER}`]);
    expect(await listGuardianNames()).toEqual(['Nora Walsh']);
  });

  it('is recognised by the email of their membership', async () => {
    const member = await createMember(org, 'parent');
    await createMia({ restrictions: [buildRestriction({ userId: member.userId })] });
    await importLines([`${MIA},,,Other Name,${member.email},3125550198`], {
      decisions: { 2: 'confirm' },
    });
    expect(await listGuardianNames()).toEqual(['Nora Walsh']);
  });

  it('is left out when the restriction was recorded after the preview', async () => {
    const [{ child }] = (await previewLines([`${MIA},,,${STRANGER}`])).rows;
    const mia = await createMia({ restrictions: [buildRestriction()] });

    const { results } = await org.admin.call('importParticipants', {
      rows: [{ rowNumber: 2, participantId: mia.id, mode: 'update_with_adults', child }],
      usesGuardianAsEmergencyContact: false,
      sendsInvitations: false,
    });

    expect(results).toMatchObject([
      { notices: [{ code: 'restricted_adult', name: 'Victor Hale' }] },
    ]);
    expect(await listGuardianNames()).toEqual(['Nora Walsh']);
  });
});
