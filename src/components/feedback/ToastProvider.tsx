import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../themes/theme';
import { RADII, SIZES, SPACING } from '../../themes/tokens';
import { useRequiredContext } from '../../utils/use-required-context';
import { type LinkAction, TextLink } from '../buttons/TextLink';
import { Row } from '../layout/Stack';
import { Icon } from '../media/Icon';
import { Text } from '../text/Text';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 3500;
const ACTIONABLE_TOAST_DURATION_MS = 8000;
/** Clears the raised tab button and a footer's button. */
const BOTTOM_CLEARANCE = 96;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: LinkAction;
}

type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<((toast: Toast | null) => void) | null>(null);

/** Returns a function that briefly shows and announces a result. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** Removes the current toast when the caller mounts, so that its action cannot be hit in place of a control beneath it. */
export function useToastDismissal(): void {
  const setToast = useRequiredContext(ToastContext, 'ToastContext');
  useLayoutEffect(() => setToast(null), [setToast]);
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_CLEARANCE;
  const { message, isError, action } = toast;
  useAnnouncement(message);
  return (
    <KeyboardStickyView
      offset={{ opened: bottom - SPACING.gap }}
      style={[styles.container, { bottom }]}
    >
      <Row role="status" style={[styles.toast, !action && styles.inert]}>
        <Icon icon={isError ? CircleAlert : CircleCheck} color="background" size={20} />
        <Text color="background" maxFontSizeMultiplier={1.5} style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextLink
            {...action}
            color="background"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </Row>
    </KeyboardStickyView>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? ACTIONABLE_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth - 2 * SPACING.gutter,
    paddingHorizontal: SPACING.card,
    paddingVertical: 14,
    borderRadius: RADII.banner,
    backgroundColor: colors.text,
  },
  inert: { pointerEvents: 'none' },
  message: { flex: 1 },
}));
