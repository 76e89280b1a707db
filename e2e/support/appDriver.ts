import {expect, type Locator, type Page} from '@playwright/test';

const SIMULATION_TIMEOUT_MS = 90_000;

/** Operates the preview as a user would, and the simulator as its panel does. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Opens a fresh install with simulated time frozen, after running `controls`. */
  async openApp(...controls: string[]) {
    const query = new URLSearchParams(
      ['Freeze', ...controls].map(label => ['control', label]),
    );
    await this.page.goto(`/app.html?${query}`);
  }

  /** Opens the app and completes onboarding. */
  async openHome(...controls: string[]) {
    await this.openApp(...controls);
    await this.submitOnboarding('72.5');
    await expect(this.getButton('Start')).toBeVisible();
  }

  /** Enters `weight` and requests the permissions. */
  async submitOnboarding(weight: string) {
    await this.fillField('Weight', weight);
    await this.pressButton('Continue');
    await this.expectText('Before you set off');
    await this.pressButton('Continue');
  }

  async runControl(label: string) {
    await this.page.evaluate(name => window.runControl(name), label);
  }

  /** Runs a control that reloads the page. */
  async restartApp(label = 'Restart the app') {
    const load = this.page.waitForEvent('load');
    // The page can unload before it reports the control's result.
    await this.page.evaluate(name => {
      window.runControl(name);
    }, label);
    await load;
  }

  async advanceTime(durationS: number) {
    await this.page.evaluate(
      seconds => window.simulation.advanceTime(seconds),
      durationS,
    );
  }

  /** Advances simulated time in steps of `stepS` until `locator` is visible. */
  async advanceUntilVisible(locator: Locator, stepS = 1) {
    await expect(async () => {
      await this.advanceTime(stepS);
      await expect(locator).toBeVisible({timeout: 1000});
    }).toPass({intervals: [0], timeout: SIMULATION_TIMEOUT_MS});
  }

  getField(name: string) {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  async expectText(text: string | RegExp) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  /** Tiles and statistics have labels such as "Distance: 5.39 km". */
  async expectLabel(label: string | RegExp) {
    await expect(
      this.page
        .getByLabel(label, {exact: true})
        .filter({visible: true})
        .first(),
    ).toBeVisible();
  }

  async expectSpeech(pattern: RegExp) {
    await expect
      .poll(() =>
        this.page.evaluate(() => window.simulation.device.speech.listTexts()),
      )
      .toContainEqual(expect.stringMatching(pattern));
  }

  async expectNoSheet() {
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Keeps `element` pressed until `waitForEffect` resolves. */
  async holdElement(element: Locator, waitForEffect: () => Promise<void>) {
    await element.hover();
    await this.page.mouse.down();
    await waitForEffect();
    await this.page.mouse.up();
  }

  /** Holds a button that disappears once its action runs. */
  async holdButton(name: string) {
    const button = this.getButton(name);
    await this.holdElement(button, () => expect(button).toBeHidden());
  }

  async selectOption(name: string | RegExp) {
    await this.page.getByRole('radio', {name, exact: true}).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', {name}).click();
  }

  async fillField(name: string, text: string) {
    await this.getField(name).fill(text);
  }

  async closeSheet() {
    await this.page.mouse.click(5, 70);
    await this.expectNoSheet();
  }

  async swipeLeft() {
    await this.page.mouse.move(300, 300);
    await this.page.mouse.down();
    await this.page.mouse.move(60, 300, {steps: 8});
    await this.page.mouse.up();
  }

  /** Starts from Home with the selected sport. `control` sets the speed. */
  async recordActivity(control: 'Ride' | 'Run', durationS: number) {
    await this.runControl(control);
    await this.pressButton('Start');
    await this.advanceTime(durationS);
  }

  async saveActivity(name: string) {
    await this.holdButton('Finish');
    await this.fillField('Name', name);
    await this.pressButton('Save activity');
    await expect(this.getButton(new RegExp(name))).toBeVisible();
  }
}
