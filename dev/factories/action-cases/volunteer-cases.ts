import { randomUUID } from 'node:crypto';
import type { ActionInput } from '@kinlatch/domain/actions';
import type { volunteerContracts } from '@kinlatch/domain/contracts/volunteers';
import { addDays, DAY_MS } from '@kinlatch/domain/time';
import { generateName } from '../organisations';
import { createEvent } from '../roster';
import { createDuty, createTeam } from '../volunteers';
import type { CaseFixture, CaseTable } from './case-fixture';

function createVolunteerTeam({ org, volunteer }: CaseFixture): Promise<string> {
  return createTeam(org, [volunteer], generateName('Nursery team'));
}

async function createOpenDuty(fixture: CaseFixture): Promise<string> {
  return createDuty(fixture.org, fixture.event, { teamId: await createVolunteerTeam(fixture) });
}

function createAssignedDuty({ org, event, volunteer }: CaseFixture): Promise<string> {
  return createDuty(org, event, { userId: volunteer.userId });
}

function buildPeriodInput({ volunteer, today }: CaseFixture): ActionInput<'saveUnavailablePeriod'> {
  return {
    id: randomUUID(),
    userId: volunteer.userId,
    fromDate: addDays(today, 7),
    toDate: addDays(today, 14),
    note: 'Holiday',
  };
}

export const volunteerCases: CaseTable<keyof typeof volunteerContracts> = {
  saveTeam: ({ admin, volunteer: { userId } }) => ({
    caller: admin,
    input: {
      id: randomUUID(),
      name: generateName('Welcome team'),
      leadUserId: userId,
      memberUserIds: [userId],
    },
  }),
  deleteTeam: async fixture => ({
    caller: fixture.admin,
    input: { teamId: await createVolunteerTeam(fixture) },
  }),
  saveDuty: ({ admin, volunteer: { userId }, eventId }) => ({
    caller: admin,
    input: { id: randomUUID(), eventId, title: 'Helper', userId, teamId: null },
  }),
  deleteDuty: async fixture => ({
    caller: fixture.admin,
    input: { dutyId: await createAssignedDuty(fixture) },
  }),
  async assignDuties(fixture) {
    const assignment = { dutyId: await createOpenDuty(fixture), userId: fixture.volunteer.userId };
    return { caller: fixture.admin, input: { assignments: [assignment] } };
  },
  async copyDuties(fixture) {
    const seriesId = randomUUID();
    const event = await createEvent(fixture.org, { seriesId });
    await createEvent(fixture.org, { seriesId, startsAt: event.startsAt + 7 * DAY_MS });
    await createAssignedDuty({ ...fixture, event });
    return {
      caller: fixture.admin,
      input: { eventId: event.id, eventCount: 1, keepsAssignees: true },
    };
  },
  updateDutyStatus: async fixture => ({
    caller: fixture.volunteer,
    input: { dutyId: await createAssignedDuty(fixture), status: 'confirmed' },
  }),
  declineDuty: async fixture => ({
    caller: fixture.volunteer,
    input: { dutyId: await createAssignedDuty(fixture), note: 'Away that weekend' },
  }),
  takeDuty: async fixture => ({
    caller: fixture.volunteer,
    input: { dutyId: await createOpenDuty(fixture) },
  }),
  saveUnavailablePeriod: fixture => ({
    caller: fixture.volunteer,
    input: buildPeriodInput(fixture),
  }),
  async removeUnavailablePeriod(fixture) {
    const period = buildPeriodInput(fixture);
    await fixture.volunteer.call('saveUnavailablePeriod', period);
    return { caller: fixture.volunteer, input: { id: period.id, userId: period.userId } };
  },
  saveBackgroundCheck: ({ admin, volunteer: { userId }, today }) => ({
    caller: admin,
    input: { userId, expiresOn: addDays(today, 365) },
  }),
};
