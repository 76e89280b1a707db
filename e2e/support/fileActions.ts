import {readFile} from 'node:fs/promises';
import type {AppDriver} from './appDriver';

/** Presses a button that opens the share sheet, and returns the shared file. */
export async function receiveFile(app: AppDriver, buttonName: string | RegExp) {
  const event = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  const download = await event;
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
  };
}

/** Presses a button that opens the document picker, and picks `files`. */
export async function pickFiles(app: AppDriver, buttonName: string, files) {
  const event = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (
    await event
  ).setFiles(
    files.map(file => ({...file, mimeType: 'application/octet-stream'})),
  );
}
