import {expect} from '@playwright/test';
import {AppDriver} from './appDriver';

export function readLink(app: AppDriver) {
  return app.getText(/^http.*\/l\//).innerText();
}

/** Switches sharing on from Home, which opens the Live tracking screen. Returns the link. */
export async function startSharing(app: AppDriver) {
  await app.page.getByRole('switch', {name: 'Live tracking'}).click();
  return readLink(app);
}

/** Opens `url` in a second tab. */
export async function openViewerPage(app: AppDriver, url: string) {
  const page = await app.page.context().newPage();
  await page.goto(url);
  await expect(page.locator('body')).not.toHaveAttribute(
    'data-state',
    'loading',
  );
  return new AppDriver(page);
}

/** Starts a shared ride from Home, and opens its link and the Live tracking screen. */
export async function startSharedRide(app: AppDriver, durationS: number) {
  const viewer = await openViewerPage(app, await startSharing(app));
  await app.pressButton('Back');
  await app.recordActivity('Ride', durationS);
  await app.pressButton('Live tracking, on');
  await viewer.expectText('Live');
  return viewer;
}

/** Moves the clock of this page only; Playwright's clock would also move the app's. */
export function advancePageClock({page}: AppDriver, durationS: number) {
  return page.evaluate(offsetMs => {
    const getTimeMs = Date.now;
    Date.now = () => getTimeMs() + offsetMs;
  }, durationS * 1000);
}

export async function revokeLink(app: AppDriver) {
  await app.pressButton('Revoke');
  await app.pressButton('Revoke link');
}
