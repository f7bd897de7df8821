import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { loadSecurityRules } from '../../dev/backend/isolated-backend';
import { createMember, createUser } from '../../dev/factories/organisations';
import { buildGuardian, buildPickupContact, createParticipant } from '../../dev/factories/roster';
import { backend, createTestOrganisation } from './backend';

export const STAFF = ['admin', 'volunteer'];
export const MEMBERS = [...STAFF, 'guardian', 'otherParent', 'pickupContact'];
export const CALLERS = [
  ...MEMBERS,
  'invitedGuardian',
  'suspendedAdmin',
  'foreignAdmin',
  'nonMember',
  'signedOut',
];

/** One organisation and one participant, with a Firestore client for each kind of caller. */
export async function createRulesFixture() {
  setLogLevel('silent');
  const [org, foreignOrg, nonMember] = await Promise.all([
    createTestOrganisation(),
    createTestOrganisation(),
    createUser(backend),
    loadSecurityRules(backend),
  ]);
  const users = {
    admin: org.admin,
    volunteer: await createMember(org, 'volunteer'),
    guardian: await createMember(org, 'parent'),
    otherParent: await createMember(org, 'parent'),
    pickupContact: await createMember(org, 'pickup_contact'),
    invitedGuardian: await createMember(org, 'parent', { status: 'invited' }),
    suspendedAdmin: await createMember(org, 'admin', { status: 'suspended' }),
    foreignAdmin: foreignOrg.admin,
    nonMember,
  };
  const participant = await createParticipant(org, {
    guardians: [users.guardian, users.invitedGuardian, users.suspendedAdmin].map(member =>
      buildGuardian(member),
    ),
    pickupContacts: [buildPickupContact(users.pickupContact)],
  });
  const environment = await initializeTestEnvironment({ projectId: backend.projectId });
  const clients = Object.fromEntries(
    CALLERS.map(name => [
      name,
      (users[name]
        ? environment.authenticatedContext(users[name].userId)
        : environment.unauthenticatedContext()
      ).firestore(),
    ]),
  );

  /** Runs `request` as every caller and returns those whom the rules allow. */
  async function listAllowedCallers(request) {
    const results = await Promise.allSettled(CALLERS.map(name => request(clients[name])));
    const unexpectedFailure = results.find(
      ({ status, reason }) => status === 'rejected' && reason.code !== 'permission-denied',
    );
    if (unexpectedFailure) {
      throw unexpectedFailure.reason;
    }
    return CALLERS.filter((_name, index) => results[index].status === 'fulfilled');
  }

  return { org, users, participant, listAllowedCallers, closeClients: () => environment.cleanup() };
}
