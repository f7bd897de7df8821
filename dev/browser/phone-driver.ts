import type { FrameLocator, Locator, Page } from 'playwright-core';

type Name = string | RegExp;

/** Operates the app in Chromium by accessible names, as a user would. A string matches a whole name. */
export class PhoneDriver {
  constructor(
    readonly page: Page,
    readonly root: Page | FrameLocator = page,
  ) {}

  getControl(name: Name): Locator {
    const locators = (['button', 'tab', 'checkbox', 'radio', 'switch'] as const).map(role =>
      this.root.getByRole(role, { name, exact: true }),
    );
    return locators.reduce((either, locator) => either.or(locator)).first();
  }

  async pressControl(name: Name): Promise<void> {
    await this.getControl(name).click();
  }

  async fillField(name: Name, text: string): Promise<void> {
    await this.root.getByRole('textbox', { name, exact: true }).first().fill(text);
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDate(fieldLabel: string, value: string): Promise<void> {
    await this.pressControl(new RegExp(`^${fieldLabel}, `));
    await this.fillField('Picker value', value);
    await this.pressControl('Set');
  }

  async waitForText(text: Name): Promise<void> {
    await this.root.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async scrollToText(text: Name): Promise<void> {
    await this.root
      .getByText(text)
      .filter({ visible: true })
      .first()
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
  }
}
