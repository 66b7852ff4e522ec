import { expect, type Locator, type Page } from '@playwright/test';

import type { PreviewControls } from '../../dev/preview/controls';
import type { DeviceSettings, PreviewOptions, Scenario } from '../../dev/preview/options';
import type { Place } from '../../src/domain/model/place';
import { createUpsert } from '../../src/domain/model/records';
import { apiBaseUrl } from './environment';

export interface LaunchOptions extends Omit<PreviewOptions, 'apiBaseUrl'> {
  /** Defaults to `empty`: onboarding done, no places and no account. */
  scenario?: Scenario;
  places?: Place[];
}

const LAUNCH_TIMEOUT_MS = 90_000;
const LONG_PRESS_HOLD_MS = 900;

/** One simulated phone: a page that runs the preview, with its own storage. */
export class Device {
  readonly pageErrors: Error[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  async launch({ scenario = 'empty', places = [], records = [], ...options }: LaunchOptions = {}) {
    const previewOptions: PreviewOptions = {
      ...options,
      apiBaseUrl,
      records: [...places.map((place) => createUpsert('place', place)), ...records],
    };
    await this.page.addInitScript(`window.previewOptions = ${JSON.stringify(previewOptions)}`);
    await this.page.goto(`/?scenario=${scenario}`);
    await this.waitUntilStarted();
  }

  async restart() {
    await this.callControl('waitUntilSaved');
    await this.page.reload();
    await this.waitUntilStarted();
  }

  /** Calls a method of `window.preview`. */
  callControl<Name extends keyof PreviewControls>(
    name: Name,
    ...args: Parameters<PreviewControls[Name]>
  ) {
    return this.page.evaluate(`window.preview.${name}(...${JSON.stringify(args)})`) as Promise<
      Awaited<ReturnType<PreviewControls[Name]>>
    >;
  }

  updateSettings(changes: Partial<DeviceSettings>) {
    return this.callControl('updateSettings', changes);
  }

  setOnline(isOnline: boolean) {
    return this.updateSettings({ isOnline });
  }

  /** Sets the clock while the app is in the background, then returns to it. */
  async setClock(time: Date | string) {
    await this.updateSettings({ clockOffsetMs: new Date(time).getTime() - Date.now() });
    await this.callControl('returnToForeground');
  }

  openTab(name: string | RegExp) {
    return this.page.getByRole('tab', { name }).click();
  }

  /** `position` is relative to the top left of `target`, and defaults to its centre. */
  longPress(target: Locator, position?: { x: number; y: number }) {
    return target.click({ position, delay: LONG_PRESS_HOLD_MS });
  }

  /** Returns the last code that the server sent to `email`. */
  async getSignInCode(email: string): Promise<string> {
    const getResponse = () =>
      this.page.request.get(`${apiBaseUrl}/dev/sign-in-code`, { params: { email } });
    await expect.poll(async () => (await getResponse()).ok()).toBe(true);
    return (await (await getResponse()).json()).code;
  }

  private async waitUntilStarted() {
    await expect
      .poll(
        async () => this.pageErrors[0]?.stack ?? (await this.page.evaluate('!!window.preview')),
        { timeout: LAUNCH_TIMEOUT_MS },
      )
      .not.toBe(false);
    expect(this.pageErrors).toEqual([]);
  }
}
