import { SECOND_MS } from '@kinlatch/domain/time';
import { generateId } from '../../utils/generate-id';
import type { AppServices } from '../app-services';
import { sendAction } from '../firebase/send-action';
import { CLOCK_OFFSET_KEY } from '../storage/device-keys';
import { DEVICE_SCOPE, readStoredValue, writeStoredValue } from '../storage/stored-values';

/** The phone's time, corrected by the last known offset from the server's. */
export function getCorrectedTime({
  clock,
  storage,
}: Pick<AppServices, 'clock' | 'storage'>): number {
  return clock.now() + readStoredValue(storage, DEVICE_SCOPE, CLOCK_OFFSET_KEY);
}

export async function measureClockOffset(services: AppServices): Promise<void> {
  const result = await sendAction(services, {
    action: 'getServerTime',
    orgId: null,
    requestId: generateId(),
    input: {},
  });
  if (result.isSuccess) {
    // Measured at receipt, because a cold start delays the request but not the response.
    const offsetMs = result.output.serverTime - services.clock.now();
    writeStoredValue(
      services.storage,
      DEVICE_SCOPE,
      CLOCK_OFFSET_KEY,
      Math.abs(offsetMs) < 2 * SECOND_MS ? 0 : offsetMs,
    );
  }
}
