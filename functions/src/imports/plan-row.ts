import type {
  ChildDetails,
  ChildRow,
  ImportedChild,
  ImportNotice,
  ImportRow,
  PlannedRow,
} from '@kinlatch/domain/entities/roster-import';
import { isPresent } from '@kinlatch/domain/lists';
import { hasProfileAdditions, listAdults } from '@kinlatch/domain/rules/roster-import';
import {
  EMPTY_DETAILS,
  exceedsLimits,
  excludeAdults,
  getAdditions,
  mergeDetails,
} from './child-details';
import { listEmailMismatches } from './import-contacts';
import { getChildKey, type KnownChild, type RosterIndex } from './roster-index';

interface Match {
  known: KnownChild;
  isPartial: boolean;
}

function sharesGuardian(known: ChildDetails, imported: ChildDetails): boolean {
  return known.guardians.some(({ phone, email }) =>
    imported.guardians.some(
      guardian => guardian.phone === phone || (email !== null && guardian.email === email),
    ),
  );
}

/** A full match has the name, the birth date and a guardian's phone or email, or was created from the same row. */
function findMatch(index: RosterIndex, child: ImportedChild, derivedId: string): Match | undefined {
  const namesakes = index.childrenByKey.get(getChildKey(child)) ?? [];
  const fullMatches = [
    ...namesakes.filter(({ details }) => sharesGuardian(details, child)),
    index.childrenById.get(derivedId),
  ].filter(isPresent);
  const isPartial = fullMatches.length === 0;
  const candidates = isPartial ? namesakes : fullMatches;
  const known = candidates.find(({ blocker }) => blocker === null) ?? candidates[0];
  return known && { known, isPartial };
}

function getRowStatus(match: Match | undefined, additions: ChildDetails): PlannedRow['status'] {
  if (!match) {
    return 'add';
  }
  const hasNewAdults = listAdults(additions).length > 0;
  if (!hasNewAdults && !hasProfileAdditions(additions)) {
    return 'unchanged';
  }
  if (match.isPartial) {
    return 'partial_match';
  }
  return hasNewAdults ? 'new_adults' : 'update';
}

function registerChild(index: RosterIndex, id: string, { child, rowNumber }: ChildRow): void {
  const known = { id, childKey: getChildKey(child), rowNumber, blocker: null, details: child };
  index.childrenById.set(id, known);
  index.childrenByKey.set(known.childKey, [known]);
}

/** Decides what importing `row` would do. A new child joins `index`, so that later rows match them. */
export function planRow(index: RosterIndex, row: ChildRow): PlannedRow | ImportRow {
  const { rowNumber, name } = row;
  const newParticipantId = index.deriveParticipantId(row.child);
  const match = findMatch(index, row.child, newParticipantId);
  const known = match?.known.details ?? EMPTY_DETAILS;
  const proposed = getAdditions(known, row.child);
  const restrictedAdults = listAdults(proposed).filter(index.isRestricted);
  const additions = excludeAdults(proposed, restrictedAdults);
  const merged = mergeDetails(known, additions);

  const code = match?.known.blocker ?? (match && exceedsLimits(merged) ? 'over_limit' : null);
  if (code !== null) {
    return { rowNumber, name, notices: [{ code }] };
  }

  const child = excludeAdults(row.child, restrictedAdults);
  const notices: ImportNotice[] = [
    ...row.notices,
    ...restrictedAdults.map(adult => ({ code: 'restricted_adult' as const, name: adult.name })),
    ...listEmailMismatches(additions.guardians, index.members),
    ...(merged.guardians.length === 0 ? [{ code: 'no_guardian' as const }] : []),
  ];
  if (!match) {
    registerChild(index, newParticipantId, { ...row, child });
  }
  return {
    rowNumber,
    name,
    notices,
    child,
    newParticipantId,
    status: getRowStatus(match, additions),
    match: match
      ? {
          participantId: match.known.id,
          rowNumber: match.known.rowNumber,
          guardianNames: known.guardians.map(guardian => guardian.name),
          additions,
        }
      : null,
    lacksEmergencyContact: merged.guardians.length > 0 && merged.emergencyContacts.length === 0,
    invitableEmails: child.guardians
      .map(({ email }) => email)
      .filter(isPresent)
      .filter(email => !index.members.has(email)),
  };
}
