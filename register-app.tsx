import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import appManifest from './app.json';
import { CrashBoundary } from './src/components/feedback/CrashBoundary';
import { createI18n, getLocaleLanguage } from './src/i18n/create-i18n';
import type { AppServices } from './src/services/app-services';
import { crashReporter, startCrashReporting } from './src/services/native/crash-reporter';
import { getDeviceLocale } from './src/services/native/device-info';
import { type ConnectFirebase, createNativeServices } from './src/services/native/native-services';
import { listenForNotificationTaps } from './src/services/native/notifications';
import { splash } from './src/services/native/splash';

/** The splash screen stays up while the storage key is read from the keychain. */
function AppLoader({ connectFirebase }: { connectFirebase: ConnectFirebase }): ReactElement | null {
  const [{ services, error }, setResult] = useState<{ services?: AppServices; error?: unknown }>(
    {},
  );
  useEffect(() => {
    createNativeServices(connectFirebase).then(
      createdServices => setResult({ services: createdServices }),
      (cause: unknown) => {
        splash.hideSplash();
        setResult({ error: cause });
      },
    );
  }, [connectFirebase]);
  if (error) {
    throw error;
  }
  return services ? <App services={services} /> : null;
}

/** Starts the app on a phone with the native adapters. The entry point decides which backend it connects to. */
export function registerApp(connectFirebase: ConnectFirebase): void {
  startCrashReporting();
  listenForNotificationTaps();
  const startupI18n = createI18n(getLocaleLanguage(getDeviceLocale()));

  function PhoneRoot(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={startupI18n}>
          <CrashBoundary onError={crashReporter.reportError}>
            <AppLoader connectFirebase={connectFirebase} />
          </CrashBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(appManifest.name, () => PhoneRoot);
}
