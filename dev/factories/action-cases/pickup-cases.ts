import { randomUUID } from 'node:crypto';
import type { ActionInput } from '@kinlatch/domain/actions';
import type { OverrideDetails, pickupContracts } from '@kinlatch/domain/contracts/pickup';
import type { PickupPass } from '@kinlatch/domain/entities/family';
import { addDays } from '@kinlatch/domain/time';
import { generatePhone } from '../organisations';
import {
  CASE_PHOTO,
  type CaseFixture,
  type CaseTable,
  checkInAtStation,
  requireValue,
} from './case-fixture';

async function issueGuardianPass(fixture: CaseFixture): Promise<PickupPass> {
  await checkInAtStation(fixture);
  const { passes } = await fixture.guardian.call('getPickupPasses', {});
  const pass = passes.find(({ eventId }) => eventId === fixture.eventId);
  return requireValue(pass, 'pass');
}

async function prepareOverride(fixture: CaseFixture): Promise<OverrideDetails> {
  await checkInAtStation(fixture);
  return {
    eventId: fixture.eventId,
    participantId: fixture.participantId,
    collectorName: 'Tom Okafor',
    reason: 'Her mother called to confirm.',
  };
}

async function createOverrideRequest(fixture: CaseFixture): Promise<{ id: string }> {
  const id = randomUUID();
  await fixture.volunteer.call('requestOverride', { ...(await prepareOverride(fixture)), id });
  return { id };
}

function buildRestrictionInput(fixture: CaseFixture): ActionInput<'saveRestriction'> {
  return {
    id: randomUUID(),
    participantId: fixture.participantId,
    name: 'Victor Hale',
    phone: generatePhone(),
    userId: null,
    validTo: addDays(fixture.today, 30),
    photo: CASE_PHOTO,
  };
}

export const pickupCases: CaseTable<keyof typeof pickupContracts> = {
  async verifyPickup(fixture) {
    const { volunteer, attendanceId } = fixture;
    const { pin } = await issueGuardianPass(fixture);
    return { caller: volunteer, input: { credential: { attendanceId, pin } } };
  },
  async releaseParticipants(fixture) {
    const { volunteer, attendanceId } = fixture;
    const { qrToken } = await issueGuardianPass(fixture);
    return { caller: volunteer, input: { credential: { qrToken }, attendanceIds: [attendanceId] } };
  },
  overrideRelease: async fixture => ({
    caller: fixture.admin,
    input: { ...(await prepareOverride(fixture)), deviceReleasedAt: null },
  }),
  requestOverride: async fixture => ({
    caller: fixture.volunteer,
    input: { ...(await prepareOverride(fixture)), id: randomUUID() },
  }),
  approveOverride: async fixture => ({
    caller: fixture.admin,
    input: await createOverrideRequest(fixture),
  }),
  declineOverride: async fixture => ({
    caller: fixture.admin,
    input: await createOverrideRequest(fixture),
  }),
  cancelOverride: async fixture => ({
    caller: fixture.volunteer,
    input: await createOverrideRequest(fixture),
  }),
  saveRestriction: fixture => ({ caller: fixture.admin, input: buildRestrictionInput(fixture) }),
  async removeRestriction(fixture) {
    const { admin, participantId } = fixture;
    const restriction = buildRestrictionInput(fixture);
    await admin.call('saveRestriction', restriction);
    return { caller: admin, input: { id: restriction.id, participantId } };
  },
};
