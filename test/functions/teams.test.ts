import { createMember, readDocument } from '../../dev/factories/organisations';
import { createTeam } from '../../dev/factories/volunteers';
import { createTestOrganisation, expectRefusal } from '../support/backend';
import { createDutyFixture } from '../support/duties';

describe('saveTeam', () => {
  it('adds the lead to the members', async () => {
    const org = await createTestOrganisation();
    const { userId } = org.admin;
    await org.admin.call('saveTeam', {
      id: 'team',
      name: 'Welcome',
      leadUserId: userId,
      memberUserIds: [],
    });
    expect(await readDocument(org, 'teams', 'team')).toMatchObject({ memberUserIds: [userId] });
  });

  it('refuses a member who is not staff', async () => {
    const org = await createTestOrganisation();
    await expectRefusal(createTeam(org, [await createMember(org, 'parent')]), 'not_a_volunteer');
  });

  it('refuses a name that differs only by case', async () => {
    const org = await createTestOrganisation();
    await createTeam(org, [], 'Nursery team');
    await expectRefusal(createTeam(org, [], 'nursery TEAM'), 'duplicate_team_name');
  });
});

describe('deleteTeam', () => {
  it("keeps the team's duties assigned", async () => {
    const { admin, volunteer, teamId, readDuty } = await createDutyFixture();
    await admin.call('deleteTeam', { teamId });
    expect(await readDuty()).toMatchObject({ teamId: null, userId: volunteer.userId });
  });
});

describe("a volunteer's records", () => {
  const period = { id: 'holiday', fromDate: '2027-02-01', toDate: '2027-02-07' };
  let org;
  let volunteer;

  beforeEach(async () => {
    org = await createTestOrganisation();
    volunteer = await createMember(org, 'volunteer');
  });

  const savePeriod = fields =>
    volunteer.call('saveUnavailablePeriod', { ...period, userId: volunteer.userId, ...fields });

  it('removes only the named unavailable period', async () => {
    const { userId } = volunteer;
    await savePeriod({ id: 'first' });
    await savePeriod({ id: 'second' });

    await volunteer.call('removeUnavailablePeriod', { id: 'first', userId });

    expect(await readDocument(org, 'availabilities', userId)).toMatchObject({
      unavailablePeriods: [{ id: 'second' }],
    });
  });

  it("refuses a volunteer who sets another member's unavailable dates", async () => {
    await expectRefusal(savePeriod({ userId: org.admin.userId }), 'forbidden');
  });

  it('refuses a period whose toDate precedes its fromDate', async () => {
    await expectRefusal(savePeriod({ toDate: '2027-01-31' }), 'invalid_input');
  });

  it('refuses a volunteer who extends their own background check', async () => {
    const input = { userId: volunteer.userId, expiresOn: '2030-01-01' };
    await expectRefusal(volunteer.call('saveBackgroundCheck', input), 'forbidden');
  });
});
