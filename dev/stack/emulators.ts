import { readFileSync } from 'node:fs';
import { context } from 'esbuild';
import { getFunctionsBuildOptions } from '../../scripts/functions-build-options';
import { DEV_PORTS, DEV_PROJECT_ID } from '../settings';
import { requireFreePorts, requireProgram, SetupError, startService } from './processes';
import { isDevStackRunning } from './stack-status';

export function requireEmulatorPrograms(): void {
  requireProgram('firebase', 'The Firebase CLI');
  requireProgram('java', 'Java');
}

function startEmulators(names: string): Promise<string> {
  return startService(
    'emulators',
    [
      'firebase',
      'emulators:start',
      '--only',
      names,
      '--project',
      DEV_PROJECT_ID,
      '--config',
      'firebase.dev.json',
    ],
    log => log.includes('All emulators ready'),
  );
}

/** Starts Auth, Firestore and Functions, and rebuilds the functions whenever their source changes. */
export async function startAllEmulators(): Promise<void> {
  const build = await context(
    getFunctionsBuildOptions('dev/functions/index.ts', 'dev/functions/lib/index.js'),
  );
  await build.rebuild();
  await build.watch();
  const logPath = await startEmulators('auth,firestore,functions');
  if (!readFileSync(logPath, 'utf8').includes('executeAction')) {
    throw new SetupError(`The functions did not load. See ${logPath}.`);
  }
}

/** Starts Auth and Firestore, unless `npm run dev` already provides them. */
export async function ensureDataEmulators(): Promise<void> {
  if (!(await isDevStackRunning())) {
    requireEmulatorPrograms();
    await requireFreePorts({ auth: DEV_PORTS.auth, firestore: DEV_PORTS.firestore });
    await startEmulators('auth,firestore');
  }
}
