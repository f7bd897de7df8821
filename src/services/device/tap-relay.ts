import { Signal } from '../../utils/signal';
import type { Unsubscribe } from './device-services';
import type { NotificationTarget } from './notification-service';

/** Passes notification taps to the subscriber, and holds the latest one while there is none. */
export class TapRelay {
  private readonly taps = new Signal<NotificationTarget>();
  private pendingTarget: NotificationTarget | null = null;

  relayTap = (target: NotificationTarget): void => {
    this.pendingTarget = this.taps.listenerCount === 0 ? target : null;
    this.taps.emit(target);
  };

  subscribe = (onTap: (target: NotificationTarget) => void): Unsubscribe => {
    const unsubscribe = this.taps.subscribe(onTap);
    if (this.pendingTarget) {
      this.relayTap(this.pendingTarget);
    }
    return unsubscribe;
  };
}
