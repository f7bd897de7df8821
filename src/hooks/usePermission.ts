import { useCallback, useEffect } from 'react';
import type { PermissionKind, PermissionStatus } from '../services/device/device-services';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';
import { useStoredValue } from './useStoredValue';

export interface PermissionState {
  /** Null until the first check. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

/** A system permission. Every caller shares one status, which is checked again on return from system settings. */
export function usePermission(kind: PermissionKind): PermissionState {
  const { permissions, crashReporter } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useStoredValue<PermissionStatus | null>({
    name: `permission/${kind}`,
    lifetime: 'device',
    defaultValue: null,
  });

  useEffect(() => {
    if (isAppActive) {
      permissions.getStatus(kind).then(setStatus, crashReporter.reportError);
    }
  }, [permissions, crashReporter, kind, isAppActive, setStatus]);

  const requestPermission = useCallback(async () => {
    const result = await permissions.requestPermission(kind);
    setStatus(result);
    return result;
  }, [permissions, kind, setStatus]);

  return { status, requestPermission, openSettings: permissions.openSettings };
}
