import { createDevDependencies } from '../backend/dev-dependencies';
import { seedDemoData } from '../seed/seed-demo-data';
import { DEV_PORTS } from '../settings';
import { ensureDataEmulators, requireEmulatorPrograms, startAllEmulators } from './emulators';
import { startMailInbox } from './mail-inbox';
import { startMetro } from './metro';
import { startNotificationListener } from './notification-listener';
import { requireFreePorts } from './processes';
import { startScheduleTimer } from './schedule-timer';
import { isDevStackRunning } from './stack-status';

async function startBackend(): Promise<void> {
  await startAllEmulators();
  const dependencies = createDevDependencies();
  await seedDemoData(dependencies, Intl.DateTimeFormat().resolvedOptions().timeZone);
  startNotificationListener(dependencies);
  startScheduleTimer(dependencies);
}

export async function startDevStack(): Promise<void> {
  requireEmulatorPrograms();
  await requireFreePorts(DEV_PORTS);
  await Promise.all([startMailInbox(), startBackend(), startMetro()]);
}

/** Starts Auth, Firestore and Metro, unless `npm run dev` already provides them. */
export async function ensurePreviewServices(): Promise<void> {
  if (!(await isDevStackRunning())) {
    await requireFreePorts({ metro: DEV_PORTS.metro });
    await Promise.all([ensureDataEmulators(), startMetro()]);
  }
}
