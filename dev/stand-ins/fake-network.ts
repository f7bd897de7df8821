import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { NetworkService } from '../../src/services/device/device-services';
import type { FirebaseClient } from '../../src/services/firebase/firebase-client';
import { Signal } from '../../src/utils/signal';

/** `fail` never reaches the server. `drop_response` is applied by the server, then fails. `hang` never settles. */
export type RequestFault = 'fail' | 'drop_response' | 'hang';

/** Stands in for the phone's connection: it cuts Firestore and the callables off, and injects faults. */
export class FakeNetwork implements NetworkService {
  /** The action or function name of each request that was sent. */
  readonly sentRequests: string[] = [];
  /** Faults by action or function name. Each applies until it is deleted. */
  readonly faults = new Map<string, RequestFault>();
  private readonly changes = new Signal();
  private hasConnection = true;
  private client: FirebaseClient | undefined;

  subscribe = this.changes.subscribe;

  isOnline = (): boolean => this.hasConnection;

  async setOnline(isOnline: boolean): Promise<void> {
    this.hasConnection = isOnline;
    if (this.client) {
      await (isOnline ? enableNetwork : disableNetwork)(this.client.firestore);
    }
    this.changes.emit();
  }

  detachClient(): void {
    this.client = undefined;
  }

  attachClient(client: FirebaseClient): FirebaseClient {
    this.client = client;
    if (!this.hasConnection) {
      void disableNetwork(client.firestore);
    }
    return {
      ...client,
      callFunction: async (functionName, data, timeoutMs) => {
        const name = (data as { action?: string }).action ?? functionName;
        const fault = this.hasConnection ? this.faults.get(name) : 'fail';
        if (fault === 'fail') {
          throw new Error(`request ${name} was not sent`);
        }
        if (fault === 'hang') {
          return new Promise(() => {});
        }
        this.sentRequests.push(name);
        const response = client.callFunction(functionName, data, timeoutMs);
        if (fault === 'drop_response') {
          await Promise.allSettled([response]);
          throw new Error(`the response to ${name} was dropped`);
        }
        return response;
      },
    };
  }
}
