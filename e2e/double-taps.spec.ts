import type {AppDriver} from './support/appDriver';
import {expect, test} from './support/fixtures';

/**
 * Presses a button, and returns the labels of the controls that then pass under the
 * finger. The page's clock is stepped, so that the machine's load cannot stretch a tap.
 */
async function listSecondTapTargets(app: AppDriver, name: string) {
  const {page} = app;
  const button = app.getButton(name);
  await button.click({trial: true});
  const {x, y, width, height} = await button.boundingBox();
  const point = [x + width / 2, y + height / 2];
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.click(...point);
  const labels = [];
  for (let elapsedMs = 0; elapsedMs < 240; elapsedMs += 20) {
    await page.clock.runFor(20);
    labels.push(
      await page.evaluate(
        position =>
          document.elementFromPoint(...position).closest('button, [role=tab]')
            ?.ariaLabel,
        point,
      ),
    );
  }
  return labels.filter(label => label && label !== name);
}

test.beforeEach(async ({app, page}) => {
  await page.clock.install();
  await app.openHome();
});

test('a double tap on Discard does not reach its confirmation', async ({
  app,
}) => {
  await app.recordActivity('Ride', 3);
  await app.holdButton('Finish');

  expect(await listSecondTapTargets(app, 'Discard activity')).toEqual([]);
});

test('a double tap in a sheet does not reach the screen below it', async ({
  app,
}) => {
  await app.recordActivity('Ride', 3);
  await app.holdButton('Finish');
  await app.pressButton('Discard activity');

  expect(await listSecondTapTargets(app, 'Cancel')).toEqual([]);
});

test('a double tap on Navigate does not reach Pause', async ({app}) => {
  await app.runControl('Open a GPX file from another app');

  expect(await listSecondTapTargets(app, 'Navigate')).toEqual([]);
});
