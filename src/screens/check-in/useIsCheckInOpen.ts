import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { isCheckInOpen } from '@kinlatch/domain/rules/event-schedule';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';

export function useIsCheckInOpen(event: OrgEvent | undefined): boolean {
  const { settings } = useSession().organisation;
  const now = useNow();
  return event !== undefined && isCheckInOpen(event, settings, now);
}
