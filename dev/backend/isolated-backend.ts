import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Dependencies } from '../../functions/src/dependencies';
import { DEV_PROJECT_ID } from '../settings';
import { connectEmulatorAdmin, DEV_SECRETS, getEmulatorProjectUrl } from './emulator-admin';
import { FakeClock } from './fake-clock';
import { FakeMailer } from './fake-mailer';
import { FakePushGateway } from './fake-push-gateway';

export interface IsolatedBackend extends Dependencies {
  projectId: string;
  clock: FakeClock;
  mailer: FakeMailer;
  pushGateway: FakePushGateway;
  loggedErrors: { message: string; cause: unknown }[];
}

/**
 * Dependencies over an empty database of their own, which no trigger, job or other run touches. It lasts
 * until the emulator stops, because clearing a database that has listeners can stall the emulator.
 */
export function createIsolatedBackend(): IsolatedBackend {
  const projectId = `${DEV_PROJECT_ID}-${randomUUID().slice(0, 8)}`;
  const loggedErrors: IsolatedBackend['loggedErrors'] = [];
  return {
    projectId,
    ...connectEmulatorAdmin(projectId),
    clock: new FakeClock(),
    mailer: new FakeMailer(),
    pushGateway: new FakePushGateway(),
    secrets: DEV_SECRETS,
    loggedErrors,
    logger: { error: (message, cause) => loggedErrors.push({ message, cause }) },
  };
}

export async function loadSecurityRules({ projectId }: IsolatedBackend): Promise<void> {
  const response = await fetch(`${getEmulatorProjectUrl(projectId)}:securityRules`, {
    method: 'PUT',
    body: JSON.stringify({
      rules: { files: [{ content: readFileSync('firestore.rules', 'utf8') }] },
    }),
  });
  if (!response.ok) {
    throw new Error(`firestore.rules did not load: ${await response.text()}`);
  }
}
