import { expect, type Locator, type Page } from '@playwright/test';

import type { AudioRoute } from '@/services/audio';

import type {} from '../../dev/browser/startApp';

const AUDIBLE_DURATION_MS = 300;

export const EARPHONES: AudioRoute = { kind: 'earphones', name: 'Earphones' };

/** One app instance. `page.evaluate` reaches its stand-ins and runtime through `window.yamabiko`. */
export class Phone {
  /** @param markerHz Identifies this phone's microphone signal in another phone's playback. */
  constructor(
    readonly page: Page,
    readonly name: string,
    readonly markerHz: number,
  ) {}

  /** Screens below the top of the stack stay in the page, so only visible elements count. */
  findText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  findButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async waitUntilStarted(): Promise<void> {
    await this.page.waitForFunction(() => 'yamabiko' in window);
  }

  /** Restarts the app with its stored data, as after a force-quit. */
  async relaunchApp(): Promise<void> {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  async getDeviceId(): Promise<string> {
    return this.page.evaluate(async () => (await window.yamabiko.runtime.api.getCredentials()).deviceId);
  }

  async setRoute(route: AudioRoute): Promise<void> {
    await this.page.evaluate((value) => window.yamabiko.audio.setRoute(value), route);
  }

  async setSignal(hasSignal: boolean): Promise<void> {
    await this.page.evaluate((value) => window.yamabiko.network.setSignal(value), hasSignal);
  }

  async setLocked(isLocked: boolean): Promise<void> {
    await this.page.evaluate((value) => window.yamabiko.appState.setForeground(!value), isLocked);
  }

  /** Feeds a test voice with this phone's marker to its microphone, or silence. */
  async setSpeaking(isSpeaking: boolean): Promise<void> {
    const source = isSpeaking ? this.markerHz : 'silence';
    await this.page.evaluate((value) => window.yamabiko.audio.setMicrophoneSource(value), source as number | 'silence');
  }

  async expectToHear(talker: Phone): Promise<void> {
    await this.clearPlayback();
    await expect
      .poll(() => this.measureHeardMs(talker), { message: `${this.name} hears ${talker.name}` })
      .toBeGreaterThan(AUDIBLE_DURATION_MS);
  }

  /** Lets audio already on its way play out, then listens for two seconds of playback. */
  async expectNotToHear(talker: Phone): Promise<void> {
    await this.collectPlayback(1500);
    await this.collectPlayback(2000);
    expect(await this.measureHeardMs(talker), `${this.name} does not hear ${talker.name}`).toBe(0);
  }

  private async clearPlayback(): Promise<void> {
    await this.page.evaluate(() => window.yamabiko.audio.clearPlayback());
  }

  private async collectPlayback(durationMs: number): Promise<void> {
    await this.clearPlayback();
    await this.page.waitForFunction(
      (sampleCount) => window.yamabiko.audio.getPlayback().length >= sampleCount,
      durationMs * 16,
      { polling: 100 },
    );
  }

  private measureHeardMs(talker: Phone): Promise<number> {
    return this.page.evaluate((markerHz) => window.yamabiko.measurePlayedToneMs(markerHz), talker.markerHz);
  }
}
