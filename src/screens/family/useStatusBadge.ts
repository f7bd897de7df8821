import type { ChildVisit } from '@kinlatch/domain/entities/family';
import Check from 'lucide-react-native/icons/check';
import type { BadgeProps } from '../../components/feedback/Badge';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';

/** Returns a function that gives "Not here", "Checked in" or "Picked up 11:03" for a visit. */
export function useStatusBadge(): (
  visit: Pick<ChildVisit, 'checkedOutAt'> | undefined,
) => BadgeProps {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return visit => {
    if (!visit) {
      return { tone: 'neutral', label: t('family.status.notHere') };
    }
    return visit.checkedOutAt === null
      ? { tone: 'success', icon: Check, label: t('family.status.checkedIn') }
      : { tone: 'info', label: t('common.pickedUpAt', { time: formatTime(visit.checkedOutAt) }) };
  };
}
