import type {Locator} from '@playwright/test';
import type {AppDriver} from './appDriver';

export async function openDataScreens(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton(/Data screens/);
}

/** Holds the center of `source` for `holdMs`, then drags it to the center of `target`. */
export async function dragElement(
  source: Locator,
  target: Locator,
  holdMs = 0,
) {
  const page = source.page();
  await source.hover();
  const {x, y, width, height} = await target.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + width / 2, y + height / 2, {steps: 20});
  await page.mouse.up();
}
