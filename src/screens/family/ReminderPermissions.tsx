import { hasGeofence } from '@kinlatch/domain/rules/arrival';
import type { ReactNode } from 'react';
import { useCurrentEvents } from '../../hooks/useCurrentEvents';
import { useIsGeofenceEnabled } from '../../hooks/useGeofence';
import { usePermission } from '../../hooks/usePermission';
import { usePreferences } from '../../hooks/usePreferences';
import { PermissionCard } from './PermissionCard';

/** Asks for one permission at a time: notifications, then location if any event has a geofence. */
export function ReminderPermissions(): ReactNode {
  const { isLoaded, updatePreferences } = usePreferences();
  const isGeofenceEnabled = useIsGeofenceEnabled();
  const hasGeofencedEvent = useCurrentEvents().data?.some(hasGeofence) ?? false;
  const canNotify = usePermission('notifications').status === 'granted';

  const locationCard = isLoaded && hasGeofencedEvent && !isGeofenceEnabled && (
    <PermissionCard kind="location" onGranted={() => updatePreferences({ usesGeofence: true })} />
  );
  return canNotify ? locationCard : <PermissionCard kind="notifications" fallback={locationCard} />;
}
