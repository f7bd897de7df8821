import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { FamilyChild } from '@kinlatch/domain/entities/family';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { IconNote } from './IconNote';
import type { SelfCheckIn } from './useSelfCheckIn';

interface CheckInPromptProps {
  event: OrgEvent;
  candidates: FamilyChild[];
  selfCheckIn: SelfCheckIn;
}

/** Says that check-in is open, above the button that checks `candidates` in. */
export function CheckInPrompt({
  event,
  candidates,
  selfCheckIn,
}: CheckInPromptProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const hasArrived = selfCheckIn.arrivedEventIds.includes(event.id);
  return (
    <>
      <IconNote
        icon={hasArrived ? MapPin : DoorOpen}
        text={t(hasArrived ? 'family.checkIn.arrived' : 'family.checkIn.open', {
          eventName: event.name,
        })}
      />
      <Button
        label={t('family.checkIn.submit', {
          names: formatList(candidates.map(({ firstName }) => firstName)),
        })}
        variant={candidates.length > 1 ? 'primary' : 'tinted'}
        isBusy={candidates.every(({ id }) => selfCheckIn.pendingIds.includes(id))}
        onPress={() => selfCheckIn.checkInChildren(event, candidates)}
      />
    </>
  );
}
