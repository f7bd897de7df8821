import { getBackgroundCheckStatus } from '@kinlatch/domain/rules/duty-assignment';
import type { BadgeProps } from '../../components/feedback/Badge';
import { useCollection } from '../../hooks/useFirestore';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { getIssueBadge } from './duty-badges';

/** Returns a function that gives the badge of a member whose background check has ended or ends soon. */
export function useCheckBadges(): (userId: string) => BadgeProps | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const { data: checks } = useCollection('backgroundChecks', {});
  return userId => {
    const check = checks?.find(({ id }) => id === userId);
    const status = check && getBackgroundCheckStatus(check.expiresOn, today);
    return status && status !== 'valid' ? getIssueBadge(t, `check_${status}`) : undefined;
  };
}
