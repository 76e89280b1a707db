import {expect, type Page} from '@playwright/test';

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
    await this.fillField('Weight', '72.5');
    await this.pressButton('Continue');
    await this.expectText('Before you set off');
    await this.pressButton('Continue');
    await expect(this.getButton('Start')).toBeVisible();
  }

  async runControl(label: string) {
    await this.page.evaluate(name => window.runControl(name), label);
  }

  /** Runs a control that reloads the page. */
  async restartApp(label = 'Restart the app') {
    await Promise.all([this.page.waitForEvent('load'), this.runControl(label)]);
  }

  async advanceTime(durationS: number) {
    await this.page.evaluate(
      seconds => window.simulation.advanceTime(seconds),
      durationS,
    );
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

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async holdButton(name: string) {
    await this.getButton(name).click({delay: 1500});
  }

  async selectOption(name: string | RegExp) {
    await this.page.getByRole('radio', {name, exact: true}).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', {name}).click();
  }

  async fillField(name: string, text: string) {
    await this.page.getByRole('textbox', {name, exact: true}).fill(text);
  }

  async closeSheet() {
    await this.page.mouse.click(5, 70);
    await expect(this.page.getByRole('dialog')).toBeHidden();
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
