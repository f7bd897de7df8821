import { FAKE_CLOCK_START } from '../../dev/backend/fake-clock';
import { createIsolatedBackend } from '../../dev/backend/isolated-backend';
import { createMember, createOrganisation } from '../../dev/factories/organisations';
import { buildGuardian, createEvent, createParticipant } from '../../dev/factories/roster';
import { saveIndexReport } from '../../dev/stack/index-check';

/** One backend for each test file. Its clock and fakes are reset before each test. */
export const backend = createIsolatedBackend();

beforeEach(() => {
  backend.clock.setTime(FAKE_CLOCK_START);
  backend.loggedErrors.length = 0;
  Object.assign(backend.mailer, { emails: [], isFailing: false });
  Object.assign(backend.pushGateway, { deviceIds: [], sends: [], isFailing: false, delayMs: 0 });
});

afterAll(() => saveIndexReport(backend.projectId));

export function createTestOrganisation(fields = {}) {
  return createOrganisation(backend, fields);
}

/** An organisation with an open event, a volunteer, and Mia Rivera, whose guardian `parent` has joined. */
export async function createFamilyFixture(participantFields = {}) {
  const org = await createTestOrganisation();
  const [volunteer, parent, event] = await Promise.all([
    createMember(org, 'volunteer'),
    createMember(org, 'parent'),
    createEvent(org),
  ]);
  const participant = await createParticipant(org, {
    guardians: [buildGuardian(parent)],
    ...participantFields,
  });
  return { org, admin: org.admin, volunteer, parent, event, participant };
}

export function checkIn(member, event, participants, input = {}) {
  return member.call('checkInParticipants', {
    eventId: event.id,
    participantIds: participants.map(({ id }) => id),
    ...input,
  });
}

export function expectRefusal(promise, reasonCode) {
  return expect(promise).rejects.toMatchObject({ reasonCode });
}
