import type { PickupContactSummary } from '@kinlatch/domain/entities/family';
import Ban from 'lucide-react-native/icons/ban';
import type { BadgeProps } from '../../components/feedback/Badge';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';

/** When a pickup contact may collect. The tone is `success` exactly when they may today. */
export function useValidityBadge({ active, validFrom, validTo }: PickupContactSummary): BadgeProps {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const formatDay = (date: string): string =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'shortDate' : 'dateWithYear');

  if (!active) {
    return { tone: 'warning', icon: Ban, label: t('family.contacts.inactive') };
  }
  if (today < validFrom) {
    return { tone: 'info', label: t('family.contacts.from', { date: formatDay(validFrom) }) };
  }
  if (validTo === null) {
    return { tone: 'success', label: t('family.contacts.anyDay') };
  }
  const date = formatDay(validTo);
  if (validTo < today) {
    return { tone: 'neutral', label: t('family.contacts.ended', { date }) };
  }
  return {
    tone: 'success',
    label: t(validFrom === validTo ? 'family.contacts.todayOnly' : 'family.contacts.until', {
      date,
    }),
  };
}
