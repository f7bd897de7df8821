import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { Organisation } from '@kinlatch/domain/entities/organisation';
import type { Browser, BrowserContext, Page } from 'playwright-core';
import { createDevDependencies } from '../../dev/backend/dev-dependencies';
import { launchBrowser } from '../../dev/browser/launch-browser';
import { PhoneDriver } from '../../dev/browser/phone-driver';
import { createOrganisation, type TestOrganisation } from '../../dev/factories/organisations';
import { INBOX_URL, PREVIEW_URL } from '../../dev/settings';
import type { InboxEmail } from '../../dev/stack/mail-inbox';

const TEST_TIMEOUT_MS = 300_000;
const STEP_TIMEOUT_MS = 60_000;
/** The first page load waits for Metro to build the bundle. */
const PAGE_LOAD_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export const dependencies = createDevDependencies();

let browser: Browser;
let context: BrowserContext;
let pageErrors: Error[];

jest.setTimeout(TEST_TIMEOUT_MS);

beforeAll(async () => {
  browser = await launchBrowser();
});

beforeEach(async () => {
  pageErrors = [];
  context = await browser.newContext({
    viewport: { width: 1000, height: 900 },
    locale: 'en-US',
    timezoneId: findDaytimeTimeZone(),
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(PAGE_LOAD_TIMEOUT_MS);
  context.on('weberror', webError => pageErrors.push(webError.error()));
});

afterEach(async () => {
  await context.close();
  expect(pageErrors).toEqual([]);
});

afterAll(() => Promise.all([browser.close(), dependencies.firestore.terminate()]));

/** The dev stack runs on the real clock. In this zone it is now between 08:00 and 17:00, so no test crosses midnight. */
export function findDaytimeTimeZone(): string {
  const timeZones = ['Pacific/Honolulu', 'America/New_York', 'Europe/Berlin', 'Asia/Tokyo'];
  const isDaytime = (timeZone: string): boolean => {
    const hour = Number(new Date().toLocaleString('en-GB', { timeZone, hour: 'numeric' }));
    return hour >= 8 && hour < 17;
  };
  return timeZones.find(isDaytime) as string;
}

export function generateEmailAddress(): string {
  return `${randomUUID()}@example.org`;
}

export function createDevOrganisation(fields?: Partial<Organisation>): Promise<TestOrganisation> {
  return createOrganisation(dependencies, { timezone: findDaytimeTimeZone(), ...fields });
}

/** Returns the newest email to `address` whose subject matches, once there is one. */
export async function waitForEmail(address: string, subjectPattern: RegExp): Promise<InboxEmail> {
  const deadline = Date.now() + STEP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const emails = (await (await fetch(`${INBOX_URL}emails`)).json()) as InboxEmail[];
    const email = emails.find(({ to, subject }) => to === address && subjectPattern.test(subject));
    if (email) {
      return email;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`no email to ${address} matched ${subjectPattern} within ${STEP_TIMEOUT_MS} ms`);
}

/** One tab of the preview page: the app in its frame, and the controls beside it. */
export class PreviewTab extends PhoneDriver {
  constructor(page: Page) {
    super(page, page.frameLocator('iframe'));
  }

  /** Goes from the first onboarding card through the emailed code. */
  async signIn(address: string): Promise<void> {
    await this.pressControl('Skip');
    await this.fillField('Email', address);
    await this.pressControl('Send code');
    const { text } = await waitForEmail(address, /code/i);
    await this.fillField('Sign-in code', text.match(/\b\d{6}\b/)?.[0] ?? '');
  }

  async pressPanelButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name }).click();
  }
}

export async function openPreviewTab(): Promise<PreviewTab> {
  const page = await context.newPage();
  await page.goto(PREVIEW_URL);
  return new PreviewTab(page);
}
