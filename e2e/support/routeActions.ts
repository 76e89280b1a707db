import type {AppDriver} from './appDriver';
import {pickFiles} from './fileActions';

/** Imports `content` from the Routes tab. */
export async function importGpxFile(
  app: AppDriver,
  name: string,
  content: string | Buffer,
) {
  await pickFiles(app, 'Import GPX', [{name, buffer: Buffer.from(content)}]);
}

/** Adds the best match for `query` in the route builder. */
export async function addPlace(
  app: AppDriver,
  query: string,
  expectedName: RegExp,
) {
  await app.pressButton('Search for a place');
  await app.fillField('Place', query);
  await app.page
    .getByRole('dialog')
    .getByRole('button', {name: expectedName})
    .first()
    .click();
}
