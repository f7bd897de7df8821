import type { AppServices } from '../services/app-services';
import type { Scope } from '../services/storage/stored-values';

/** The thunk extra argument. A store serves one scope for its whole life. */
export interface StoreContext {
  services: AppServices;
  scope: Scope;
}
