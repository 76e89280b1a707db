import {expect} from '@playwright/test';
import type {AppDriver} from './appDriver';

/** The scan results are virtualized, so a later row exists only after a scroll. */
export async function scrollToDevice(app: AppDriver, name: string) {
  await expect(async () => {
    await app.advanceTime(1);
    await app.getText(/^Wake a sensor/).scrollIntoViewIfNeeded();
    await expect(app.getButton(`Pair ${name}`)).toBeVisible({timeout: 1000});
  }).toPass();
}

/** Pairs a device from the scan results on the Sensors screen. */
export async function pairSensor(app: AppDriver, name: string) {
  await scrollToDevice(app, name);
  await app.pressButton(`Pair ${name}`);
  await app.advanceUntilVisible(app.getButton(new RegExp(`^${name} `)));
}
