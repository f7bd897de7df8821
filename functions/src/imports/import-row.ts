import { randomUUID } from 'node:crypto';
import type { RowRequest } from '@kinlatch/domain/contracts/imports';
import { buildEmptyContacts } from '@kinlatch/domain/entities/contacts';
import { buildParticipant, type Group } from '@kinlatch/domain/entities/participant';
import type { ImportNoticeCode, RowResult } from '@kinlatch/domain/entities/roster-import';
import { isPresent } from '@kinlatch/domain/lists';
import { listActiveRestrictions } from '@kinlatch/domain/rules/collectors';
import {
  hasProfileAdditions,
  type ImportOptions,
  listAdults,
} from '@kinlatch/domain/rules/roster-import';
import { isSameName } from '@kinlatch/domain/text';
import type { ActionContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';
import type { ParticipantRecord } from '../contacts/participant-access';
import { readMedicalNotes } from '../participants/medical-notes';
import { writeContacts } from '../participants/write-contacts';
import { writeProfile } from '../participants/write-profile';
import {
  exceedsLimits,
  excludeAdults,
  getAdditions,
  getStoredDetails,
  mergeDetails,
} from './child-details';
import {
  addEmergencyContact,
  addGuardian,
  fillEmergencyContact,
  linkGuardians,
} from './import-contacts';
import { createRestrictionMatcher, type MembersByEmail } from './restriction-matcher';
import { getImportBlocker } from './roster-index';

/** Shared by the rows of one request. Groups and members that a row creates are added to it. */
export interface ImportState extends ImportOptions {
  groups: Group[];
  members: MembersByEmail;
}

function ensureGroupId(context: ActionContext, { groups }: ImportState, name: string): string {
  const existing = groups.find(group => isSameName(group.name, name));
  if (existing) {
    return existing.id;
  }
  const id = randomUUID();
  const group = { id, orgId: context.orgId, name, ageMin: null, ageMax: null, capacity: null };
  context.store.set('groups', group);
  recordAudit(context, { entityType: 'group', entityId: id, entityName: name, after: group });
  groups.push(group);
  return id;
}

function buildNewRecord(
  { orgId, now }: ActionContext,
  { participantId: id, child: { firstName, lastName, birthDate } }: RowRequest,
): ParticipantRecord {
  return {
    participant: buildParticipant({ id, orgId, firstName, lastName, birthDate, createdAt: now }),
    contacts: buildEmptyContacts(orgId, id),
  };
}

function getRefusalCode(
  context: ActionContext,
  { mode, child }: RowRequest,
  stored: ParticipantRecord | undefined,
): ImportNoticeCode | null {
  if (stored) {
    return getImportBlocker(context, stored);
  }
  if (mode !== 'create') {
    return 'unavailable';
  }
  return child.birthDate > context.today ? 'future_birth_date' : null;
}

/** Applies one row to the current data, so a repeat changes nothing and an edit made since the preview survives. */
export async function importRow(
  context: ActionContext,
  state: ImportState,
  row: RowRequest,
): Promise<RowResult> {
  const { store, today } = context;
  const { rowNumber, participantId, child, mode } = row;
  const [before, storedContacts, storedNotes] = await Promise.all([
    store.get('participants', participantId),
    store.get('participantContacts', participantId),
    readMedicalNotes(context, participantId),
  ]);
  const stored = before && storedContacts && { participant: before, contacts: storedContacts };
  const record = stored ?? buildNewRecord(context, row);
  const known = getStoredDetails(record, state.groups, storedNotes);

  const restrictions = listActiveRestrictions(record.contacts, today);
  const isRestricted = createRestrictionMatcher(restrictions, state.members);
  const proposed = getAdditions(known, child);
  const restrictedAdults = listAdults(proposed).filter(isRestricted);
  const addsAdults = !stored || mode === 'update_with_adults';
  const additions = excludeAdults(proposed, addsAdults ? restrictedAdults : listAdults(proposed));
  const merged = mergeDetails(known, additions);

  const code = getRefusalCode(context, row, stored) ?? (exceedsLimits(merged) && 'over_limit');
  if (code) {
    const notices = [{ code }];
    return {
      rowNumber,
      outcome: 'skipped',
      notices,
      invitedCount: 0,
      hasDeferredInvitation: false,
    };
  }

  if (!stored || hasProfileAdditions(additions)) {
    const groupIds = [
      ...record.participant.groupIds,
      ...additions.groupNames.map(name => ensureGroupId(context, state, name)),
    ];
    const details = { ...merged, photo: null, expectedMedicalRevision: null };
    await writeProfile(context, before, { ...record.participant, groupIds }, details);
  }

  const withGuardians = additions.guardians.reduce(addGuardian, record.contacts);
  const withAdults = additions.emergencyContacts.reduce(addEmergencyContact, withGuardians);
  const emails = child.guardians.map(adult => (isRestricted(adult) ? null : adult.email));
  const { contacts, notices, ...invitations } = await linkGuardians(
    context,
    state.usesGuardianAsEmergencyContact ? fillEmergencyContact(withAdults, today) : withAdults,
    { ...state, emails: emails.filter(isPresent) },
  );
  await writeContacts(context, record.participant, storedContacts, contacts);

  const hasChanged = hasProfileAdditions(additions) || contacts !== record.contacts;
  const updateOutcome = hasChanged ? 'updated' : 'unchanged';
  return {
    rowNumber,
    outcome: stored ? updateOutcome : 'added',
    notices: [
      ...restrictedAdults.map(({ name }) => ({ code: 'restricted_adult' as const, name })),
      ...notices,
    ],
    ...invitations,
  };
}
