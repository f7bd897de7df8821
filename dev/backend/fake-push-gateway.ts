import { setTimeout as sleep } from 'node:timers/promises';
import type { UserNotification } from '@kinlatch/domain/entities/notification';
import type { PushGateway } from '../../functions/src/dependencies';

/** Records registrations and sends in memory. Set `isFailing` or `delayMs` to simulate faults. */
export class FakePushGateway implements PushGateway {
  deviceIds: string[] = [];
  sends: { userId: string; notification: UserNotification }[] = [];
  isFailing = false;
  delayMs = 0;

  async register(deviceId: string): Promise<void> {
    this.deviceIds.push(deviceId);
  }

  async send(userId: string, notification: UserNotification): Promise<void> {
    await sleep(this.delayMs);
    if (this.isFailing) {
      throw new Error('FakePushGateway.isFailing is true');
    }
    this.sends.push({ userId, notification });
  }
}
