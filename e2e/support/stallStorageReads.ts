import type {AppDriver} from './appDriver';

/** Keeps every later database read pending, so that screens stay in their loading state. */
export async function stallStorageReads({page}: AppDriver) {
  await page.evaluate(() => {
    window.simulation.device.database.execute = () => new Promise(() => {});
  });
}
