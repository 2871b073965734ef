import { readFile } from 'node:fs/promises';

import {
  expect,
  type CDPSession,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';

import type { ScreenSize } from './screenSizes';
import { TEST_LOGIN } from '../testLogin';

const DOUBLE_TAP_GAP_MS = 200;
const PAUSE_AHEAD_MS = 5000;

type Files = Parameters<FileChooser['setFiles']>[0];

/** A tour calls it at each screen and sheet, with its name. */
export type Stop = (name: string) => Promise<void>;

/** Works the preview by its accessible names, for tests, screenshots and benchmarks. */
export class PreviewUser {
  readonly page: Page;
  private devTools: CDPSession | undefined;

  constructor(page: Page) {
    this.page = page;
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  byId(testId: string | RegExp): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await (await this.whenTappable(this.button(name))).click();
  }

  /** Two taps on one spot 200 ms apart, whatever is there by the second. */
  async doubleTap(name: string | RegExp): Promise<void> {
    const button = await this.whenTappable(this.button(name));
    await button.hover();
    const { clock, mouse } = this.page;
    // The page's clock is stepped by hand, so that a slow machine does not stretch the gap.
    await clock.pauseAt((await this.page.evaluate(() => Date.now())) + PAUSE_AHEAD_MS);
    for (const gap of [DOUBLE_TAP_GAP_MS, 0]) {
      await mouse.down();
      await mouse.up();
      await this.page.waitForTimeout(DOUBLE_TAP_GAP_MS);
      await clock.runFor(gap);
    }
    await clock.resume();
  }

  async waitForShield(): Promise<void> {
    await this.page.waitForFunction('!document.querySelector("[data-testid=tap-shield]")');
  }

  /** A click would wait for the shield too, but in steps of half a second. */
  private async whenTappable(buttons: Locator): Promise<Locator> {
    await buttons.first().waitFor();
    await this.waitForShield();
    return buttons.first();
  }

  /** Gives the page a phone's size, with its status bar and home bar. */
  async holdPhone({ width, height, top, bottom }: ScreenSize): Promise<void> {
    await this.page.setViewportSize({ width, height });
    this.devTools ??= await this.page.context().newCDPSession(this.page);
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
  }

  async fill(values: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  async sees(...texts: (string | RegExp)[]): Promise<void> {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  /** Wholly on the screen, with no scrolling. */
  async seesInView(...texts: (string | RegExp)[]): Promise<void> {
    for (const text of texts) await expect(this.text(text).first()).toBeInViewport({ ratio: 0.99 });
  }

  async seesFigures(figures: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(figures)) {
      await expect(this.byId(`figure-${label}`)).toHaveText(label + value);
    }
  }

  async setUp(name = TEST_LOGIN.name): Promise<void> {
    const { password, phone } = TEST_LOGIN;
    await this.fill({
      Name: name,
      Password: password,
      'Confirm password': password,
      'Mobile number': phone,
    });
    await this.tap('Save');
    await this.button('Job Info').waitFor();
  }

  async unlock(password = TEST_LOGIN.password): Promise<void> {
    await this.button('Unlock').waitFor();
    await this.fill({ Password: password });
    await this.tap('Unlock');
  }

  /** From the Workers screen. */
  async addWorker(name: string, contact = ''): Promise<void> {
    await this.tap('Add worker');
    await this.fill({ Name: name, Contact: contact });
    await this.tap('Save');
    await this.button('Add worker').waitFor();
  }

  /** From Day Jobs. */
  async saveJob(name: string, income: string, details = ''): Promise<void> {
    await this.fill({ 'Job name': name, Details: details, Income: income });
    await this.tap('Add (Modify)');
    await this.byId('job-list').getByText(name, { exact: true }).first().waitFor();
  }

  async chooseWorker(name: string): Promise<void> {
    await this.tap('Worker');
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  /** From Job Participants. */
  async pay(worker: string, cost: string): Promise<void> {
    await this.chooseWorker(worker);
    await this.fill({ 'Labour cost': cost });
    await this.tap('Add (Modify)');
    await this.sees('Choose');
  }

  async pickFiles(button: string, files: Files): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(files);
  }

  async download(button: string): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
    const [file] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return {
      name: file.suggestedFilename(),
      mimeType: 'application/octet-stream',
      buffer: await readFile(await file.path()),
    };
  }

  /** A hidden tab is the preview's background. */
  async setVisibility(state: 'hidden' | 'visible'): Promise<void> {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}
