import type { PickupRefusal } from '@kinlatch/domain/contracts/pickup-verification';
import { addDays } from '@kinlatch/domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { type TextKey, useTranslation } from '../../i18n/use-translation';
import { useRecentTimeFormatter } from './useRecentTimeFormatter';

function getMessageKey(
  { reasonCode, cause, validityDate, releasedToName }: PickupRefusal,
  today: string,
): TextKey {
  if (reasonCode === 'not_authorised') {
    return cause === 'validity_ended' && validityDate === addDays(today, -1)
      ? 'pickup.refusal.endedYesterday'
      : `pickup.refusal.causes.${cause ?? 'unknown_token'}`;
  }
  return releasedToName ? 'pickup.refusal.already_released' : `pickup.refusal.${reasonCode}`;
}

/** Puts a refusal into words: its cause, then the next step. */
export function useRefusalText(refusal: PickupRefusal): { title: string; message: string } {
  const { participants, collectorName, validityDate, releasedToName, releasedAt } = refusal;
  const { t } = useTranslation();
  const { formatList, formatDate } = useFormatters();
  const formatRecentTime = useRecentTimeFormatter();
  const today = useToday();
  return {
    title: t(`pickup.reasons.${refusal.reasonCode}`),
    message: t(getMessageKey(refusal, today), {
      collectorName,
      releasedToName,
      names: formatList(participants.map(({ firstName }) => firstName)),
      date: validityDate && formatDate(validityDate, 'date'),
      time: releasedAt && formatRecentTime(releasedAt),
    }),
  };
}
