import type { navigationRef } from '../../src/navigation/navigation-ref';
import type { PhoneConnection } from '../stand-ins/connect-phone';
import type { RequestFault } from '../stand-ins/fake-network';
import type { FakePhone } from '../stand-ins/fake-phone';

export interface LaunchOptions extends PhoneConnection {
  now: number;
  locale: string;
  phoneSettings?: Partial<
    Pick<FakePhone, 'permissions' | 'promptAnswer' | 'hasCamera' | 'pickedPhoto' | 'pickedFile'>
  >;
  faults?: Record<string, RequestFault>;
}

/** What phone.html exposes to the screenshot runner. */
export interface PreviewAutomation {
  phone: FakePhone;
  navigationRef: typeof navigationRef;
  /** Starts the app on a new FakePhone without reloading the page. */
  launchApp: (options: LaunchOptions) => Promise<void>;
}

declare global {
  interface Window {
    kinlatchPreview: PreviewAutomation;
  }
}
