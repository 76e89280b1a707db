import type {AppDriver} from './appDriver';

const LONG_PRESS_MS = 800;

export async function openTilePicker({page}: AppDriver, tileLabel: RegExp) {
  await page.getByLabel(tileLabel).first().click({delay: LONG_PRESS_MS});
}

/** Changes the metric of a tile during a recording. */
export async function replaceTile(
  app: AppDriver,
  tileLabel: RegExp,
  metricLabel: string,
) {
  await openTilePicker(app, tileLabel);
  await app.fillField('Search metrics', metricLabel);
  await app.selectOption(metricLabel);
}
