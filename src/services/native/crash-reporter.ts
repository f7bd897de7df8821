import { captureException, init } from '@sentry/react-native';
import Config from 'react-native-config';
import type { CrashReporter } from '../device/device-services';
import { network } from './network';

export function startCrashReporting(): void {
  if (!Config.SENTRY_DSN) {
    return;
  }
  init({
    dsn: Config.SENTRY_DSN,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs record control labels and URLs, which hold names and ids.
    maxBreadcrumbs: 0,
    // The native SDKs send from their cache, so it must hold the one report that is being sent.
    maxCacheItems: 1,
    beforeSend: event => (network.isOnline() ? event : null),
  });
}

export const crashReporter: CrashReporter = {
  reportError(error) {
    captureException(error);
  },
};
