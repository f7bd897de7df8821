import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { CheckInResult } from '@kinlatch/domain/contracts/attendance';
import { type Attendance, getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { isStaffRole } from '@kinlatch/domain/entities/membership';
import { isPresent, removeDuplicates } from '@kinlatch/domain/lists';
import { getCheckInRefusal } from '@kinlatch/domain/rules/check-in';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { hasParticipantAccess, type ParticipantRecord } from '../contacts/participant-access';
import { loadCollectorCodes } from '../pickup-codes/code-coverage';
import type { DocumentStore } from '../store/document-store';
import { notifyGuardians } from './notify-guardians';
import { startVisit } from './start-visit';

type Input = ParsedInput<'checkInParticipants'>;

interface Candidate extends ParticipantRecord {
  attendance: Attendance | undefined;
}

async function loadCandidate(
  store: DocumentStore,
  eventId: string,
  participantId: string,
): Promise<Candidate | undefined> {
  const [participant, contacts, attendance] = await Promise.all([
    store.get('participants', participantId),
    store.get('participantContacts', participantId),
    store.get('attendances', getAttendanceId(eventId, participantId)),
    store.get('presences', participantId),
  ]);
  return participant && contacts && { participant, contacts, attendance };
}

function loadCandidates(store: DocumentStore, input: Input): Promise<(Candidate | undefined)[]> {
  return Promise.all(input.participantIds.map(id => loadCandidate(store, input.eventId, id)));
}

export async function checkInParticipants(
  context: ActionContext,
  input: Input,
): Promise<ActionOutput<'checkInParticipants'>> {
  const { store, now, membership, organisation } = context;
  const checkInMethod = input.method ?? (isStaffRole(membership.role) ? 'station' : 'manual');
  const relation = checkInMethod === 'station' ? 'staff' : 'guardian';
  if (input.deviceCheckedInAt !== null && !isStaffRole(membership.role)) {
    throw new RefusalError('forbidden', `role ${membership.role} may not send deviceCheckedInAt`);
  }
  const checkedInAt = Math.min(input.deviceCheckedInAt ?? now, now);

  const event = await store.getOrRefuse('events', input.eventId);
  const candidates = (await loadCandidates(store, input)).filter(isPresent);
  // One round trip for the codes of all siblings. startVisit then reads them from the cache.
  await Promise.all(
    candidates.map(({ contacts }) => loadCollectorCodes(context, event.id, contacts)),
  );

  const results: CheckInResult[] = [];
  const admitted: Candidate[] = [];
  for (const participantId of removeDuplicates(input.participantIds)) {
    const candidate = candidates.find(({ participant }) => participant.id === participantId);
    if (!candidate) {
      results.push({ participantId, status: 'refused', reasonCode: 'not_found' });
      continue;
    }
    const reasonCode = hasParticipantAccess(context, candidate.contacts, [relation])
      ? getCheckInRefusal({ ...candidate, event, settings: organisation.settings, checkedInAt })
      : 'forbidden';
    if (reasonCode) {
      results.push({ participantId, status: 'refused', reasonCode });
      continue;
    }
    await startVisit(context, { ...candidate, event, checkedInAt, checkInMethod });
    admitted.push(candidate);
    results.push({ participantId, status: 'checked_in' });
  }

  notifyGuardians(context, admitted, {
    kind: 'pickup',
    getText: ({ t, formatInstant }, subject) => ({
      title: t('attendance.checkedIn.title', subject),
      body: t('attendance.checkedIn.body', {
        eventName: event.name,
        time: formatInstant(checkedInAt, 'time'),
      }),
    }),
  });
  return { results };
}

checkInParticipants.prefetch = (store: DocumentStore, input: Input): Promise<unknown> =>
  Promise.all([store.get('events', input.eventId), loadCandidates(store, input)]);
