import type { Language } from '@kinlatch/domain/entities/user';
import type { Page } from 'playwright-core';
import { LANGUAGE_KEY } from '../../src/services/storage/device-keys';
import { getStoragePath } from '../../src/services/storage/stored-values';
import type { RootRoutes, RouteName } from '../../src/types/navigation';
import type { IsolatedBackend } from '../backend/isolated-backend';
import { PhoneDriver } from '../browser/phone-driver';
import type { LaunchOptions } from '../browser/preview-automation';
import type { TestUser } from '../factories/organisations';
import type { RequestFault } from '../stand-ins/fake-network';
import { listPageDefects, scalePageText } from './page-scripts';

const SETTLE_DELAY_MS = 350;

export const VARIANTS = {
  light: { colorScheme: 'light', width: 390, height: 844, textScale: 1 },
  dark: { colorScheme: 'dark', width: 390, height: 844, textScale: 1 },
  narrow: { colorScheme: 'dark', width: 320, height: 640, textScale: 1 },
  large: { colorScheme: 'light', width: 320, height: 844, textScale: 2 },
} as const;
export type VariantName = keyof typeof VARIANTS;

interface SessionOptions {
  backend: IsolatedBackend;
  functionsUrl: string;
  outputDirectory: string;
  variantNames: VariantName[];
  /** The language of the captures. Scenarios find controls by their English names. */
  language: Language;
  reportDefect: (description: string) => void;
}

type AppOptions = Pick<LaunchOptions, 'phoneSettings' | 'faults' | 'showsOnboarding'> & {
  orgId?: string | null;
};

export class ScreenshotSession extends PhoneDriver {
  constructor(
    page: Page,
    private readonly options: SessionOptions,
  ) {
    super(page);
  }

  get backend(): IsolatedBackend {
    return this.options.backend;
  }

  /** Starts the app at the backend's current time: signed out for null, else as `user` with their organisation open. */
  async launchApp(
    user: (TestUser & { orgId?: string }) | null,
    { orgId = user?.orgId ?? null, ...appOptions }: AppOptions = {},
  ): Promise<void> {
    const { backend, functionsUrl } = this.options;
    const signIn = user
      ? {
          userId: user.userId,
          email: user.email,
          orgId,
          customToken: await backend.auth.createCustomToken(user.userId),
        }
      : undefined;
    const options = {
      ...appOptions,
      projectId: backend.projectId,
      functionsUrl,
      locale: 'en-US',
      now: backend.clock.now(),
      signIn,
    };
    await this.page.evaluate(
      launchOptions => window.kinlatchPreview.launchApp(launchOptions),
      options,
    );
    await this.page.waitForFunction(() => window.kinlatchPreview.navigationRef.isReady());
  }

  async openRoute<Name extends RouteName>(name: Name, params?: RootRoutes[Name]): Promise<void> {
    const action = { type: 'NAVIGATE', payload: { name, params, pop: true } as object };
    await this.page.evaluate(
      navigationAction => window.kinlatchPreview.navigationRef.dispatch(navigationAction),
      action,
    );
  }

  async scanText(text: string): Promise<void> {
    await this.page.waitForFunction(() => window.kinlatchPreview.phone.scans.listenerCount > 0);
    await this.page.evaluate(scanned => window.kinlatchPreview.phone.scanText(scanned), text);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(
      value => window.kinlatchPreview.phone.network.setOnline(value),
      isOnline,
    );
  }

  async setFault(name: string, fault: RequestFault): Promise<void> {
    await this.page.evaluate(
      entry => void window.kinlatchPreview.phone.network.faults.set(entry.name, entry.fault),
      { name, fault },
    );
  }

  async moveTo(position: { lat: number; lng: number }): Promise<void> {
    await this.page.evaluate(
      ({ lat, lng }) => window.kinlatchPreview.phone.moveTo(lat, lng),
      position,
    );
  }

  async waitUntilLoaded(): Promise<void> {
    await this.page.waitForFunction(
      () =>
        ![...document.querySelectorAll('[aria-busy="true"]')].some(element =>
          element.checkVisibility(),
        ),
    );
  }

  /** Saves the screen in each variant. `isBusy` captures a loading or saving state instead of waiting for it to end. */
  async captureScreen(name: string, { isBusy = false } = {}): Promise<void> {
    const { outputDirectory, variantNames, language, reportDefect } = this.options;
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    if (!isBusy) {
      await this.waitUntilLoaded();
    }
    await this.setLanguage(language);
    for (const variantName of variantNames) {
      await this.applyVariant(variantName);
      await this.page.screenshot({ path: `${outputDirectory}/${name}.${variantName}.png` });
    }
    await this.setLanguage('en');
    await this.applyVariant('light');
    (await this.page.evaluate(listPageDefects)).forEach(defect =>
      reportDefect(`${name}: ${defect}`),
    );
  }

  private async setLanguage(language: Language): Promise<void> {
    if (this.options.language === 'en') {
      return;
    }
    const path = getStoragePath({ userId: null, orgId: null }, LANGUAGE_KEY);
    await this.page.evaluate(
      entry => window.kinlatchPreview.phone.storage.setString(entry.path, entry.json),
      { path, json: JSON.stringify(language) },
    );
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
  }

  private async applyVariant(name: VariantName): Promise<void> {
    const { colorScheme, width, height, textScale } = VARIANTS[name];
    await this.page.emulateMedia({ colorScheme });
    await this.page.setViewportSize({ width, height });
    await this.page.evaluate(scalePageText, textScale);
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
  }
}
