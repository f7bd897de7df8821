import type { ActionOutput } from '@kinlatch/domain/actions';
import { useEffect, useState } from 'react';
import type { QueryState } from '../../hooks/query-state';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalAttendances } from '../../hooks/useLocalAttendances';
import { useNow } from '../../hooks/useNow';
import type { RequestError, RequestResult } from '../../services/firebase/request-error';

type DeskPasses = ActionOutput<'showDeskPass'>;

const CLOSED_ERROR: RequestError = { reasonCode: 'desk_pass_closed' };

/**
 * Requests the passes once, since each request is audited. It waits for a connection and for a
 * queued check-in to reach the server, and drops the passes when their display window ends.
 */
export function useDeskPass(attendanceId: string): QueryState<DeskPasses> {
  const { run } = useAction('showDeskPass');
  const isOnline = useIsOnline();
  const isQueued = useLocalAttendances().attendancesById[attendanceId]?.syncedAt === null;
  const now = useNow();
  const [result, setResult] = useState<RequestResult<DeskPasses> | null>(null);

  const needsRequest = result === null && isOnline && !isQueued;
  useEffect(() => {
    if (needsRequest) {
      void run({ attendanceId }).then(setResult);
    }
  }, [run, attendanceId, needsRequest]);

  const retry = (): void => setResult(null);
  if (!result?.isSuccess) {
    return { data: undefined, error: result?.error, retry };
  }
  return now > result.output.visibleUntil
    ? { data: undefined, error: CLOSED_ERROR, retry }
    : { data: result.output, error: undefined, retry };
}
