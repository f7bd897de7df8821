import type { Attendance } from '@kinlatch/domain/entities/attendance';
import type { Participant } from '@kinlatch/domain/entities/participant';
import Check from 'lucide-react-native/icons/check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { BadgeProps } from '../../components/feedback/Badge';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';

interface ParticipantBadges {
  getMedicalBadge: (
    participant: Pick<Participant, 'allergies' | 'hasMedicalFlag'>,
  ) => BadgeProps | undefined;
  /** "In at 9:12" or "Picked up 11:03". Undefined for a participant who has not arrived. */
  getVisitBadge: (
    visit: Pick<Attendance, 'checkedInAt' | 'checkedOutAt'> | undefined,
  ) => BadgeProps | undefined;
}

export function useParticipantBadges(): ParticipantBadges {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return {
    getMedicalBadge: ({ allergies, hasMedicalFlag }) =>
      hasMedicalFlag
        ? {
            tone: 'warning',
            icon: HeartPulse,
            label: t(allergies.length > 0 ? 'common.medical.allergyBadge' : 'common.medical.badge'),
          }
        : undefined,
    getVisitBadge(visit) {
      if (visit?.checkedOutAt) {
        return {
          tone: 'info',
          label: t('common.pickedUpAt', { time: formatTime(visit.checkedOutAt) }),
        };
      }
      return visit?.checkedInAt
        ? {
            tone: 'success',
            icon: Check,
            label: t('common.inAt', { time: formatTime(visit.checkedInAt) }),
          }
        : undefined;
    },
  };
}
