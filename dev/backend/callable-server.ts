import './silence-debug-log';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import type { HttpsFunction, Request } from 'firebase-functions/v2/https';
import { createFunctions } from '../../functions/src/create-functions';
import type { Dependencies } from '../../functions/src/dependencies';
import { DEV_HOST } from '../settings';

export interface CallableServer {
  url: string;
  close: () => Promise<void>;
  /** Stops at once, as in a crash: requests in progress get no response. */
  abort: () => void;
}

interface CallableServerOptions {
  /** Defaults to a free port. */
  port?: number;
  extraCallables?: Record<string, HttpsFunction>;
}

/** Serves the real callables over HTTP from this process. */
export async function startCallableServer(
  dependencies: Dependencies,
  { port = 0, extraCallables }: CallableServerOptions = {},
): Promise<CallableServer> {
  const { requestCode, verifyCode, executeAction } = createFunctions(() => dependencies);
  const pendingResponses = new Set<Promise<unknown>>();
  const application = express().use(express.json({ limit: '32mb' }));
  for (const [name, callable] of Object.entries({
    requestCode,
    verifyCode,
    executeAction,
    ...extraCallables,
  })) {
    application.all(`/${name}`, (request, response) => {
      const closed = once(response, 'close').finally(() => pendingResponses.delete(closed));
      pendingResponses.add(closed);
      return callable(request as Request, response);
    });
  }
  const server = application.listen(port, DEV_HOST);
  await once(server, 'listening');
  return {
    url: `http://${DEV_HOST}:${(server.address() as AddressInfo).port}`,
    abort() {
      server.close();
      server.closeAllConnections();
    },
    async close() {
      server.close();
      await Promise.all(pendingResponses);
      server.closeAllConnections();
    },
  };
}
