import {
  type Attendance,
  getLatestVisit,
  type StationCheckIn,
  type Visit,
} from '../entities/attendance';
import { getLatestCheckInAt, isConfirmedByAnother } from './check-in';

function mergeIntoVisit(visit: Visit, duplicate: StationCheckIn): Visit {
  const isSamePerson = visit.checkedInBy === duplicate.checkedInBy;
  const latestAt = getLatestCheckInAt(visit);
  if (visit.checkedInAt !== null && visit.checkedInAt <= duplicate.checkedInAt) {
    return {
      ...visit,
      lastCheckedInAt:
        duplicate.checkedInAt > latestAt ? duplicate.checkedInAt : visit.lastCheckedInAt,
      confirmedBy:
        isSamePerson || isConfirmedByAnother(visit) ? visit.confirmedBy : duplicate.checkedInBy,
    };
  }
  return {
    ...visit,
    ...duplicate,
    checkInMethod: 'station',
    lastCheckedInAt: latestAt,
    confirmedBy: isSamePerson ? visit.confirmedBy : visit.checkedInBy,
  };
}

/**
 * Merges a station's duplicate into the visit that it belongs to. The earlier of the two check-ins
 * becomes the record, and the author of the other counts as having confirmed the participant.
 */
export function mergeDuplicateCheckIn(
  attendance: Attendance,
  duplicate: StationCheckIn,
): Attendance {
  const earlierVisit = attendance.earlierVisits.find(
    ({ checkedOutAt }) => duplicate.checkedInAt < (checkedOutAt ?? 0),
  );
  if (!earlierVisit) {
    return { ...attendance, ...mergeIntoVisit(getLatestVisit(attendance), duplicate) };
  }
  return {
    ...attendance,
    earlierVisits: attendance.earlierVisits.map(visit =>
      visit === earlierVisit ? mergeIntoVisit(visit, duplicate) : visit,
    ),
  };
}
