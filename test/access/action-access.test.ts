import { ACTION_NAMES } from '@kinlatch/domain/actions';
import { createActionCaller } from '../../dev/backend/action-caller';
import { arrangeActionCase } from '../../dev/factories/action-cases/action-cases';
import { createCaseMembers } from '../../dev/factories/action-cases/case-fixture';
import { createMember, listDocuments } from '../../dev/factories/organisations';
import { backend, createTestOrganisation } from '../support/backend';

const ADMIN = ['admin'];
const STAFF = ['admin', 'volunteer'];
const CARERS = ['admin', 'guardian'];
const MEMBERS = [...STAFF, 'guardian', 'otherParent', 'pickupContact'];
const SIGNED_IN = [...MEMBERS, 'invitedAdmin', 'suspendedAdmin', 'foreignAdmin'];
const CALLERS = [...SIGNED_IN, 'signedOut'];

/**
 * Who succeeds with each action's case. `guardian` and `pickupContact` are the participant's own, and
 * `volunteer` made the check-in or the override request and holds the duty.
 */
const ALLOWED_CALLERS = {
  checkInParticipants: [...STAFF, 'guardian'],
  undoCheckIn: ['volunteer'],
  confirmArrival: STAFF,
  requestGuardian: STAFF,
  registerFamily: STAFF,
  retrySyncConflict: STAFF,
  dismissSyncConflict: ADMIN,
  getEventAttendances: STAFF,
  saveEvent: ADMIN,
  cancelEvent: ADMIN,
  getPickupPasses: MEMBERS,
  regeneratePickupCodes: CARERS,
  showDeskPass: STAFF,
  sharePickupPass: ['guardian'],
  getFamilyPhoto: ['guardian', 'pickupContact'],
  getPickupContacts: MEMBERS,
  savePickupContact: CARERS,
  removePickupContact: CARERS,
  reportArrival: MEMBERS,
  saveGroup: ADMIN,
  deleteGroup: ADMIN,
  previewImport: ADMIN,
  importParticipants: ADMIN,
  getMembers: ADMIN,
  inviteMember: ADMIN,
  resendInvitation: ADMIN,
  withdrawInvitation: ADMIN,
  acceptInvitation: [...MEMBERS, 'invitedAdmin'],
  declineInvitation: ['invitedAdmin'],
  updateMembership: ADMIN,
  registerDevice: MEMBERS,
  countAnnouncementRecipients: ADMIN,
  sendAnnouncement: ADMIN,
  createOrganisation: SIGNED_IN,
  updateOrganisation: ADMIN,
  updateProfile: MEMBERS,
  deleteAccount: SIGNED_IN.filter(name => name !== 'admin'),
  getServerTime: SIGNED_IN,
  getRosterCollection: STAFF,
  saveParticipant: ADMIN,
  updateCareDetails: CARERS,
  archiveParticipant: ADMIN,
  restoreParticipant: ADMIN,
  getMedicalNotes: CARERS,
  getParticipantContacts: ['guardian'],
  saveGuardian: ADMIN,
  removeGuardian: ADMIN,
  saveEmergencyContact: CARERS,
  removeEmergencyContact: CARERS,
  verifyPickup: STAFF,
  releaseParticipants: STAFF,
  overrideRelease: ADMIN,
  requestOverride: STAFF,
  approveOverride: ADMIN,
  declineOverride: ADMIN,
  cancelOverride: ['volunteer'],
  saveRestriction: ADMIN,
  removeRestriction: ADMIN,
  getReport: ADMIN,
  getReportInsight: ADMIN,
  getAttendanceTrend: STAFF,
  exportReportCsv: ADMIN,
  previewRetention: ADMIN,
  saveTeam: ADMIN,
  deleteTeam: ADMIN,
  saveDuty: ADMIN,
  deleteDuty: ADMIN,
  assignDuties: ADMIN,
  copyDuties: ADMIN,
  updateDutyStatus: STAFF,
  declineDuty: ['volunteer'],
  takeDuty: ['volunteer'],
  saveUnavailablePeriod: STAFF,
  removeUnavailablePeriod: STAFF,
  saveBackgroundCheck: ADMIN,
};

/** The signed-in callers who are refused with a reason other than `forbidden`. */
const SPECIFIC_REFUSALS = {
  undoCheckIn: { callers: CARERS, reasonCode: 'undo_confirmed' },
  sharePickupPass: { callers: MEMBERS, reasonCode: 'not_found' },
  declineInvitation: { callers: [...MEMBERS, 'suspendedAdmin'], reasonCode: 'already_member' },
  deleteAccount: { callers: ADMIN, reasonCode: 'last_administrator' },
  takeDuty: { callers: ADMIN, reasonCode: 'not_in_team' },
};

function getExpectedOutcome(action, callerName) {
  if (ALLOWED_CALLERS[action].includes(callerName)) {
    return 'allowed';
  }
  if (SPECIFIC_REFUSALS[action]?.callers.includes(callerName)) {
    return SPECIFIC_REFUSALS[action].reasonCode;
  }
  return callerName === 'signedOut' ? 'unauthenticated' : 'forbidden';
}

async function createCallers(org) {
  const [members, otherParent, invitedAdmin, suspendedAdmin, foreignOrg] = await Promise.all([
    createCaseMembers(org),
    createMember(org, 'parent', { displayName: 'Wei Chen' }),
    createMember(org, 'admin', { status: 'invited' }),
    createMember(org, 'admin', { status: 'suspended' }),
    createTestOrganisation(),
  ]);
  return { ...members, otherParent, invitedAdmin, suspendedAdmin, foreignAdmin: foreignOrg.admin };
}

/** Returns `allowed`, or the reason for which the request or its one participant was refused. */
async function sendRequest({ orgId }, caller, action, input) {
  try {
    const output = await createActionCaller(backend, caller?.userId, orgId)(action, input);
    return output?.results?.[0]?.reasonCode ?? 'allowed';
  } catch (error) {
    return error.reasonCode ?? error;
  }
}

it('has a row for every action', () => {
  expect(new Set(Object.keys(ALLOWED_CALLERS))).toEqual(new Set(ACTION_NAMES));
});

it.each(ACTION_NAMES)('%s is open to its callers and changes nothing for others', async action => {
  const org = await createTestOrganisation();
  const callers = await createCallers(org);
  const outcomes = {};

  let { input } = await arrangeActionCase(org, action, callers);
  const auditEntries = await listDocuments(org, 'auditEntries');
  for (const name of CALLERS.filter(other => !ALLOWED_CALLERS[action].includes(other))) {
    outcomes[name] = await sendRequest(org, callers[name], action, input);
  }
  const auditEntriesAfterRefusals = await listDocuments(org, 'auditEntries');
  for (const [index, name] of ALLOWED_CALLERS[action].entries()) {
    if (index > 0) {
      ({ input } = await arrangeActionCase(org, action, callers));
    }
    outcomes[name] = await sendRequest(org, callers[name], action, input);
  }

  expect(outcomes).toEqual(
    Object.fromEntries(CALLERS.map(name => [name, getExpectedOutcome(action, name)])),
  );
  expect(auditEntriesAfterRefusals).toEqual(auditEntries);
});

it.each(['getPickupPasses', 'getPickupContacts'])(
  '%s tells a parent nothing of another family',
  async action => {
    const org = await createTestOrganisation();
    const { input } = await arrangeActionCase(org, action);
    const output = await (await createMember(org, 'parent')).call(action, input);
    expect(Object.values(output).flat()).toEqual([]);
  },
);
