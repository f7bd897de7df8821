import {
  createContext,
  type ReactElement,
  type ReactNode,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../utils/use-required-context';

type Overlays = Record<string, ReactNode>;

const OverlayContext = createContext<((update: (overlays: Overlays) => Overlays) => void) | null>(
  null,
);

/**
 * Draws sheets above the navigator and the tab bar. It is used instead of Modal, because
 * iOS refuses to present a modal or a system picker while another is being dismissed.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlays>({});
  const entries = Object.entries(overlays);
  return (
    <OverlayContext value={setOverlays}>
      <View aria-hidden={entries.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(([id, overlay], index) => (
        <View key={id} aria-hidden={index < entries.length - 1} style={StyleSheet.absoluteFill}>
          {overlay}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders its children in the OverlayHost. They see the app-wide contexts, but not their screen's route or FormProvider. */
export function Overlay({ children }: { children: ReactNode }): null {
  const id = useId();
  const setOverlays = useRequiredContext(OverlayContext, 'OverlayContext');
  useLayoutEffect(
    () => setOverlays(overlays => ({ ...overlays, [id]: children })),
    [setOverlays, id, children],
  );
  useLayoutEffect(
    () => () => setOverlays(({ [id]: _removed, ...others }) => others),
    [setOverlays, id],
  );
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
