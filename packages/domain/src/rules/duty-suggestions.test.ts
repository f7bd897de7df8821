import { randomUUID } from 'node:crypto';
import { buildEvent } from '../entities/event';
import { buildDuty } from '../entities/volunteers';
import { DAY_MS, HOUR_MS } from '../time';
import { buildVolunteerSchedules } from './duty-assignment';
import { suggestAssignments } from './duty-suggestions';

/** Week 0 is Sunday 2027-01-17. */
function buildWeeklyDuty(weekIndex, fields = {}) {
  const startsAt = Date.parse('2027-01-17T15:30:00Z') + weekIndex * 7 * DAY_MS;
  const event = buildEvent({
    id: `week-${weekIndex}`,
    orgId: 'org',
    name: 'Sunday School',
    startsAt,
    endsAt: startsAt + HOUR_MS,
  });
  return buildDuty(event, { id: randomUUID(), title: 'Helper', teamId: 'nursery', ...fields });
}

const buildVolunteer = (userId, status = 'active') => ({
  userId,
  displayName: userId,
  role: 'volunteer',
  status,
});

function listSuggestedUserIds(openDuties, fields = {}) {
  const records = {
    memberships: ['ada', 'ben', 'cy'].map(userId => buildVolunteer(userId)),
    teams: [{ id: 'nursery', memberUserIds: ['ada', 'ben'] }],
    availabilities: [],
    backgroundChecks: [],
    duties: [],
    ...fields,
  };
  const staffing = {
    ...records,
    schedules: buildVolunteerSchedules(records),
    timezone: 'America/Chicago',
  };
  return suggestAssignments(openDuties, staffing).map(
    ({ candidate }) => candidate?.membership.userId ?? null,
  );
}

describe('suggestAssignments', () => {
  it('proposes the least recently served team member', () => {
    const duties = [
      buildWeeklyDuty(-1, { userId: 'ada', status: 'done' }),
      buildWeeklyDuty(-2, { userId: 'ben', status: 'done' }),
    ];
    expect(listSuggestedUserIds([buildWeeklyDuty(0)], { duties })).toEqual(['ben']);
  });

  it('does not count a cancelled duty as served', () => {
    const duties = [buildWeeklyDuty(-1, { userId: 'ada', status: 'cancelled' })];
    expect(listSuggestedUserIds([buildWeeklyDuty(0)], { duties })).toEqual(['ada']);
  });

  it('rotates through the team over several weeks', () => {
    const openDuties = [0, 1, 2, 3].map(weekIndex => buildWeeklyDuty(weekIndex));
    expect(listSuggestedUserIds(openDuties)).toEqual(['ada', 'ben', 'ada', 'ben']);
  });

  it('leaves a duty open once every team member has one at the event', () => {
    const openDuties = [0, 1, 2].map(sortIndex => buildWeeklyDuty(0, { sortIndex }));
    expect(listSuggestedUserIds(openDuties)).toEqual(['ada', 'ben', null]);
  });

  it("keeps a team's only member for that team's duty", () => {
    const teams = [
      { id: 'nursery', memberUserIds: ['ada', 'ben'] },
      { id: 'welcome', memberUserIds: ['ada'] },
    ];
    const openDuties = [
      buildWeeklyDuty(0),
      buildWeeklyDuty(0, { teamId: 'welcome', sortIndex: 1 }),
    ];
    expect(listSuggestedUserIds(openDuties, { teams })).toEqual(['ben', 'ada']);
  });

  it.each([
    [
      'is unavailable',
      {
        availabilities: [
          { id: 'ada', unavailablePeriods: [{ fromDate: '2027-01-17', toDate: '2027-01-17' }] },
        ],
      },
    ],
    ['has an expired check', { backgroundChecks: [{ id: 'ada', expiresOn: '2027-01-16' }] }],
    ['is suspended', { memberships: [buildVolunteer('ada', 'suspended'), buildVolunteer('ben')] }],
    [
      'declined a duty of the event',
      { duties: [buildWeeklyDuty(0, { declinedUserIds: ['ada'] })] },
    ],
  ])('skips a member who %s', (_description, fields) => {
    expect(listSuggestedUserIds([buildWeeklyDuty(0)], fields)).toEqual(['ben']);
  });
});
