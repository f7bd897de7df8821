import { getMembershipId } from '@kinlatch/domain/entities/membership';
import { listAuthorisedCollectors } from '@kinlatch/domain/rules/collectors';
import { createActionCaller } from '../../dev/backend/action-caller';
import { createMember, createUser, readDocument } from '../../dev/factories/organisations';
import { buildRestriction } from '../../dev/factories/restrictions';
import { buildGuardian, createParticipant } from '../../dev/factories/roster';
import { backend, createTestOrganisation, expectRefusal } from '../support/backend';
import { listNotificationsByTitle } from '../support/duties';

let org;

beforeEach(async () => {
  org = await createTestOrganisation();
});

const readMembership = ({ userId }) =>
  readDocument(org, 'memberships', getMembershipId(org.orgId, userId));

const readGuardian = async participant =>
  (await readDocument(org, 'participantContacts', participant.id)).guardians[0];

async function inviteUser(role = 'volunteer') {
  const user = await createUser(backend);
  await org.admin.call('inviteMember', { email: user.email, displayName: 'Nina Alvarez', role });
  return { ...user, call: createActionCaller(backend, user.userId, org.orgId) };
}

const createInvitedParent = () =>
  createMember(org, 'parent', {
    status: 'invited',
    phone: null,
    acceptedAt: null,
    requiresPhoneSuffix: true,
  });

const createChild = (invitee, phone, fields = {}) =>
  createParticipant(org, { guardians: [buildGuardian(invitee, { phone })], ...fields });

async function inviteGuardian() {
  const invitee = await createInvitedParent();
  return { invitee, participant: await createChild(invitee, '+12025550142') };
}

async function submitWrongSuffixes(invitee, tryCount) {
  for (let index = 0; index < tryCount; index += 1) {
    await expect(invitee.call('acceptInvitation', { phoneSuffix: '9999' })).rejects.toThrow();
  }
}

describe('inviteMember', () => {
  it('sends an invitation by email', async () => {
    const invitee = await inviteUser();
    expect(await listNotificationsByTitle(org, invitee, /invited you/)).toMatchObject([
      { isUrgent: true },
    ]);
  });

  it('gives no access before the invitation is accepted', async () => {
    const invitee = await inviteUser('admin');
    await expectRefusal(invitee.call('saveGroup', { id: 'group', name: 'Nursery' }), 'forbidden');
  });

  it('replaces the role of a pending invitation, even with a lower one', async () => {
    const invitee = await inviteUser('admin');
    await org.admin.call('inviteMember', {
      email: invitee.email,
      displayName: 'Nina',
      role: 'volunteer',
    });
    expect(await readMembership(invitee)).toMatchObject({ role: 'volunteer', status: 'invited' });
  });

  it('refuses the address of an active member', async () => {
    const { email } = await createMember(org, 'parent');
    await expectRefusal(
      org.admin.call('inviteMember', { email, displayName: 'Ana', role: 'admin' }),
      'already_member',
    );
  });
});

describe('acceptInvitation', () => {
  it('activates an invitation that links to no child without a phone suffix', async () => {
    const invitee = await inviteUser();
    await invitee.call('acceptInvitation', {});
    expect(await readMembership(invitee)).toMatchObject({
      status: 'active',
      acceptedAt: backend.clock.now(),
    });
  });

  it('refuses a user who was not invited', async () => {
    const user = await createUser(backend);
    await expectRefusal(user.call('acceptInvitation', {}, { orgId: org.orgId }), 'forbidden');
  });

  it('does not reinstate a suspended member', async () => {
    const member = await createMember(org, 'volunteer', { status: 'suspended' });
    await expectRefusal(member.call('acceptInvitation', {}), 'forbidden');
  });

  it('requires the phone suffix when the invitation links to a child', async () => {
    const { invitee } = await inviteGuardian();
    await expectRefusal(invitee.call('acceptInvitation', {}), 'phone_suffix_required');
  });

  it('activates the guardian record for the right suffix', async () => {
    const { invitee, participant } = await inviteGuardian();
    await invitee.call('acceptInvitation', { phoneSuffix: '0142' });
    expect(await readGuardian(participant)).toMatchObject({ memberStatus: 'active' });
  });

  it('counts a retried wrong suffix once', async () => {
    const { invitee } = await inviteGuardian();
    const submitSuffix = () =>
      invitee.call('acceptInvitation', { phoneSuffix: '9999' }, { requestId: 'retried' });

    await expectRefusal(submitSuffix(), 'phone_suffix_invalid');
    await expectRefusal(submitSuffix(), 'phone_suffix_invalid');

    expect(await readMembership(invitee)).toMatchObject({ failedPhoneTries: 1 });
  });

  it('refuses the right suffix after five wrong ones', async () => {
    const { invitee } = await inviteGuardian();
    await submitWrongSuffixes(invitee, 5);
    await expectRefusal(
      invitee.call('acceptInvitation', { phoneSuffix: '0142' }),
      'invitation_locked',
    );
  });

  it('gives new tries after a resend', async () => {
    const { invitee } = await inviteGuardian();
    await submitWrongSuffixes(invitee, 5);
    await org.admin.call('resendInvitation', { userId: invitee.userId });

    await invitee.call('acceptInvitation', { phoneSuffix: '0142' });

    expect(await readMembership(invitee)).toMatchObject({
      status: 'active',
      phone: '+12025550142',
    });
  });

  it('refuses a parent whose contact record no longer links to them', async () => {
    const invitee = await createInvitedParent();
    await expectRefusal(
      invitee.call('acceptInvitation', { phoneSuffix: '0142' }),
      'invitation_withdrawn',
    );
  });

  describe('with links to two families that have different phones', () => {
    let invitee;
    let otherChild;

    beforeEach(async () => {
      ({ invitee } = await inviteGuardian());
      otherChild = await createChild(invitee, '+12025550777', {
        firstName: 'Noah',
        lastName: 'Berg',
      });
      await invitee.call('acceptInvitation', { phoneSuffix: '0142' });
    });

    it('gives no read access to the child whose phone was not proved', async () => {
      expect(await readDocument(org, 'participants', otherChild.id)).toMatchObject({
        guardianUserIds: [],
      });
    });

    it('refuses actions on that child', async () => {
      await expectRefusal(
        invitee.call('getMedicalNotes', { participantId: otherChild.id }),
        'forbidden',
      );
    });

    it('tells the administrators', async () => {
      expect(await listNotificationsByTitle(org, org.admin, /Noah Berg/)).toMatchObject([
        { refId: otherChild.id },
      ]);
    });
  });
});

describe('resendInvitation', () => {
  it('refuses a sixth resend in one day', async () => {
    const { userId } = await inviteUser();
    for (let index = 0; index < 5; index += 1) {
      await org.admin.call('resendInvitation', { userId });
    }
    await expectRefusal(org.admin.call('resendInvitation', { userId }), 'rate_limited');
  });
});

describe('withdrawInvitation', () => {
  it('ends the invitation', async () => {
    const invitee = await inviteUser();
    await org.admin.call('withdrawInvitation', { userId: invitee.userId });
    await expectRefusal(invitee.call('acceptInvitation', {}), 'forbidden');
  });

  it('refuses a member who has joined', async () => {
    const { userId } = await createMember(org, 'volunteer');
    await expectRefusal(org.admin.call('withdrawInvitation', { userId }), 'already_member');
  });
});

describe('declineInvitation', () => {
  it('keeps the guardian on record without an account', async () => {
    const { invitee, participant } = await inviteGuardian();
    await invitee.call('declineInvitation', {});
    expect(await readGuardian(participant)).toMatchObject({
      name: 'Ana Rivera',
      userId: null,
      email: null,
    });
  });

  it('keeps a restriction that matched the guardian only by userId', async () => {
    const invitee = await createInvitedParent();
    const restrictions = [buildRestriction({ userId: invitee.userId })];
    const participant = await createChild(invitee, '+12025550142', { restrictions });

    await invitee.call('declineInvitation', {});

    const contacts = await readDocument(org, 'participantContacts', participant.id);
    expect(listAuthorisedCollectors(contacts, '2027-01-10')).toEqual([]);
  });

  it('does not let a suspended member erase the suspension', async () => {
    const member = await createMember(org, 'parent', { status: 'suspended' });
    await expectRefusal(member.call('declineInvitation', {}), 'already_member');
  });
});
