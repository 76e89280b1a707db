import {expect, test} from './support/fixtures';
import {openMapPage} from './support/mapDriver';

const getRiderX = async page =>
  (await page.getByLabel('Your position').boundingBox()).x;

async function measureTrackSize(page) {
  const {width, height} = await page.evaluate(() =>
    document
      .querySelector('[data-testid=map-line]')
      .getBoundingClientRect()
      .toJSON(),
  );
  return Math.hypot(width, height);
}

async function spreadFingers(page, gaps: number[]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, gap] of gaps.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-0.5, 0.5].map((side, id) => ({
        id,
        x: 195 + side * gap,
        y: 260,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test.beforeEach(async ({app}) => {
  await app.openHome();
  await app.recordActivity('Ride', 60);
  await openMapPage(app);
});

test('a swipe across the following map turns the page', async ({app, page}) => {
  await page.mouse.move(60, 260);
  await page.mouse.down();
  await page.mouse.move(300, 260, {steps: 8});
  await page.mouse.up();

  await expect(app.getButton('Mute the voice')).toBeHidden();
});

test('a swipe pans the map after Move the map', async ({app, page}) => {
  await app.pressButton('Move the map');
  const initialX = await getRiderX(page);

  await app.swipeLeft();

  await expect.poll(() => getRiderX(page)).toBeLessThan(initialX - 180);
  await expect(app.getButton('Follow my position')).toBeInViewport();
});

test('a double tap zooms in', async ({page}) => {
  const initialSize = await measureTrackSize(page);

  await page.mouse.dblclick(120, 260, {delay: 30});

  await expect
    .poll(() => measureTrackSize(page))
    .toBeGreaterThan(initialSize * 1.6);
});

test('Move the map keeps the zoom', async ({app, page}) => {
  const initialSize = await measureTrackSize(page);
  const measureScale = async () => (await measureTrackSize(page)) / initialSize;
  await page.mouse.dblclick(120, 260, {delay: 30});
  await expect.poll(measureScale).toBeCloseTo(2, 1);

  await app.pressButton('Move the map');
  await page.mouse.dblclick(120, 260, {delay: 30});

  await expect.poll(measureScale).toBeCloseTo(4, 1);
});

test('a pinch zooms in', async ({page}) => {
  const initialSize = await measureTrackSize(page);

  await spreadFingers(
    page,
    [60, 70, 80, 90, 100, 110, 130, 160, 200, 240, 280],
  );

  await expect
    .poll(() => measureTrackSize(page))
    .toBeGreaterThan(initialSize * 1.6);
});
