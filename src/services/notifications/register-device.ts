import { generateId } from '../../utils/generate-id';
import type { AppServices } from '../app-services';
import { sendAction } from '../firebase/send-action';
import { readStoredValue, type Scope, type StorageKey } from '../storage/stored-values';
import { writeCachedValue } from '../storage/write-cached-value';

const IS_REGISTERED_KEY: StorageKey<boolean> = {
  name: 'isPushRegistered',
  lifetime: 'cache',
  defaultValue: false,
};

/** Registers the phone with the PushGateway, once for each sign-in and organisation. */
export async function registerDevice(services: AppServices, scope: Scope): Promise<void> {
  if (readStoredValue(services.storage, scope, IS_REGISTERED_KEY)) {
    return;
  }
  const { isSuccess } = await sendAction(services, {
    action: 'registerDevice',
    orgId: scope.orgId,
    requestId: generateId(),
    input: {},
  });
  if (isSuccess) {
    writeCachedValue(services.storage, scope, IS_REGISTERED_KEY, true);
  }
}
