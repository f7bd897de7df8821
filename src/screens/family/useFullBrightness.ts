import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';

/** Keeps the display at full brightness while `isEnabled`, the screen has focus and the app is in the foreground. */
export function useFullBrightness(isEnabled: boolean): void {
  const { brightness, crashReporter } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (!isEnabled || !isFocused || !isAppActive) {
      return undefined;
    }
    brightness.setMaximum().catch(crashReporter.reportError);
    return () => {
      brightness.restoreLevel().catch(crashReporter.reportError);
    };
  }, [brightness, crashReporter, isEnabled, isFocused, isAppActive]);
}
