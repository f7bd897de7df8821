import type { memberContracts } from '@kinlatch/domain/contracts/members';
import type { notificationContracts } from '@kinlatch/domain/contracts/notifications';
import type { organisationContracts } from '@kinlatch/domain/contracts/organisations';
import { getPhoneSuffix } from '@kinlatch/domain/phone';
import { createMember, generateEmail, generatePhone, type TestMember } from '../organisations';
import { CASE_PHOTO, type CaseFixture, type CaseTable } from './case-fixture';

const EVERYONE = { kind: 'everyone', id: null } as const;

/** Invites the participant's guardian who has no account. */
async function createInvitee(fixture: CaseFixture): Promise<TestMember> {
  const { org, admin, participantId, unjoinedGuardian } = fixture;
  const invitee = await createMember(org, 'parent', {
    displayName: unjoinedGuardian.name,
    status: 'invited',
    phone: null,
    acceptedAt: null,
  });
  await admin.call('saveGuardian', { ...unjoinedGuardian, participantId, email: invitee.email });
  return invitee;
}

export const memberCases: CaseTable<
  | keyof typeof memberContracts
  | keyof typeof organisationContracts
  | keyof typeof notificationContracts
> = {
  getMembers: ({ admin }) => ({ caller: admin, input: {} }),
  inviteMember: ({ admin }) => ({
    caller: admin,
    input: { displayName: 'Omar Haddad', email: generateEmail(), role: 'volunteer' },
  }),
  resendInvitation: async fixture => ({
    caller: fixture.admin,
    input: { userId: (await createInvitee(fixture)).userId },
  }),
  withdrawInvitation: async fixture => ({
    caller: fixture.admin,
    input: { userId: (await createInvitee(fixture)).userId },
  }),
  acceptInvitation: async fixture => ({
    caller: await createInvitee(fixture),
    input: { phoneSuffix: getPhoneSuffix(fixture.unjoinedGuardian.phone) },
  }),
  declineInvitation: async fixture => ({ caller: await createInvitee(fixture), input: {} }),
  async updateMembership({ org, admin }) {
    const { userId } = await createMember(org, 'volunteer');
    return { caller: admin, input: { userId, role: 'parent', status: 'suspended' } };
  },
  createOrganisation: ({ guardian }) => ({
    caller: guardian,
    input: {
      name: 'Maple Daycare',
      timezone: 'Europe/London',
      countryCode: 'GB',
      displayName: guardian.displayName,
    },
  }),
  updateOrganisation: ({ org, admin }) => ({
    caller: admin,
    input: {
      name: org.name,
      brandColor: '#1F5FBF',
      logo: CASE_PHOTO,
      timezone: null,
      countryCode: null,
      codeExpiryMin: 240,
    },
  }),
  updateProfile: ({ guardian }) => ({
    caller: guardian,
    input: { displayName: 'Ana Ortega', phone: generatePhone(), photo: CASE_PHOTO },
  }),
  deleteAccount: async ({ org }) => ({ caller: await createMember(org, 'parent'), input: {} }),
  getServerTime: ({ volunteer }) => ({ caller: volunteer, input: {} }),
  registerDevice: ({ guardian }) => ({ caller: guardian, input: {} }),
  countAnnouncementRecipients: ({ admin }) => ({ caller: admin, input: { audience: EVERYONE } }),
  sendAnnouncement: ({ admin }) => ({
    caller: admin,
    input: { audience: EVERYONE, title: 'Picnic on Sunday', body: 'Bring a blanket.' },
  }),
};
