import {expect, type Locator} from '@playwright/test';
import type {AppDriver} from './appDriver';

/** A lifted row is 3% wider. */
const MIN_DRAG_SCALE = 1.029;

export async function openDataScreens(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton(/Data screens/);
}

export async function movePointerTo(target: Locator) {
  const {x, y, width, height} = await target.boundingBox();
  await target.page().mouse.move(x + width / 2, y + height / 2, {steps: 20});
}

export async function dragElement(source: Locator, target: Locator) {
  const {mouse} = source.page();
  await source.hover();
  await mouse.down();
  await movePointerTo(target);
  await mouse.up();
}

/** Holds a row of the data screen list until it is lifted. The pointer stays down. */
export async function startRowDrag(row: Locator) {
  // The list ignores a drag until it has measured its rows and positioned them absolutely.
  await expect(
    row.locator(
      'xpath=ancestor::*[position() <= 4][contains(@style, "absolute")]',
    ),
  ).toBeAttached();
  await row.hover();
  const {width} = await row.boundingBox();
  await row.page().mouse.down();
  await expect
    .poll(async () => (await row.boundingBox()).width / width)
    .toBeGreaterThan(MIN_DRAG_SCALE);
}
