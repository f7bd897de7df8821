import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { useFormatters } from '../../hooks/useFormatters';
import { useGroupNameFormatter } from '../../hooks/useGroups';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';

/** Returns a function that describes an open visit as "Explorers · in at 9:24". */
export function useVisitFormatter(): (
  visit: Pick<Attendance, 'groupIds' | 'checkedInAt'>,
) => string {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const formatGroupNames = useGroupNameFormatter();
  return ({ groupIds, checkedInAt }) =>
    joinDetails(
      formatGroupNames(groupIds),
      checkedInAt !== null && t('pickup.inAt', { time: formatTime(checkedInAt) }),
    );
}
