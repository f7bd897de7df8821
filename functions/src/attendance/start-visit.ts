import {
  type Attendance,
  buildAttendance,
  type CheckInMethod,
  getLatestVisit,
} from '@kinlatch/domain/entities/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { listFinishedVisits } from '@kinlatch/domain/rules/check-in';
import type { OrgContext } from '../actions/context';
import type { ParticipantRecord } from '../contacts/participant-access';
import { addToPickupCodes } from '../pickup-codes/code-coverage';
import { findLaterRelease } from './find-later-release';
import { addPresence } from './presence';
import { saveAttendance } from './save-attendance';

export interface VisitRequest extends ParticipantRecord {
  event: OrgEvent;
  attendance: Attendance | undefined;
  checkedInAt: number;
  checkInMethod: CheckInMethod;
}

/**
 * Records an allowed check-in. After a release it opens a new visit on the same attendance and
 * replaces the tokens. A release at another event while it was queued ends the visit at once.
 */
export async function startVisit(context: OrgContext, request: VisitRequest): Promise<void> {
  const { event, participant, contacts, attendance, checkedInAt, checkInMethod } = request;
  const isReturning = attendance?.status === 'checked_out';
  const laterRelease = await findLaterRelease(context, participant.id, checkedInAt);
  saveAttendance(context, {
    participant,
    before: attendance,
    after: buildAttendance(event, participant, {
      ...(laterRelease && {
        ...getLatestVisit(laterRelease),
        lastCheckedInAt: null,
        confirmedBy: null,
      }),
      status: laterRelease ? 'checked_out' : 'checked_in',
      checkedInAt,
      checkedInBy: context.userId,
      checkedInByName: context.actorName,
      checkInMethod,
      syncedAt: context.now,
      syncedBy: context.userId,
      earlierVisits: listFinishedVisits(attendance),
    }),
  });
  if (laterRelease) {
    return;
  }
  await addPresence(context, participant.id, event.id);
  await addToPickupCodes(context, event, contacts, { replacesTokens: isReturning });
}
