import { DEFAULT_BRAND_COLOR } from '@kinlatch/domain/entities/organisation';
import { useCollection } from '../../hooks/useFirestore';
import { useGroups } from '../../hooks/useGroups';
import { useStaffMembers } from '../../hooks/useMemberships';
import { useSession } from '../../hooks/useSession';
import type { DashboardProps } from './dashboard-props';

export const SETUP_STEPS = ['branding', 'group', 'participants', 'event', 'team'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** Whether each step is done. Null while loading, and from the organisation's first check-in onwards. */
export function useSetupProgress({
  participants,
  attendances,
}: DashboardProps): Record<SetupStep, boolean> | null {
  const { organisation } = useSession();
  const hasRecentCheckIn = attendances.some(({ checkedInAt }) => checkedInAt !== null);
  const { data: checkIns } = useCollection(
    'attendances',
    hasRecentCheckIn
      ? null
      : {
          where: [
            ['status', 'in', ['checked_in', 'checked_out']],
            ['deletedAt', '==', null],
          ],
          limit: 1,
        },
  );
  const isNew = checkIns?.length === 0;
  const { data: events } = useCollection(
    'events',
    isNew ? { where: [['cancelledAt', '==', null]], limit: 1 } : null,
  );
  const { data: groups } = useGroups();
  const { data: staffMembers } = useStaffMembers();
  if (!isNew || !events || !groups || !staffMembers) {
    return null;
  }
  return {
    branding: organisation.logoPhotoId !== null || organisation.brandColor !== DEFAULT_BRAND_COLOR,
    group: groups.length > 0,
    participants: participants.length > 0,
    event: events.length > 0,
    team: staffMembers.length > 1,
  };
}
