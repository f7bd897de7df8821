import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createNotification } from '../../dev/factories/notifications';
import {
  createMember,
  createOrganisation,
  createUser,
  generateEmail,
  listDocuments,
  readDocument,
} from '../../dev/factories/organisations';
import { buildRestriction } from '../../dev/factories/restrictions';
import { buildGuardian, buildPickupContact, createParticipant } from '../../dev/factories/roster';
import { createEmailPushGateway } from '../../functions/src/notifications/email-push-gateway';
import { listAuthorisedCollectors } from '../../packages/domain/src/rules/collectors';
import {
  backend,
  checkIn,
  createFamilyFixture,
  createTestOrganisation,
  expectRefusal,
} from '../support/backend';
import { buildContactInput, getLinkFields } from '../support/family';

const NEW_IDENTITY = { displayName: 'Alex Stone', phone: '+12025550199' };
const NEW_PHOTO = {
  kind: 'replace',
  jpegBase64: readFileSync('dev/seed/portraits/ana.jpg', 'base64'),
};

const deleteAccount = (user, overrides = {}) =>
  user.call('deleteAccount', {}, { orgId: null, ...overrides });
const readContacts = (org, { id }) => readDocument(org, 'participantContacts', id);
const hasAuthUser = async ({ userId }) =>
  (await backend.auth.getUsers([{ uid: userId }])).users.length > 0;

/** A child whose only guardian, `parent`, has the restriction that `getFields(parent)` describes. */
async function createRestrictedFixture(getFields) {
  const fixture = await createFamilyFixture({ guardians: [buildGuardian(null)] });
  const participant = await createParticipant(fixture.org, {
    guardians: [buildGuardian(fixture.parent)],
    restrictions: [buildRestriction(getFields(fixture.parent))],
  });
  return { ...fixture, participant };
}

async function listAuthorisedNames(org, participant) {
  const collectors = listAuthorisedCollectors(await readContacts(org, participant), '2027-01-10');
  return collectors.map(({ name }) => name);
}

describe('updateProfile', () => {
  it('copies the name, phone and photo to the member’s contact records', async () => {
    const { org, parent, participant } = await createFamilyFixture();

    await parent.call('updateProfile', { ...NEW_IDENTITY, photo: NEW_PHOTO });

    const [photo] = await listDocuments(org, 'photos');
    expect((await readContacts(org, participant)).guardians).toMatchObject([
      { name: 'Alex Stone', phone: NEW_IDENTITY.phone, photoId: photo.id },
    ]);
  });

  it('keeps a photo that a guardian put on the record', async () => {
    const org = await createTestOrganisation();
    const member = await createMember(org, 'pickup_contact');
    const pickupContacts = [buildPickupContact(member, { photoId: 'from-guardian' })];
    const participant = await createParticipant(org, { pickupContacts });

    await member.call('updateProfile', { ...NEW_IDENTITY, photo: NEW_PHOTO });

    expect((await readContacts(org, participant)).pickupContacts).toMatchObject([
      { name: 'Alex Stone', photoId: 'from-guardian' },
    ]);
  });

  it('discloses nothing to a parent who merely typed the member’s email', async () => {
    const { parent, volunteer, participant } = await createFamilyFixture();
    await parent.call(
      'savePickupContact',
      buildContactInput(participant, getLinkFields(volunteer)),
    );
    const contactList = await parent.call('getPickupContacts', {});

    await volunteer.call('updateProfile', { ...NEW_IDENTITY, photo: NEW_PHOTO });

    expect(await parent.call('getPickupContacts', {})).toEqual(contactList);
  });

  it('updates the pickup contact as whom the member accepted an invitation', async () => {
    const { org, parent, participant } = await createFamilyFixture();
    const invitee = await createUser(backend);
    const input = buildContactInput(participant, { email: invitee.email });
    await parent.call('savePickupContact', input);
    await invitee.call('acceptInvitation', { phoneSuffix: '0119' }, { orgId: org.orgId });
    await parent.call('savePickupContact', { ...input, relation: 'Aunt' });

    await invitee.call('updateProfile', NEW_IDENTITY, { orgId: org.orgId });

    const { contacts } = await parent.call('getPickupContacts', {});
    expect(contacts).toMatchObject([{ phone: NEW_IDENTITY.phone }]);
  });

  it('leaves the membership in another organisation unchanged', async () => {
    const { admin } = await createTestOrganisation();
    const other = await createOrganisation(backend, {}, { email: admin.email });
    await admin.call('updateProfile', NEW_IDENTITY);
    const { displayName } = await readDocument(other, 'memberships', other.admin.id);
    expect(displayName).toBe('Grace Mensah');
  });

  it('returns own_phone_required when a guardian removes their phone', async () => {
    const { parent } = await createFamilyFixture();
    await expectRefusal(parent.call('updateProfile', { displayName: 'Ana' }), 'own_phone_required');
  });

  it.each([
    ['name', ({ displayName }) => ({ name: displayName })],
    ['phone', ({ phone }) => ({ phone })],
    ['the name of another account', ({ displayName }) => ({ name: displayName, userId: 'other' })],
  ])('keeps a guardian restricted by %s', async (_description, getFields) => {
    const { org, parent, participant } = await createRestrictedFixture(getFields);
    await parent.call('updateProfile', NEW_IDENTITY);
    expect(await listAuthorisedNames(org, participant)).toEqual([]);
  });

  it('keeps a volunteer restricted from a child on whose record they are not', async () => {
    const { volunteer, event, participant } = await createFamilyFixture({
      restrictions: [buildRestriction({ name: 'Sam Whitlock' })],
    });
    await volunteer.call('updateProfile', NEW_IDENTITY);
    const { results } = await checkIn(volunteer, event, [participant]);
    expect(results).toMatchObject([{ status: 'refused', reasonCode: 'forbidden' }]);
  });

  it('leaves the restriction of another person unchanged', async () => {
    const restrictions = [buildRestriction({ name: 'Victor Hale' })];
    const { org, parent, participant } = await createFamilyFixture({ restrictions });
    await parent.call('updateProfile', NEW_IDENTITY);
    expect((await readContacts(org, participant)).restrictions).toEqual(restrictions);
  });
});

describe('deleteAccount', () => {
  it('deletes the Auth user and every document that the user owns', async () => {
    const { org, parent } = await createFamilyFixture();
    await parent.call('updateProfile', { ...NEW_IDENTITY, photo: NEW_PHOTO });
    await createNotification(org, parent);
    await createEmailPushGateway(backend).register('phone', parent);

    await deleteAccount(parent);

    expect(await hasAuthUser(parent)).toBe(false);
    expect(await readDocument(org, 'users', parent.userId)).toBeUndefined();
    expect(await readDocument(org, 'memberships', parent.id)).toBeUndefined();
    for (const name of ['photos', 'notifications', 'devices']) {
      expect(await listDocuments(org, name)).toEqual([]);
    }
  });

  it('keeps the notifications of other members', async () => {
    const { org, admin, parent } = await createFamilyFixture();
    const notification = await createNotification(org, admin);
    await deleteAccount(parent);
    expect(await listDocuments(org, 'notifications')).toContainEqual(notification);
  });

  it('keeps the guardian on the child’s record as an adult without an account', async () => {
    const { org, parent, participant } = await createFamilyFixture();
    await deleteAccount(parent);
    expect((await readContacts(org, participant)).guardians).toMatchObject([
      { name: parent.displayName, userId: null, email: null },
    ]);
  });

  it('returns own_child_checked_in while a child of theirs is checked in', async () => {
    const { volunteer, parent, event, participant } = await createFamilyFixture();
    await checkIn(volunteer, event, [participant]);
    await expectRefusal(deleteAccount(parent), 'own_child_checked_in');
  });

  it('deletes nothing when the user is the last administrator of one organisation', async () => {
    const { org, parent } = await createFamilyFixture();
    await createParticipant(await createOrganisation(backend, {}, { email: parent.email }));

    await expectRefusal(deleteAccount(parent), 'last_administrator');

    expect(await hasAuthUser(parent)).toBe(true);
    expect(await readDocument(org, 'memberships', parent.id)).toBeDefined();
  });

  it('deletes an organisation that has no participant and nobody else who joined', async () => {
    const org = await createTestOrganisation();
    await org.admin.call('inviteMember', {
      displayName: 'Sam',
      email: generateEmail(),
      role: 'volunteer',
    });

    await deleteAccount(org.admin);

    const reference = backend.firestore.doc(`organisations/${org.orgId}`);
    const ownQuery = { where: [['orgId', '==', org.orgId]] };
    expect((await reference.get()).exists).toBe(false);
    expect(await reference.listCollections()).toEqual([]);
    expect(await listDocuments(org, 'memberships', ownQuery)).toEqual([]);
  });

  it.each([
    ['an archived participant', org => createParticipant(org, { archived: true, archivedAt: 1 })],
    ['a suspended member', org => createMember(org, 'parent', { status: 'suspended' })],
  ])('returns last_administrator for an organisation with %s', async (_description, addRecord) => {
    const org = await createTestOrganisation();
    await addRecord(org);
    await expectRefusal(deleteAccount(org.admin), 'last_administrator');
  });

  it('does not reveal to a restricted guardian that the child is checked in', async () => {
    const fixture = await createRestrictedFixture(({ userId }) => ({ userId }));
    const { results } = await checkIn(fixture.admin, fixture.event, [fixture.participant]);
    expect(results).toMatchObject([{ status: 'checked_in' }]);

    await deleteAccount(fixture.parent);

    expect(await hasAuthUser(fixture.parent)).toBe(false);
  });

  it('keeps a guardian restricted after their record is unlinked', async () => {
    const { org, parent, participant } = await createRestrictedFixture(({ userId }) => ({
      userId,
    }));
    await deleteAccount(parent);
    expect(await listAuthorisedNames(org, participant)).toEqual([]);
  });

  it('succeeds again for a repeated requestId, without any membership', async () => {
    const user = await createUser(backend);
    const overrides = { requestId: randomUUID() };
    await deleteAccount(user, overrides);
    await expect(deleteAccount(user, overrides)).resolves.toBeNull();
  });
});
