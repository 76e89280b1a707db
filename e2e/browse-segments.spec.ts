import {expect, test} from './support/fixtures';
import {openSegments} from './support/segmentActions';

test.beforeEach(async ({app}) => {
  await app.openHome('Sign in with Plus');
  await openSegments(app);
});

test('a tap on a line opens its segment', async ({app, page}) => {
  await app.pressButton('Star Lido sprint');
  await app.selectOption('Starred');
  await app.getText('Corvo Pass').waitFor({state: 'hidden'});
  const line = page.getByTestId('map-line').last();

  // The line moves until the camera has fitted the one remaining segment.
  await expect(async () => {
    const {x, y} = await line.evaluate(path =>
      DOMPoint.fromPoint(path.getPointAtLength(path.getTotalLength() / 2))
        .matrixTransform(path.getScreenCTM())
        .toJSON(),
    );
    await page.mouse.click(x, y);

    await expect(app.getText('Ride · Public segment')).toBeVisible({
      timeout: 5000,
    });
  }).toPass();
});

test('connecting a service adds its times', async ({app}) => {
  await app.selectOption('Mine');

  await app.runControl('Connect Trailbook directly');

  await app.expectText('Best 6:28 · Recent 7:11');
});

test('connecting the only service removes the offer', async ({app}) => {
  await app.getButton('Connect account').waitFor();

  await app.runControl('Connect Trailbook directly');

  await expect(app.getButton('Connect account')).toBeHidden();
});
