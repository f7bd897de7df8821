import type { Participant } from '@kinlatch/domain/entities/participant';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useFormatters } from '../../hooks/useFormatters';
import { translateAllergies } from '../../i18n/allergens';
import { useTranslation } from '../../i18n/use-translation';

/** Shown only for a participant with a medical flag. */
export function MedicalBanner({
  participant,
}: {
  participant: Pick<Participant, 'firstName' | 'allergies' | 'hasMedicalFlag'>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { firstName, allergies, hasMedicalFlag } = participant;
  return hasMedicalFlag ? (
    <Banner
      tone="warning"
      icon={HeartPulse}
      title={t('common.medical.title', { name: firstName })}
      message={
        allergies.length > 0
          ? t('common.medical.allergies', {
              allergies: formatList(translateAllergies(t, allergies)),
            })
          : t('common.medical.askGuardian')
      }
    />
  ) : null;
}
