import type { OverrideDetails } from '@kinlatch/domain/contracts/pickup';
import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalAttendances } from '../../hooks/useLocalAttendances';
import { useOfflineQueue } from '../../hooks/useOfflineQueue';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { isRetryable, type RequestError } from '../../services/firebase/request-error';
import { getCorrectedTime } from '../../services/time/server-clock';
import { generateId } from '../../utils/generate-id';

type OverrideOutcome = 'overridden' | 'queued' | 'requested' | 'failed';

interface OverrideSubmission {
  submitOverride: (details: OverrideDetails) => Promise<OverrideOutcome>;
  /** The id of the request that a volunteer's submission creates. */
  requestId: string;
  isRunning: boolean;
  error: RequestError | undefined;
}

/** An administrator signs an override off, through the queue when the server is unreachable. A volunteer requests one. */
export function useOverrideSubmission(): OverrideSubmission {
  const services = useServices();
  const { isAdmin } = useSession();
  const isOnline = useIsOnline();
  const { enqueue } = useOfflineQueue();
  const { attendancesById } = useLocalAttendances();
  const overrideRelease = useAction('overrideRelease');
  const requestOverride = useAction('requestOverride');
  const [requestId] = useState(generateId);

  async function submitOverride(details: OverrideDetails): Promise<OverrideOutcome> {
    if (!isAdmin) {
      const result = await requestOverride.run({ ...details, id: requestId });
      return result.isSuccess ? 'requested' : 'failed';
    }
    const attendance = attendancesById[getAttendanceId(details.eventId, details.participantId)];
    const hasUnsentCheckIn = attendance?.status === 'checked_in' && attendance.syncedAt === null;
    if (isOnline && !hasUnsentCheckIn) {
      const result = await overrideRelease.run(details);
      if (result.isSuccess || !isRetryable(result.error)) {
        return result.isSuccess ? 'overridden' : 'failed';
      }
    }
    enqueue('overrideRelease', { ...details, deviceReleasedAt: getCorrectedTime(services) });
    return 'queued';
  }

  const { isRunning, error } = isAdmin ? overrideRelease : requestOverride;
  return { submitOverride, requestId, isRunning, error };
}
