import type { Unsubscribe } from '../device/device-services';

/** Synchronous, encrypted storage on the phone. */
export interface KeyValueStorage {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
  removeKey: (key: string) => void;
  listKeys: () => string[];
  subscribe: (onChange: (key: string) => void) => Unsubscribe;
}
