import { MAX_PHONE_SUFFIX_TRIES, type Membership } from '@kinlatch/domain/entities/membership';
import { createMember, type Tenant, type TestMember } from '../../factories/organisations';
import { buildGuardian, createParticipant } from '../../factories/roster';
import type { ScenarioTable } from '../scenario';

async function createInvitedGuardian(
  org: Tenant,
  fields: Partial<Membership>,
): Promise<TestMember> {
  const invitee = await createMember(org, 'parent', {
    displayName: 'Nora Walsh',
    status: 'invited',
    phone: null,
    acceptedAt: null,
    requiresPhoneSuffix: true,
    ...fields,
  });
  await createParticipant(org, {
    firstName: 'Orla',
    lastName: 'Walsh',
    guardians: [buildGuardian(invitee)],
  });
  return invitee;
}

export const scenarios: ScenarioTable = {
  async list(app, { church }) {
    await app.launchApp(church.admin);
    await app.openRoute('Members');
    await app.captureScreen('list');
    await app.pressControl(/^Status, /);
    await app.pressControl('Suspended');
    await app.captureScreen('list-no-matches');
    await app.pressControl('Invite someone');
    await app.captureScreen('invite');
    await app.pressControl('Send invitation');
    await app.captureScreen('invite-invalid');
  },

  async detail(app, { church }) {
    const suspended = await createMember(church, 'volunteer', {
      displayName: 'Maximiliana Featherstonehaugh-Montgomery de la Cruz',
      email: 'maximiliana.featherstonehaugh@example.org',
      status: 'suspended',
    });
    const locked = await createInvitedGuardian(church, {
      email: 'n.walsh@example.org',
      failedPhoneTries: MAX_PHONE_SUFFIX_TRIES,
    });
    await app.launchApp(church.admin);
    await app.openRoute('MemberDetail', { userId: church.parent.userId });
    await app.captureScreen('detail');
    await app.pressControl(/^Role, /);
    await app.captureScreen('detail-role');
    await app.pressControl('Close');
    await app.pressControl('Suspend access');
    await app.captureScreen('detail-suspend');
    await app.pressControl('Cancel');
    await app.openRoute('MemberDetail', { userId: suspended.userId });
    await app.captureScreen('detail-suspended');
    await app.openRoute('MemberDetail', { userId: locked.userId });
    await app.captureScreen('detail-locked');
  },

  async invitations(app, { church, daycare }) {
    const invitee = await createInvitedGuardian(church, { email: 'nora.walsh@example.org' });
    const { displayName, email } = invitee;
    await daycare.admin.call('inviteMember', { displayName, email, role: 'volunteer' });
    await app.launchApp(invitee, { orgId: null });
    await app.captureScreen('invitations');
    await app.pressControl('Accept the invitation from Hillside Kids');
    await app.fillField('Last four digits of your phone', '1234');
    await app.pressControl('Join');
    await app.waitForText('Tries left');
    await app.captureScreen('invitations-phone');
  },
};
