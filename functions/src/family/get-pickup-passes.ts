import type { FamilyOverview } from '@kinlatch/domain/contracts/family';
import { type Attendance, getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { type FamilyChild, getChildIdentity } from '@kinlatch/domain/entities/family';
import { isPresent, removeDuplicates, sortByKey } from '@kinlatch/domain/lists';
import { getUndoRefusal, UNDO_WINDOW_MS } from '@kinlatch/domain/rules/check-in';
import { getStartOfDay } from '@kinlatch/domain/time';
import type { ActionContext } from '../actions/context';
import { listPresentEventIds } from '../attendance/presence';
import { hasParticipantAccess, type ParticipantRecord } from '../contacts/participant-access';
import { listCollectableRecords } from './collector-access';
import { loadContactPass } from './load-contact-pass';
import { loadAttendanceCodes, loadPass } from './load-pass';

interface ChildRecord extends ParticipantRecord {
  openAttendances: Attendance[];
  releasedAttendances: Attendance[];
}

async function loadChildRecord(
  context: ActionContext,
  record: ParticipantRecord,
): Promise<ChildRecord> {
  const { store, today, organisation } = context;
  const participantId = record.participant.id;
  const [presentEventIds, recentAttendances] = await Promise.all([
    listPresentEventIds(context, participantId),
    store.query('attendances', {
      where: [
        ['participantId', '==', participantId],
        ['eventEndsAt', '>=', getStartOfDay(today, organisation.timezone)],
      ],
    }),
  ]);
  return {
    ...record,
    openAttendances: await store.getMany(
      'attendances',
      presentEventIds.map(eventId => getAttendanceId(eventId, participantId)),
    ),
    releasedAttendances: recentAttendances.filter(({ status }) => status === 'checked_out'),
  };
}

function getUndoableUntil({ userId, now }: ActionContext, attendance: Attendance): number | null {
  const { syncedAt } = attendance;
  const isUndoable = syncedAt !== null && getUndoRefusal(attendance, userId, now) === null;
  return isUndoable ? syncedAt + UNDO_WINDOW_MS : null;
}

function toFamilyChild(context: ActionContext, record: ChildRecord): FamilyChild {
  const { participant, contacts, openAttendances, releasedAttendances } = record;
  const isGuardian = hasParticipantAccess(context, contacts, ['guardian']);
  return {
    ...getChildIdentity(participant),
    isGuardian,
    archived: participant.archived,
    groupIds: isGuardian ? participant.groupIds : [],
    visits: [...openAttendances, ...releasedAttendances].map(attendance => ({
      attendanceId: attendance.id,
      eventId: attendance.eventId,
      eventName: attendance.eventName,
      checkedInAt: attendance.checkedInAt,
      checkedOutAt: attendance.checkedOutAt,
      releasedToName: isGuardian ? attendance.releasedToName : null,
      undoableUntil: getUndoableUntil(context, attendance),
    })),
  };
}

async function loadPasses(
  context: ActionContext,
  attendances: readonly Attendance[],
): Promise<Omit<FamilyOverview, 'children'>> {
  const collectorCodes = await Promise.all(
    sortByKey(attendances, ({ eventEndsAt }) => eventEndsAt).map(attendance =>
      loadAttendanceCodes(context, attendance),
    ),
  );
  const codeIds = collectorCodes.flat().flatMap(({ code }) => (code ? [code.id] : []));
  const codes = await context.store.getMany('pickupCodes', removeDuplicates(codeIds));
  const ownCodes = codes.filter(({ collectorId }) => collectorId === context.userId);
  const [passes, contactPasses] = await Promise.all([
    Promise.all(ownCodes.map(code => loadPass(context, code))),
    Promise.all(codes.map(code => loadContactPass(context, code))),
  ]);
  return { passes: passes.filter(isPresent), contactPasses: contactPasses.filter(isPresent) };
}

/** Returns the passes together with each child's status, so that a phone stores one consistent view. */
export async function getPickupPasses(context: ActionContext): Promise<FamilyOverview> {
  const records = await Promise.all(
    (await listCollectableRecords(context)).map(record => loadChildRecord(context, record)),
  );
  const openAttendances = records.flatMap(record => record.openAttendances);
  const visibleRecords = records.filter(
    record => !record.participant.archived || record.openAttendances.length > 0,
  );
  return {
    ...(await loadPasses(context, openAttendances)),
    children: sortByKey(visibleRecords, ({ participant }) => participant.birthDate).map(record =>
      toFamilyChild(context, record),
    ),
  };
}
