import { DEFAULT_BRAND_COLOR } from '@kinlatch/domain/entities/organisation';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { CrashBoundary } from '../components/feedback/CrashBoundary';
import { ToastProvider } from '../components/feedback/ToastProvider';
import { ConfirmationProvider } from '../components/sheets/ConfirmationProvider';
import { FormattersContext, useSessionFormatters } from '../hooks/useFormatters';
import { useScope } from '../hooks/useScope';
import { useServices } from '../hooks/useServices';
import { SessionContext } from '../hooks/useSession';
import { useSessionLoader } from '../hooks/useSessionLoader';
import { useStoredValue } from '../hooks/useStoredValue';
import { SessionLoadingView } from '../screens/account/SessionLoadingView';
import { THEME_KEY } from '../services/storage/device-keys';
import { createTheme, ThemeContext, useTheme } from '../themes/theme';
import { navigationRef } from './navigation-ref';
import { RootNavigator } from './RootNavigator';

function NavigationRoot(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    (): NavigationTheme => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <ToastProvider>
        <ConfirmationProvider>
          <RootNavigator />
        </ConfirmationProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}

function FormattersProvider({ children }: { children: ReactElement }): ReactElement {
  return <FormattersContext value={useSessionFormatters()}>{children}</FormattersContext>;
}

/** Loads the session, applies the organisation's brand and shows the navigator. */
export function AppShell(): ReactElement {
  const { splash, crashReporter } = useServices();
  const { orgId } = useScope();
  const sessionQuery = useSessionLoader();
  const session = sessionQuery.data;
  const [themePreference] = useStoredValue(THEME_KEY);
  const systemScheme = useColorScheme();
  const isDark = (themePreference === 'system' ? systemScheme : themePreference) === 'dark';
  const brandColor = session?.organisation.brandColor ?? DEFAULT_BRAND_COLOR;
  const theme = useMemo(() => createTheme(brandColor, isDark), [brandColor, isDark]);

  useEffect(() => splash.hideSplash(), [splash]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <CrashBoundary onError={crashReporter.reportError}>
        {orgId === null && <NavigationRoot />}
        {orgId !== null && !session && <SessionLoadingView query={sessionQuery} />}
        {session && (
          <SessionContext value={session}>
            <FormattersProvider>
              <NavigationRoot />
            </FormattersProvider>
          </SessionContext>
        )}
      </CrashBoundary>
    </ThemeContext>
  );
}
