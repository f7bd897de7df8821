export const DEV_PROJECT_ID = 'demo-kinlatch';
export const DEV_HOST = '127.0.0.1';

export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  smtp: 2525,
  inbox: 8025,
  metro: 8081,
};

export const PREVIEW_URL = `http://${DEV_HOST}:${DEV_PORTS.metro}/preview/`;
export const INBOX_URL = `http://${DEV_HOST}:${DEV_PORTS.inbox}/`;

export function getEmulatedFunctionsUrl(host: string): string {
  return `http://${host}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/us-central1`;
}

/** Where the seeded events take place. */
export const DEMO_VENUE = { lat: 41.8781, lng: -87.6298 };
