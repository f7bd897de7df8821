import { DAY_MS } from '@kinlatch/domain/time';
import {
  createMember,
  listDocuments,
  readDocument,
  runInOrganisation,
} from '../../dev/factories/organisations';
import { getAdministratorQuery } from '../../functions/src/members/list-administrator-ids';
import { removeMembership } from '../../functions/src/members/remove-membership';
import {
  backend,
  checkIn,
  createFamilyFixture,
  createTestOrganisation,
  expectRefusal,
} from '../support/backend';
import { createDutyFixture, createTeamFixture, listNotificationsByTitle } from '../support/duties';
import { readPickupCode } from '../support/passes';

const setStatus = (caller, { userId }, status) =>
  caller.call('updateMembership', { userId, status });
const setRole = (caller, { userId }, role) => caller.call('updateMembership', { userId, role });

describe('roles', () => {
  it('refuses a volunteer who changes their own role', async () => {
    const volunteer = await createMember(await createTestOrganisation(), 'volunteer');
    await expectRefusal(setRole(volunteer, volunteer, 'admin'), 'forbidden');
  });

  it("refuses a volunteer who changes another member's role", async () => {
    const org = await createTestOrganisation();
    await expectRefusal(
      setRole(await createMember(org, 'volunteer'), org.admin, 'parent'),
      'forbidden',
    );
  });

  it('finds no member of another organisation', async () => {
    const [org, otherOrg] = await Promise.all([createTestOrganisation(), createTestOrganisation()]);
    await expectRefusal(setRole(org.admin, otherOrg.admin, 'parent'), 'not_found');
  });

  it('reopens the duties of a member who leaves the staff', async () => {
    const { admin, volunteer, readDuty } = await createDutyFixture();
    await setRole(admin, volunteer, 'parent');
    expect(await readDuty()).toMatchObject({ status: 'open', userId: null });
  });

  it('removes a member who leaves the staff from the team that they lead', async () => {
    const { org, admin, lead, volunteer, teamId } = await createTeamFixture();
    await setRole(admin, lead, 'parent');
    expect(await readDocument(org, 'teams', teamId)).toMatchObject({
      leadUserId: null,
      memberUserIds: [volunteer.userId],
    });
  });

  it('audits a role change', async () => {
    const org = await createTestOrganisation();
    await setRole(org.admin, await createMember(org, 'parent'), 'volunteer');
    expect(await listDocuments(org, 'auditEntries')).toMatchObject([
      { action: 'updateMembership', before: { role: 'parent' }, after: { role: 'volunteer' } },
    ]);
  });
});

describe('the last active administrator', () => {
  it('cannot be demoted while the other is only invited', async () => {
    const org = await createTestOrganisation();
    await createMember(org, 'admin', { status: 'invited' });
    await expectRefusal(setRole(org.admin, org.admin, 'volunteer'), 'last_administrator');
  });

  it('cannot be suspended', async () => {
    const { admin } = await createTestOrganisation();
    await expectRefusal(setStatus(admin, admin, 'suspended'), 'last_administrator');
  });

  it('cannot be removed', async () => {
    const org = await createTestOrganisation();
    await expectRefusal(
      runInOrganisation(org, context => removeMembership(context, org.admin)),
      'last_administrator',
    );
  });

  it('remains when two administrators demote each other concurrently', async () => {
    const org = await createTestOrganisation();
    const otherAdmin = await createMember(org, 'admin');

    await Promise.allSettled([
      setRole(org.admin, otherAdmin, 'volunteer'),
      setRole(otherAdmin, org.admin, 'volunteer'),
    ]);

    expect(await listDocuments(org, 'memberships', getAdministratorQuery(org.orgId))).toHaveLength(
      1,
    );
  });

  it('remains when two administrators demote themselves concurrently', async () => {
    const org = await createTestOrganisation();
    const admins = [org.admin, await createMember(org, 'admin')];

    await Promise.allSettled(admins.map(admin => setRole(admin, admin, 'volunteer')));

    expect(await listDocuments(org, 'memberships', getAdministratorQuery(org.orgId))).toHaveLength(
      1,
    );
  });
});

describe('suspension', () => {
  it('reopens future duties', async () => {
    const { admin, volunteer, readDuty } = await createDutyFixture();
    await setStatus(admin, volunteer, 'suspended');
    expect(await readDuty()).toMatchObject({ status: 'open', userId: null, remindAt: null });
  });

  it("tells the team's lead about the reopened duty", async () => {
    const { org, admin, lead, volunteer } = await createDutyFixture();
    await setStatus(admin, volunteer, 'suspended');
    expect(await listNotificationsByTitle(org, lead, /open again/)).toHaveLength(1);
  });

  it('keeps past duties', async () => {
    const { admin, volunteer, readDuty } = await createDutyFixture();
    backend.clock.advanceBy(8 * DAY_MS);
    await setStatus(admin, volunteer, 'suspended');
    expect(await readDuty()).toMatchObject({ userId: volunteer.userId });
  });

  it('ends access on the next request', async () => {
    const { admin, volunteer, dutyId } = await createDutyFixture({ isOpen: true });
    await setStatus(admin, volunteer, 'suspended');
    await expectRefusal(volunteer.call('takeDuty', { dutyId }), 'forbidden');
  });

  it('is reversed by reinstating', async () => {
    const { admin, volunteer, dutyId, readDuty } = await createDutyFixture({ isOpen: true });
    await setStatus(admin, volunteer, 'suspended');
    await setStatus(admin, volunteer, 'active');

    await volunteer.call('takeDuty', { dutyId });

    expect(await readDuty()).toMatchObject({ userId: volunteer.userId });
  });

  it("revokes the member's pickup code", async () => {
    const { org, admin, volunteer, parent, event, participant } = await createFamilyFixture();
    await checkIn(volunteer, event, [participant]);
    const { qrToken } = await readPickupCode(org, event, parent.displayName);

    await setStatus(admin, parent, 'suspended');

    await expectRefusal(
      volunteer.call('verifyPickup', { credential: { qrToken } }),
      'not_authorised',
    );
  });

  it('stays on the contact record after the membership is removed', async () => {
    const { org, admin, parent, participant } = await createFamilyFixture();
    await setStatus(admin, parent, 'suspended');

    await runInOrganisation(org, context => removeMembership(context, parent));

    expect(await readDocument(org, 'participantContacts', participant.id)).toMatchObject({
      guardians: [{ userId: null, memberStatus: 'suspended' }],
    });
  });

  it('does not apply to an invitation, which reinstating would activate', async () => {
    const org = await createTestOrganisation();
    const invitee = await createMember(org, 'parent', { status: 'invited' });
    await expectRefusal(setStatus(org.admin, invitee, 'suspended'), 'invitation_pending');
  });
});
