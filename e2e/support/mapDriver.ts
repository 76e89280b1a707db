import {expect} from '@playwright/test';
import type {AppDriver} from './appDriver';

/** Returns the address of each tile that has loaded on the visible map. Stored tiles have `data:` addresses. */
export function listLoadedTiles({page}: AppDriver) {
  return page
    .getByTestId('map-tile')
    .filter({visible: true})
    .locator('img')
    .evaluateAll(images =>
      images
        .filter(image => image.naturalWidth === 512)
        .map(image => image.src),
    );
}

export async function waitForTiles(app: AppDriver) {
  const tiles = app.page.getByTestId('map-tile').filter({visible: true});
  await expect
    .poll(
      async () => (await listLoadedTiles(app)).length / (await tiles.count()),
    )
    .toBeGreaterThan(0.7);
}

export async function openDemoRoute(app: AppDriver, name: string) {
  await app.runControl('Add demo routes');
  await app.openTab('Routes');
  await app.page.getByText(name, {exact: true}).click();
}

export async function startRouteDownload(app: AppDriver) {
  await app.pressButton(/^Download offline area/);
  await app.pressButton('Download');
}

export async function waitForDownload(app: AppDriver) {
  await expect(app.getText(/MB · saved/)).toBeVisible({timeout: 90_000});
}

/** The map is on the last of the three default data screens. */
export async function openMapPage(app: AppDriver) {
  await app.pressButton('Next data screen');
  await app.pressButton('Next data screen');
  await expect(app.getButton('Mute the voice')).toBeInViewport({ratio: 1});
}
