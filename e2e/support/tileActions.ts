import type {AppDriver} from './appDriver';

export async function openTilePicker(app: AppDriver, tileLabel: RegExp) {
  await app.holdElement(app.page.getByLabel(tileLabel).first(), () =>
    app.getField('Search metrics').waitFor(),
  );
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
