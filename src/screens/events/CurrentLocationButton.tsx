import { MIN_RADIUS_M } from '@kinlatch/domain/entities/event';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { useAnnouncement } from '../../components/feedback/use-announcement';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import type { PermissionStatus, Position } from '../../services/device/device-services';

interface LocationOutcome {
  kind: 'found' | 'imprecise' | 'notFound' | 'denied' | 'unavailable';
  accuracyM?: number;
}

function getOutcome(position: Position | null): LocationOutcome {
  if (!position) {
    return { kind: 'notFound' };
  }
  const accuracyM = Math.ceil(position.accuracyM);
  return { kind: accuracyM <= MIN_RADIUS_M ? 'found' : 'imprecise', accuracyM };
}

/** Reads the phone's position once, after explaining the permission, and reports the outcome under the button. */
export function CurrentLocationButton({
  onPosition,
}: {
  onPosition: (position: Position) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { location, haptics } = useServices();
  const permission = usePermission('location');
  const requestConfirmation = useConfirmation();
  const [isLocating, setIsLocating] = useState(false);
  const [outcome, setOutcome] = useState<LocationOutcome>();
  const isOutdated = outcome?.kind === 'denied' && permission.status === 'granted';
  const message =
    outcome && !isOutdated ? t(`events.location.${outcome.kind}`, { ...outcome }) : undefined;
  useAnnouncement(message);

  async function ensurePermission(): Promise<PermissionStatus> {
    if (permission.status !== null && permission.status !== 'undetermined') {
      return permission.status;
    }
    const isConfirmed = await requestConfirmation({
      title: t('events.location.permissionTitle'),
      message: t('events.location.permissionMessage'),
      confirmLabel: t('events.location.permissionConfirm'),
      cancelLabel: t('events.location.permissionCancel'),
    });
    return isConfirmed ? permission.requestPermission() : 'undetermined';
  }

  async function locatePhone(): Promise<void> {
    const status = await ensurePermission();
    if (status !== 'granted') {
      setOutcome(status === 'undetermined' ? undefined : { kind: status });
      return;
    }
    setIsLocating(true);
    const position = await location.getPosition();
    setIsLocating(false);
    setOutcome(getOutcome(position));
    haptics.playFeedback(position ? 'success' : 'warning');
    if (position) {
      onPosition(position);
    }
  }

  return (
    <>
      <Button
        isCompact
        variant="tinted"
        icon={LocateFixed}
        label={t('events.location.useCurrent')}
        isBusy={isLocating}
        onPress={locatePhone}
      />
      {message !== undefined && (
        <Banner
          tone={outcome?.kind === 'found' ? 'success' : 'warning'}
          icon={outcome?.kind === 'found' ? CircleCheck : MapPinOff}
          message={message}
          actions={
            outcome?.kind === 'denied'
              ? [{ label: t('common.openSettings'), onPress: permission.openSettings }]
              : []
          }
        />
      )}
    </>
  );
}
