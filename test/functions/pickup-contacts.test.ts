import { getMembershipId } from '@kinlatch/domain/entities/membership';
import {
  createMember,
  generateEmail,
  listDocuments,
  readDocument,
} from '../../dev/factories/organisations';
import { buildGuardian, buildPickupContact, createParticipant } from '../../dev/factories/roster';
import { getPortraitBase64 } from '../../dev/seed/portraits';
import { checkIn, createFamilyFixture, expectRefusal } from '../support/backend';
import {
  buildContactInput,
  fetchPass,
  getLinkFields,
  restrictPerson,
  verifyPass,
} from '../support/family';
import { readPickupCode } from '../support/passes';

/** Mia and Leo are checked in. `father` is a guardian of Leo only. */
async function createSiblingFixture() {
  const fixture = await createFamilyFixture();
  const { org, parent, volunteer, event, participant: mia } = fixture;
  const father = await createMember(org, 'parent', { displayName: 'Dan Rivera' });
  const leo = await createParticipant(org, {
    firstName: 'Leo',
    birthDate: '2019-03-02',
    guardians: [buildGuardian(parent), buildGuardian(father)],
  });
  await checkIn(volunteer, event, [mia, leo]);
  return { ...fixture, father, mia, leo };
}

async function readPickupContacts(org, participant) {
  return (await readDocument(org, 'participantContacts', participant.id)).pickupContacts;
}

const buildPhotoChange = async () => ({
  kind: 'replace',
  jpegBase64: await getPortraitBase64('Rosa'),
});

describe('savePickupContact', () => {
  it('gives a contact who is added during the event a code at once', async () => {
    const { parent, volunteer, mia } = await createSiblingFixture();
    await parent.call('savePickupContact', buildContactInput(mia));

    const { contactPasses } = await parent.call('getPickupPasses', {});
    expect(await verifyPass(volunteer, contactPasses[0])).toMatchObject({
      collector: { name: 'Nora Walsh' },
      participants: [{ participantId: mia.id }],
    });
  });

  it('tells the other guardian, naming only his own child', async () => {
    const { org, parent, father, mia, leo } = await createSiblingFixture();
    await parent.call(
      'savePickupContact',
      buildContactInput(mia, { otherParticipantIds: [leo.id] }),
    );

    const notifications = await listDocuments(org, 'notifications');
    expect(notifications.filter(({ body }) => body.includes('Nora'))).toMatchObject([
      {
        userId: father.userId,
        title: 'New pickup contact for Leo',
        body: 'Ana Rivera added Nora Walsh.',
      },
    ]);
  });

  it('stores nothing when one of the children is not the caller’s', async () => {
    const { org, father, mia, leo } = await createSiblingFixture();
    await expectRefusal(
      father.call('savePickupContact', buildContactInput(leo, { otherParticipantIds: [mia.id] })),
      'forbidden',
    );
    expect(await readPickupContacts(org, leo)).toEqual([]);
  });

  it('returns forbidden to a volunteer and to the child’s pickup contact', async () => {
    const { org, admin, volunteer, participant } = await createFamilyFixture();
    const contact = await createMember(org, 'pickup_contact');
    await admin.call('savePickupContact', buildContactInput(participant, getLinkFields(contact)));
    for (const caller of [volunteer, contact]) {
      await expectRefusal(
        caller.call('savePickupContact', buildContactInput(participant)),
        'forbidden',
      );
    }
  });

  it('returns invalid_input when validTo precedes validFrom', async () => {
    const { parent, participant } = await createFamilyFixture();
    await expectRefusal(
      parent.call('savePickupContact', buildContactInput(participant, { validTo: '2027-01-09' })),
      'invalid_input',
    );
  });

  it('returns too_many_contacts for a 21st contact', async () => {
    const { parent, participant } = await createFamilyFixture({
      pickupContacts: Array.from({ length: 20 }, () => buildPickupContact(null)),
    });
    await expectRefusal(
      parent.call('savePickupContact', buildContactInput(participant)),
      'too_many_contacts',
    );
  });

  it('returns contact_restricted for a restricted name, phone or member', async () => {
    const { org, admin, parent, participant } = await createFamilyFixture();
    const member = await createMember(org, 'parent', { displayName: 'Carl Voss' });
    await restrictPerson(admin, participant, {
      name: 'Carl Voss',
      phone: '+12025550166',
      userId: member.userId,
    });

    for (const fields of [
      { name: 'CARL VÖSS' },
      { phone: '+12025550166' },
      getLinkFields(member),
    ]) {
      await expectRefusal(
        parent.call('savePickupContact', buildContactInput(participant, fields)),
        'contact_restricted',
      );
    }
  });

  it('invites a contact with an email, who must prove the phone on file', async () => {
    const { org, parent, participant } = await createFamilyFixture();
    await parent.call(
      'savePickupContact',
      buildContactInput(participant, { email: generateEmail() }),
    );

    const [{ userId }] = await readPickupContacts(org, participant);
    expect(
      await readDocument(org, 'memberships', getMembershipId(org.orgId, userId)),
    ).toMatchObject({
      role: 'pickup_contact',
      status: 'invited',
      requiresPhoneSuffix: true,
    });
  });

  it('returns contact_email_mismatch for the email of a member with another name and phone', async () => {
    const { parent, volunteer, participant } = await createFamilyFixture();
    const input = buildContactInput(participant, { email: volunteer.email, phone: '+12025559999' });
    await expectRefusal(parent.call('savePickupContact', input), 'contact_email_mismatch');
  });

  it.each([
    ['name', {}, { name: 'Tom Okafor' }],
    ['phone', {}, { phone: '+12025550188' }],
    ['email', { email: generateEmail() }, { email: generateEmail() }],
    ['name of an invited contact', { email: generateEmail() }, { name: 'Tom Okafor' }],
  ])('ends the earlier pass when the %s changes', async (_field, fields, changes) => {
    const { org, parent, volunteer, event, mia } = await createSiblingFixture();
    const input = buildContactInput(mia, fields);
    await parent.call('savePickupContact', input);
    const earlierCode = await readPickupCode(org, event, 'Nora Walsh');

    await parent.call('savePickupContact', { ...input, ...changes });

    await expectRefusal(verifyPass(volunteer, earlierCode), 'not_authorised');
  });

  it('keeps the pass when only the relation changes', async () => {
    const { org, parent, event, mia } = await createSiblingFixture();
    const input = buildContactInput(mia);
    await parent.call('savePickupContact', input);
    const { qrToken } = await readPickupCode(org, event, 'Nora Walsh');

    await parent.call('savePickupContact', { ...input, relation: 'Aunt' });

    expect(await readPickupCode(org, event, 'Nora Walsh')).toMatchObject({ qrToken });
  });

  it('records the guardian who changes the identity as addedBy', async () => {
    const { org, parent, father, leo } = await createSiblingFixture();
    const input = buildContactInput(leo);
    await parent.call('savePickupContact', input);
    await father.call('savePickupContact', { ...input, name: 'Tom Okafor' });
    expect(await readPickupContacts(org, leo)).toMatchObject([{ addedBy: father.userId }]);
  });

  it('moves a contact, with their photo, from one sibling to another', async () => {
    const { org, parent, mia, leo } = await createSiblingFixture();
    const input = buildContactInput(mia);
    await parent.call('savePickupContact', { ...input, photo: await buildPhotoChange() });

    await parent.call('savePickupContact', {
      ...input,
      participantId: leo.id,
      removedParticipantIds: [mia.id],
    });

    const [{ photoId }] = await readPickupContacts(org, leo);
    expect(await readPickupContacts(org, mia)).toEqual([]);
    expect(await listDocuments(org, 'photos')).toMatchObject([{ id: photoId, subjectId: leo.id }]);
  });
});

describe('removePickupContact', () => {
  it('revokes the code for that child only', async () => {
    const { org, parent, volunteer, mia, leo } = await createSiblingFixture();
    const contact = await createMember(org, 'pickup_contact');
    const input = buildContactInput(mia, {
      ...getLinkFields(contact),
      otherParticipantIds: [leo.id],
    });
    await parent.call('savePickupContact', input);
    const pass = await fetchPass(contact);

    await parent.call('removePickupContact', { id: input.id, participantId: mia.id });

    expect((await verifyPass(volunteer, pass)).participants).toMatchObject([
      { participantId: leo.id },
    ]);
  });

  it('audits the removal and tells the other guardian', async () => {
    const { org, parent, father, leo } = await createSiblingFixture();
    const input = buildContactInput(leo);
    await parent.call('savePickupContact', input);

    await father.call('removePickupContact', input);

    expect(
      await listDocuments(org, 'auditEntries', {
        where: [['action', '==', 'removePickupContact']],
      }),
    ).toMatchObject([{ before: { name: 'Nora Walsh' }, after: null }]);
    expect(await listDocuments(org, 'notifications')).toContainEqual(
      expect.objectContaining({ userId: parent.userId, body: 'Dan Rivera removed Nora Walsh.' }),
    );
  });

  it('withdraws the pending invitation with the contact’s last record', async () => {
    const { org, parent, mia, leo } = await createSiblingFixture();
    const input = buildContactInput(mia, { email: generateEmail(), otherParticipantIds: [leo.id] });
    await parent.call('savePickupContact', input);
    const [{ userId }] = await readPickupContacts(org, mia);
    const readMembership = () =>
      readDocument(org, 'memberships', getMembershipId(org.orgId, userId));

    await parent.call('removePickupContact', { id: input.id, participantId: mia.id });
    expect(await readMembership()).toBeDefined();
    await parent.call('removePickupContact', { id: input.id, participantId: leo.id });
    expect(await readMembership()).toBeUndefined();
  });

  it('returns forbidden to a guardian of another child', async () => {
    const { parent, father, mia } = await createSiblingFixture();
    const input = buildContactInput(mia);
    await parent.call('savePickupContact', input);
    await expectRefusal(father.call('removePickupContact', input), 'forbidden');
  });
});

describe('getPickupContacts', () => {
  it('lists a contact once, with only the caller’s children', async () => {
    const { parent, father, mia, leo } = await createSiblingFixture();
    await parent.call(
      'savePickupContact',
      buildContactInput(mia, { otherParticipantIds: [leo.id] }),
    );

    expect((await parent.call('getPickupContacts', {})).contacts).toMatchObject([
      { participantIds: [leo.id, mia.id] },
    ]);
    expect(await father.call('getPickupContacts', {})).toMatchObject({
      children: [{ id: leo.id }],
      contacts: [{ participantIds: [leo.id] }],
    });
  });

  it('shows a restricted contact as inactive, without the restriction or another guardian', async () => {
    const { admin, parent, father, leo } = await createSiblingFixture();
    await father.call('savePickupContact', buildContactInput(leo));
    await restrictPerson(admin, leo, { name: 'Eleanor Walsh', phone: '+12025550119' });

    const list = await parent.call('getPickupContacts', {});

    expect(list.contacts).toMatchObject([{ active: false }]);
    expect(JSON.stringify(list)).not.toMatch(new RegExp(`Eleanor|${father.userId}`));
  });
});
