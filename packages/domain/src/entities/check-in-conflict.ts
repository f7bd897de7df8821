import type { OrgAlert } from './alert';
import type { StationCheckIn } from './attendance';

/** A `sync_conflict` alert about a queued check-in. It keeps what a retry needs. */
export interface CheckInConflict extends OrgAlert {
  queuedCheckIn: StationCheckIn;
}

/** False for the other kind of `sync_conflict`, which is about a queued override. */
export function isCheckInConflict(alert: OrgAlert): alert is CheckInConflict {
  return 'queuedCheckIn' in alert;
}
