import { isPickupRefusal } from '@kinlatch/domain/contracts/pickup-verification';
import { parseQrPayload } from '@kinlatch/domain/rules/qr-payload';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { isRetryable } from '../../services/firebase/request-error';

/** The camera reports a code on every frame, and it is often still in view on return to the scanner. */
export const REPEATED_SCAN_DELAY_MS = 2000;
const NOTICE_DURATION_MS = 5000;

export type ScanStatus =
  'ready' | 'verifying' | 'unknownCode' | 'otherOrganisation' | 'forbidden' | 'unreachable';

const TRANSIENT_STATUSES: readonly ScanStatus[] = ['unknownCode', 'otherOrganisation', 'forbidden'];

interface ScanHandler {
  status: ScanStatus;
  handleScan: (text: string) => void;
}

/** Opens the flow that a scanned QR code belongs to. */
export function useScanHandler(): ScanHandler {
  const navigation = useNavigation();
  const { clock, haptics } = useServices();
  const { orgId } = useSession();
  const verifyPickup = useAction('verifyPickup');
  const [status, setStatus] = useState<ScanStatus>('ready');
  const lastScan = useRef({ text: '', handledAt: 0 });
  /** The credential whose response is awaited. Leaving the scanner clears it, which discards that response. */
  const pendingCredential = useRef<object | null>(null);

  useFocusEffect(
    useCallback(() => {
      lastScan.current.handledAt = clock.now();
      setStatus('ready');
      return () => {
        pendingCredential.current = null;
      };
    }, [clock]),
  );

  useEffect(() => {
    if (!TRANSIENT_STATUSES.includes(status)) {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('ready'), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function showNotice(notice: ScanStatus): void {
    haptics.playFeedback('warning');
    setStatus(notice);
  }

  async function verifyToken(qrToken: string): Promise<void> {
    const credential = { qrToken };
    pendingCredential.current = credential;
    setStatus('verifying');
    const result = await verifyPickup.run({ credential });
    if (pendingCredential.current !== credential) {
      return;
    }
    pendingCredential.current = null;
    lastScan.current.handledAt = clock.now();
    if (result.isSuccess) {
      haptics.playFeedback('selection');
      navigation.navigate('PickupVerify', { credential, verification: result.output });
    } else if (isPickupRefusal(result.error)) {
      navigation.navigate('PickupRefused', { refusal: result.error });
    } else {
      showNotice(isRetryable(result.error) ? 'unreachable' : 'forbidden');
    }
  }

  function handleScan(text: string): void {
    const isRepeated =
      text === lastScan.current.text &&
      clock.now() - lastScan.current.handledAt < REPEATED_SCAN_DELAY_MS;
    if (isRepeated || pendingCredential.current || !navigation.isFocused()) {
      return;
    }
    lastScan.current = { text, handledAt: clock.now() };
    const payload = parseQrPayload(text);
    if (!payload) {
      showNotice('unknownCode');
    } else if (payload.kind === 'pickup') {
      void verifyToken(payload.qrToken);
    } else if (payload.orgId !== orgId) {
      showNotice('otherOrganisation');
    } else {
      haptics.playFeedback('selection');
      const params = { guardianUserId: payload.guardianUserId };
      navigation.navigate('Tabs', { screen: 'StationTab', params }, { pop: true });
    }
  }

  return { status, handleScan };
}
