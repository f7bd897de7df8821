import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ServicesContext } from './src/hooks/useServices';
import { AppShell } from './src/navigation/AppShell';
import { LanguageProvider } from './src/navigation/LanguageProvider';
import { ScopeProvider } from './src/navigation/ScopeProvider';
import type { AppServices } from './src/services/app-services';

/** The entry point supplies `services` and the safe-area insets. */
export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <KeyboardProvider>
          <LanguageProvider>
            <ScopeProvider>
              <AppShell />
            </ScopeProvider>
          </LanguageProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
