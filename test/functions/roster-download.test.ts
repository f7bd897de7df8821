import { createParticipant } from '../../dev/factories/roster';
import { createSession } from '../../dev/factories/sessions';
import { createTestOrganisation } from '../support/backend';

describe('getRosterCollection', () => {
  async function downloadAttendances(sessionFields) {
    const org = await createTestOrganisation();
    await createSession(org, { present: [await createParticipant(org)], ...sessionFields });
    return org.admin.call('getRosterCollection', { name: 'attendances' });
  }

  it('includes a finished attendance of the last day', async () => {
    expect(await downloadAttendances({ daysAgo: 1 })).toHaveLength(1);
  });

  it('omits an older finished attendance', async () => {
    expect(await downloadAttendances({ daysAgo: 2 })).toEqual([]);
  });

  it('includes an older attendance that is still checked in', async () => {
    const visit = { status: 'checked_in' };
    expect(await downloadAttendances({ daysAgo: 2, visit })).toHaveLength(1);
  });
});

it('returns no member of another organisation from getMembers', async () => {
  const [org] = await Promise.all([createTestOrganisation(), createTestOrganisation()]);
  expect(await org.admin.call('getMembers', {})).toMatchObject([{ userId: org.admin.userId }]);
});
