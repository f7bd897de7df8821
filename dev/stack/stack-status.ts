import { DEV_PROJECT_ID, INBOX_URL } from '../settings';

export const PROJECT_HEADER = 'x-dev-project';

/** The inbox page identifies the stack, so that another project's emulators are never mistaken for ours. */
export async function isDevStackRunning(): Promise<boolean> {
  const response = await fetch(INBOX_URL, {
    method: 'HEAD',
    signal: AbortSignal.timeout(20_000),
  }).catch(() => null);
  return response?.headers.get(PROJECT_HEADER) === DEV_PROJECT_ID;
}
