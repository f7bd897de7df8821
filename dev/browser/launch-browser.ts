import { type Browser, chromium } from 'playwright-core';
import { requireProgram } from '../stack/processes';

export function findChromium(): string {
  return requireProgram(
    process.env.CHROMIUM_PATH ?? 'chromium',
    'Chromium (or its path in CHROMIUM_PATH)',
  );
}

export function launchBrowser(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ...extraArguments,
    ],
  });
}
