import type { ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../App';
import type { AppServices } from '../../src/services/app-services';

const PHONE_INSETS = { top: 44, right: 0, bottom: 30, left: 0 };

export function AppWithInsets({ services }: { services: AppServices }): ReactElement {
  return (
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>
  );
}
