import type { Visit } from '@kinlatch/domain/entities/attendance';
import { sortByKey } from '@kinlatch/domain/lists';
import { listVisits } from '@kinlatch/domain/rules/report-totals';
import { DAY_MS, MINUTE_MS } from '@kinlatch/domain/time';
import type { OrgContext } from '../actions/context';

/** A check-in that syncs sooner than this skips the query, so an online station never waits for it. */
const MIN_SYNC_DELAY_MS = MINUTE_MS;

/** The participant's first release, at any event, between a queued check-in and its sync. */
export async function findLaterRelease(
  { store, now }: OrgContext,
  participantId: string,
  checkedInAt: number,
): Promise<Visit | undefined> {
  if (now - checkedInAt < MIN_SYNC_DELAY_MS) {
    return undefined;
  }
  const attendances = await store.queryWithoutLock('attendances', {
    where: [
      ['participantId', '==', participantId],
      ['eventEndsAt', '>=', checkedInAt - DAY_MS],
    ],
  });
  const getReleasedAt = ({ checkedOutAt }: Visit): number => checkedOutAt ?? 0;
  return sortByKey(attendances.flatMap(listVisits), getReleasedAt).find(
    visit => getReleasedAt(visit) > checkedInAt,
  );
}
