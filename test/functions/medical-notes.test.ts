import { randomBytes } from 'node:crypto';
import { createActionCaller } from '../../dev/backend/action-caller';
import {
  createMember,
  listDocuments,
  readDocument,
  writeDocuments,
} from '../../dev/factories/organisations';
import { buildRestriction } from '../../dev/factories/restrictions';
import { buildGuardian, buildPickupContact, createParticipant } from '../../dev/factories/roster';
import { backend, createTestOrganisation, expectRefusal } from '../support/backend';

const NOTES = 'Epilepsy: 5 mg midazolam, según el médico';

let org;
let members;

beforeAll(async () => {
  org = await createTestOrganisation();
  const [guardian, volunteer, pickupContact, otherParent, restrictedGuardian, restrictedAdmin] =
    await Promise.all([
      createMember(org, 'parent'),
      createMember(org, 'volunteer'),
      createMember(org, 'pickup_contact'),
      createMember(org, 'parent', { displayName: 'Karin Lund' }),
      createMember(org, 'parent', { displayName: 'Ray Holt' }),
      createMember(org, 'admin', { displayName: 'Vic Stone' }),
    ]);
  members = {
    admin: org.admin,
    guardian,
    volunteer,
    pickupContact,
    otherParent,
    restrictedGuardian,
    restrictedAdmin,
  };
});

async function createParticipantWithNotes() {
  const { guardian, pickupContact, restrictedGuardian, restrictedAdmin } = members;
  const participant = await createParticipant(org, {
    guardians: [buildGuardian(guardian), buildGuardian(restrictedGuardian, { isPrimary: false })],
    pickupContacts: [buildPickupContact(pickupContact)],
    restrictions: [restrictedGuardian, restrictedAdmin].map(({ userId, displayName }) =>
      buildRestriction({ userId, name: displayName }),
    ),
  });
  await saveNotes(participant, NOTES);
  return participant;
}

const saveNotes = (participant, medicalNotes, { call } = org.admin) =>
  call('saveParticipant', { ...participant, medicalNotes });

const getNotes = ({ id }, { call } = org.admin) => call('getMedicalNotes', { participantId: id });

/** The data of every document under `parent`, at any depth. */
async function listAllDocuments(parent) {
  const snapshots = await Promise.all((await parent.listCollections()).map(child => child.get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  const descendants = await Promise.all(documents.map(({ ref }) => listAllDocuments(ref)));
  return [...documents.map(document => document.data()), ...descendants.flat()];
}

describe('stored medical notes', () => {
  it('appear nowhere in the database as plaintext, even after they are read', async () => {
    await getNotes(await createParticipantWithNotes());

    const databaseText = JSON.stringify(await listAllDocuments(backend.firestore));

    expect(databaseText).toContain('ciphertext');
    expect(databaseText).not.toContain('midazolam');
    expect(databaseText).not.toContain(Buffer.from(NOTES).toString('base64'));
  });

  it('are kept when medicalNotes is absent', async () => {
    const participant = await createParticipantWithNotes();
    await saveNotes({ ...participant, firstName: 'Maya' }, undefined);
    expect(await getNotes(participant)).toEqual({ medicalNotes: NOTES });
  });

  it('are erased by an empty string', async () => {
    const participant = await createParticipantWithNotes();
    await saveNotes(participant, '');
    expect(await readDocument(org, 'medicalNotes', participant.id)).toBeUndefined();
  });

  it('are limited to 4,000 characters', async () => {
    const participant = await createParticipant(org);
    await saveNotes(participant, 'ñ'.repeat(4000));
    await expectRefusal(saveNotes(participant, 'ñ'.repeat(4001)), 'invalid_input');
  });

  it('do not decrypt under another participant', async () => {
    const notes = await readDocument(org, 'medicalNotes', (await createParticipantWithNotes()).id);
    const other = await createParticipant(org);
    await writeDocuments(org, 'medicalNotes', [{ ...notes, id: other.id }]);
    await expect(getNotes(other)).rejects.toThrow('unable to authenticate data');
  });

  it('do not decrypt under the same id in another organisation', async () => {
    const { id } = await createParticipantWithNotes();
    const otherOrg = await createTestOrganisation();
    await createParticipant(otherOrg, { id });
    await writeDocuments(otherOrg, 'medicalNotes', [await readDocument(org, 'medicalNotes', id)]);
    await expect(getNotes({ id }, otherOrg.admin)).rejects.toThrow('unable to authenticate data');
  });

  describe('after a new key is added', () => {
    function createRotatedAdmin() {
      const { secrets } = backend;
      const medicalNotesKeys = {
        ...secrets.medicalNotesKeys,
        10: randomBytes(32).toString('base64'),
      };
      const dependencies = { ...backend, secrets: { ...secrets, medicalNotesKeys } };
      return { call: createActionCaller(dependencies, org.admin.userId, org.orgId) };
    }

    it('still decrypt with their own key', async () => {
      const participant = await createParticipantWithNotes();
      expect(await getNotes(participant, createRotatedAdmin())).toEqual({ medicalNotes: NOTES });
    });

    it('are encrypted with the new key when they change', async () => {
      const participant = await createParticipantWithNotes();
      await saveNotes(participant, 'Asthma', createRotatedAdmin());
      expect((await readDocument(org, 'medicalNotes', participant.id)).keyVersion).toBe(10);
    });
  });
});

describe('getMedicalNotes', () => {
  let participant;
  beforeAll(async () => (participant = await createParticipantWithNotes()));

  it.each(['admin', 'guardian'])('returns the notes to %s', async name => {
    expect(await getNotes(participant, members[name])).toEqual({ medicalNotes: NOTES });
  });

  it.each(['volunteer', 'pickupContact', 'otherParent', 'restrictedGuardian', 'restrictedAdmin'])(
    'returns forbidden to %s',
    async name => {
      await expectRefusal(getNotes(participant, members[name]), 'forbidden');
    },
  );

  it('audits each read, even when its requestId is repeated', async () => {
    const { id } = await createParticipantWithNotes();
    const readNotes = () =>
      members.guardian.call('getMedicalNotes', { participantId: id }, { requestId: id });
    await readNotes();
    await readNotes();

    const entries = await listDocuments(org, 'auditEntries', { where: [['entityId', '==', id]] });

    expect(entries.filter(({ action }) => action === 'getMedicalNotes')).toMatchObject([
      { actorUserId: members.guardian.userId },
      { actorUserId: members.guardian.userId },
    ]);
  });
});
