import { DEV_HOST, DEV_PORTS } from '../settings';
import { isPortInUse, SetupError, startService } from './processes';

const BUNDLE_URL = `http://${DEV_HOST}:${DEV_PORTS.metro}/dev/preview/index.bundle?platform=web&lazy=false`;

/** Starts Metro, for phones and the preview, and waits until the preview's bundle is built. */
export async function startMetro(): Promise<void> {
  await startService(
    'metro',
    [
      'node_modules/.bin/react-native',
      'start',
      '--config',
      'dev/preview/metro.config.js',
      '--host',
      DEV_HOST,
      '--no-interactive',
    ],
    () => isPortInUse(DEV_PORTS.metro),
  );
  const response = await fetch(BUNDLE_URL);
  const body = await response.text();
  if (!response.ok) {
    throw new SetupError(`The preview did not build: ${body.slice(0, 600)}`);
  }
}
