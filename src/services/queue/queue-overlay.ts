import {
  type Attendance,
  buildAttendance,
  getAttendanceId,
} from '@kinlatch/domain/entities/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { Membership } from '@kinlatch/domain/entities/membership';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { isPresent } from '@kinlatch/domain/lists';
import {
  getLatestCheckInAt,
  getUndoRefusal,
  isDuplicateCheckIn,
  listFinishedVisits,
  removeLatestVisit,
} from '@kinlatch/domain/rules/check-in';
import { DAY_MS, SECOND_MS } from '@kinlatch/domain/time';
import { listParticipantIds, type QueueItem } from './queue-item';

/** The roster can still deliver a state that precedes an accepted item for this long. */
const SETTLE_DELAY_MS = 30 * SECOND_MS;

type AttendanceTable = Record<string, Attendance>;
type ItemOf<Name extends QueueItem['action']> = Extract<QueueItem, { action: Name }>;

export interface OverlaySource {
  attendancesById: AttendanceTable;
  participantsById: Record<string, Participant>;
  events: readonly OrgEvent[];
  member: Pick<Membership, 'userId' | 'displayName'>;
}

function applyCheckIn(
  table: AttendanceTable,
  item: ItemOf<'checkInParticipants'>,
  { participantsById, events, member }: OverlaySource,
): void {
  const event = events.find(({ id }) => id === item.input.eventId);
  const participants = item.input.participantIds.map(id => participantsById[id]).filter(isPresent);
  const checkedInAt = item.input.deviceCheckedInAt ?? item.queuedAt;
  for (const participant of participants) {
    const id = getAttendanceId(item.input.eventId, participant.id);
    const isRecorded =
      isDuplicateCheckIn(table[id], checkedInAt) || table[id]?.checkedInAt === checkedInAt;
    if (event && !isRecorded) {
      table[id] = buildAttendance(event, participant, {
        status: 'checked_in',
        checkedInAt,
        checkedInBy: member.userId,
        checkedInByName: member.displayName,
        checkInMethod: item.input.method ?? 'station',
        syncedAt: item.status === 'accepted' ? item.acceptedAt : null,
        earlierVisits: listFinishedVisits(table[id]),
      });
    }
  }
}

function applyUndo(table: AttendanceTable, item: ItemOf<'undoCheckIn'>, userId: string): void {
  const attendances = item.input.participantIds
    .map(participantId => table[getAttendanceId(item.input.eventId, participantId)])
    .filter(isPresent)
    .filter(attendance => getLatestCheckInAt(attendance) <= item.queuedAt)
    .filter(attendance => getUndoRefusal(attendance, userId, item.queuedAt) === null);
  for (const attendance of attendances) {
    const previous = removeLatestVisit(attendance);
    if (previous) {
      table[attendance.id] = previous;
    } else {
      delete table[attendance.id];
    }
  }
}

/** One release ends the participant's visits at every event, except a visit that began after it. */
function applyOverride(
  table: AttendanceTable,
  { input, queuedAt }: ItemOf<'overrideRelease'>,
  member: OverlaySource['member'],
): void {
  const checkedOutAt = input.deviceReleasedAt ?? queuedAt;
  const attendances = Object.values(table).filter(
    attendance =>
      attendance.participantId === input.participantId &&
      attendance.status === 'checked_in' &&
      getLatestCheckInAt(attendance) <= checkedOutAt,
  );
  for (const attendance of attendances) {
    table[attendance.id] = {
      ...attendance,
      status: 'checked_out',
      checkedOutAt,
      releasedToName: input.collectorName,
      releasedBy: member.userId,
      releasedByName: member.displayName,
      releaseMethod: 'override',
      overrideReason: input.reason,
    };
  }
}

/** The roster's attendances as they will be once it shows every pending and accepted item. */
export function applyQueue(items: readonly QueueItem[], source: OverlaySource): AttendanceTable {
  const liveItems = items.filter(({ status }) => status !== 'refused');
  if (liveItems.length === 0) {
    return source.attendancesById;
  }
  const table = { ...source.attendancesById };
  for (const item of liveItems) {
    if (item.action === 'checkInParticipants') {
      applyCheckIn(table, item, source);
    } else if (item.action === 'undoCheckIn') {
      applyUndo(table, item, source.member.userId);
    } else {
      applyOverride(table, item, source.member);
    }
  }
  return table;
}

/**
 * The accepted items that the overlay no longer needs. They leave together, because a check-in
 * that outlived its undo would reappear. One that the roster never shows leaves after a day.
 */
export function listSettledItems(
  items: readonly QueueItem[],
  source: OverlaySource,
  now: number,
): QueueItem[] {
  const listAcceptedBefore = (instant: number): QueueItem[] =>
    items.filter(item => item.status === 'accepted' && item.acceptedAt <= instant);
  const candidates = listAcceptedBefore(now - SETTLE_DELAY_MS);
  const table = applyQueue(candidates, source);
  const isRosterCurrent = candidates
    .flatMap(item => listParticipantIds(item).map(id => getAttendanceId(item.input.eventId, id)))
    .every(id => table[id]?.status === source.attendancesById[id]?.status);
  return isRosterCurrent ? candidates : listAcceptedBefore(now - DAY_MS);
}
