import { randomUUID } from 'node:crypto';
import { getMembershipId } from '@kinlatch/domain/entities/membership';
import {
  createMember,
  listDocuments,
  readDocument,
  writeDocuments,
} from '../../dev/factories/organisations';
import { buildRestriction } from '../../dev/factories/restrictions';
import {
  buildEmergencyContact,
  buildGuardian,
  buildPickupContact,
  createParticipant,
} from '../../dev/factories/roster';
import { checkIn, createFamilyFixture, expectRefusal } from '../support/backend';
import { getLinkFields } from '../support/family';
import { buildGuardianInput, buildParticipantInput } from '../support/participants';
import { readPickupCode } from '../support/passes';

let org, admin, volunteer, parent;

beforeAll(async () => {
  ({ org, admin, volunteer, parent } = await createFamilyFixture());
});

const buildFather = () => buildGuardian(null, buildGuardianInput());
const createChild = fields =>
  createParticipant(org, { guardians: [buildGuardian(parent)], ...fields });
const readContacts = ({ id }) => readDocument(org, 'participantContacts', id);
const readMembership = ({ userId }) =>
  readDocument(org, 'memberships', getMembershipId(org.orgId, userId));

describe('saveGuardian', () => {
  const saveGuardian = ({ id }, fields, member = admin) =>
    member.call('saveGuardian', { ...buildGuardianInput(fields), participantId: id });

  it('invites a new email as a parent who must confirm the phone', async () => {
    const output = await saveGuardian(await createChild(), { email: 'dan@example.org' });
    expect(await readMembership(output)).toMatchObject({
      role: 'parent',
      status: 'invited',
      requiresPhoneSuffix: true,
    });
  });

  it('returns a null userId without an email', async () => {
    expect(await saveGuardian(await createChild())).toEqual({ userId: null });
  });

  it('gives an existing member read access to the participant', async () => {
    const child = await createChild();
    await saveGuardian(child, getLinkFields(volunteer));
    expect((await readDocument(org, 'participants', child.id)).guardianUserIds).toEqual([
      parent.userId,
      volunteer.userId,
    ]);
  });

  it.each([
    ['volunteer', 'volunteer'],
    ['pickup_contact', 'parent'],
  ])('leaves a %s with the role %s', async (role, expectedRole) => {
    const member = await createMember(org, role);
    await saveGuardian(await createChild(), getLinkFields(member));
    expect((await readMembership(member)).role).toBe(expectedRole);
  });

  it('keeps one primary guardian', async () => {
    const child = await createChild();
    await saveGuardian(child, { isPrimary: true });
    expect((await readContacts(child)).guardians).toMatchObject([
      { name: 'Dan Rivera', isPrimary: true },
      { name: 'Ana Rivera', isPrimary: false },
    ]);
  });

  it('keeps the link to a member who has joined when email is absent', async () => {
    const guardian = buildGuardian(parent);
    const child = await createChild({ guardians: [guardian] });
    expect(await saveGuardian(child, { id: guardian.id })).toEqual({ userId: parent.userId });
  });

  it('moves read access to the corrected email of an invited guardian', async () => {
    const [child, id] = [await createChild({ guardians: [] }), randomUUID()];
    await saveGuardian(child, { id, email: 'mistyped@example.org' });
    const { userId } = await saveGuardian(child, { id, email: 'corrected@example.org' });
    expect((await readDocument(org, 'participants', child.id)).guardianUserIds).toEqual([userId]);
  });

  it('returns duplicate_guardian for a member who is already a guardian', async () => {
    const child = await createChild();
    await expectRefusal(saveGuardian(child, { email: parent.email }), 'duplicate_guardian');
  });

  it('returns contact_restricted for a restricted name', async () => {
    const child = await createChild({ restrictions: [buildRestriction({ name: 'dan rivera' })] });
    await expectRefusal(saveGuardian(child), 'contact_restricted');
  });

  it('returns contact_restricted for a restricted member under another name', async () => {
    const restrictions = [buildRestriction({ userId: volunteer.userId })];
    const child = await createChild({ restrictions });
    await expectRefusal(saveGuardian(child, { email: volunteer.email }), 'contact_restricted');
  });

  it('returns contact_restricted when a restricted invitee would be unlinked', async () => {
    const guardian = buildGuardian(volunteer, { memberStatus: 'invited' });
    const restrictions = [buildRestriction({ userId: volunteer.userId })];
    const child = await createChild({ guardians: [guardian], restrictions });
    await expectRefusal(saveGuardian(child, { id: guardian.id }), 'contact_restricted');
  });

  it('returns forbidden to a guardian of the participant', async () => {
    await expectRefusal(saveGuardian(await createChild(), {}, parent), 'forbidden');
  });
});

describe('removeGuardian', () => {
  async function removeMother() {
    const mother = buildGuardian(parent);
    const child = await createChild({ guardians: [mother, buildFather()] });
    await admin.call('removeGuardian', { id: mother.id, participantId: child.id });
    return { mother, child };
  }

  it('ends the read access of the guardian', async () => {
    const { child } = await removeMother();
    expect((await readDocument(org, 'participants', child.id)).guardianUserIds).toEqual([]);
  });

  it('makes the next guardian primary', async () => {
    const { child } = await removeMother();
    expect((await readContacts(child)).guardians).toMatchObject([{ isPrimary: true }]);
  });

  it('audits the removed record', async () => {
    const { mother } = await removeMother();
    expect(
      await listDocuments(org, 'auditEntries', { where: [['entityId', '==', mother.id]] }),
    ).toMatchObject([
      {
        entityName: 'Ana Rivera',
        before: { ...mother, participantName: 'Mia Rivera' },
        after: null,
      },
    ]);
  });

  it('replaces the other codes of a participant who is checked in', async () => {
    const fixture = await createFamilyFixture();
    const father = { ...buildGuardianInput(), participantId: fixture.participant.id };
    await fixture.admin.call('saveGuardian', father);
    await checkIn(fixture.volunteer, fixture.event, [fixture.participant]);
    const readToken = async () =>
      (await readPickupCode(fixture.org, fixture.event, 'Ana Rivera')).qrToken;
    const firstToken = await readToken();

    await fixture.admin.call('removeGuardian', father);

    expect(await readToken()).not.toBe(firstToken);
  });
});

describe('emergency contacts', () => {
  const buildContacts = names =>
    names.map((name, index) => buildEmergencyContact({ name, priority: index + 1 }));
  const saveContact = (member, { id }, contact = buildEmergencyContact()) =>
    member.call('saveEmergencyContact', { ...contact, participantId: id });
  const readCallingOrder = async child =>
    (await readContacts(child)).emergencyContacts.map(({ name, priority }) => [priority, name]);

  it('move down when another is given their priority', async () => {
    const emergencyContacts = buildContacts(['Rosa', 'Tom', 'June']);
    const child = await createChild({ emergencyContacts });
    await saveContact(parent, child, { ...emergencyContacts[2], priority: 1 });
    expect(await readCallingOrder(child)).toEqual([
      [1, 'June'],
      [2, 'Rosa'],
      [3, 'Tom'],
    ]);
  });

  it('move up when one is removed', async () => {
    const emergencyContacts = buildContacts(['Rosa', 'Tom']);
    const child = await createChild({ emergencyContacts });
    const { id } = emergencyContacts[0];
    await parent.call('removeEmergencyContact', { id, participantId: child.id });
    expect(await readCallingOrder(child)).toEqual([[1, 'Tom']]);
  });

  it('are limited to 20', async () => {
    const child = await createChild({ emergencyContacts: buildContacts(Array(20).fill('Rosa')) });
    await expectRefusal(saveContact(admin, child), 'too_many_contacts');
  });

  it('cannot name a restricted person', async () => {
    const child = await createChild({ restrictions: [buildRestriction({ name: 'Tom Okafor' })] });
    await expectRefusal(saveContact(parent, child), 'contact_restricted');
  });

  it.each([
    ['volunteer', 'saveEmergencyContact'],
    ['parent', 'saveEmergencyContact'],
    ['volunteer', 'removeEmergencyContact'],
    ['parent', 'removeEmergencyContact'],
    ['parent', 'getParticipantContacts'],
  ])('are closed to an unrelated %s who calls %s', async (role, action) => {
    const [child, member] = await Promise.all([createChild(), createMember(org, role)]);
    const input = { ...buildEmergencyContact(), participantId: child.id };
    await expectRefusal(member.call(action, input), 'forbidden');
  });
});

describe('getParticipantContacts', () => {
  const getView = ({ id }) => parent.call('getParticipantContacts', { participantId: id });

  it('returns neither restrictions nor other guardians', async () => {
    const [mother, contact] = [buildGuardian(parent), buildEmergencyContact()];
    const child = await createChild({
      guardians: [mother, buildFather()],
      emergencyContacts: [contact],
      restrictions: [buildRestriction()],
    });
    expect(await getView(child)).toEqual({ guardians: [mother], emergencyContacts: [contact] });
  });

  it('hides the phone of another guardian who is an emergency contact', async () => {
    const father = buildFather();
    const child = await createChild({
      guardians: [buildGuardian(parent), father],
      emergencyContacts: [buildEmergencyContact({ phone: father.phone })],
    });
    expect((await getView(child)).emergencyContacts).toMatchObject([{ phone: null }]);
  });
});

describe('saveParticipant with siblingId', () => {
  async function addSibling({ id }, fields = {}) {
    const input = buildParticipantInput({ siblingId: id, ...fields });
    await admin.call('saveParticipant', input);
    return readContacts(input);
  }

  it('copies guardians, emergency contacts and pickup contacts', async () => {
    const child = await createChild({ pickupContacts: [buildPickupContact(null)] });
    expect(await addSibling(child)).toEqual({
      ...(await readContacts(child)),
      id: expect.not.stringMatching(child.id),
    });
  });

  it('leaves out excluded contacts', async () => {
    const father = buildFather();
    const child = await createChild({ guardians: [buildGuardian(parent), father] });
    const { guardians } = await addSibling(child, { excludedContactIds: [father.id] });
    expect(guardians).toMatchObject([{ name: 'Ana Rivera' }]);
  });

  it('leaves out pickup contacts that have lapsed or are inactive', async () => {
    const pickupContacts = [
      buildPickupContact(null, { validTo: '2027-01-09' }),
      buildPickupContact(null, { active: false }),
    ];
    expect((await addSibling(await createChild({ pickupContacts }))).pickupContacts).toEqual([]);
  });

  it('copies a restriction instead of the guardian whom it names', async () => {
    const child = await createChild({
      guardians: [buildGuardian(parent), buildFather()],
      restrictions: [buildRestriction({ name: 'Dan Rivera' })],
    });
    expect(await addSibling(child)).toMatchObject({
      guardians: [{ name: 'Ana Rivera' }],
      restrictions: [{ name: 'Dan Rivera' }],
    });
  });

  it('gives the new participant their own copy of the photo of a contact', async () => {
    const photoId = randomUUID();
    const child = await createChild({ pickupContacts: [buildPickupContact(null, { photoId })] });
    const photo = { orgId: org.orgId, subjectType: 'contact', jpegBase64: 'AAAA' };
    await writeDocuments(org, 'photos', [{ ...photo, id: photoId, subjectId: child.id }]);

    const { id, pickupContacts } = await addSibling(child);

    expect(await readDocument(org, 'photos', pickupContacts[0].photoId)).toMatchObject({
      ...photo,
      subjectId: id,
    });
  });
});
