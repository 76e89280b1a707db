import {expect, test} from './support/fixtures';
import {dragAcrossChart, openDemoHistory} from './support/historyActions';

test.beforeEach(async ({app}) => {
  await openDemoHistory(app);
});

test('dragging across the charts moves the marker on the map', async ({
  app,
  page,
}) => {
  await app.pressButton(/Corvo Pass/);
  const charts = page.getByLabel('Position in the activity');
  const marker = page.getByLabel('Selected position').first();
  await dragAcrossChart(charts, 0.3, 0.1);
  const {x: initialX} = await marker.boundingBox();

  await dragAcrossChart(charts, 0.1, 0.5);

  await expect
    .poll(async () => (await marker.boundingBox()).x)
    .not.toBe(initialX);
});

test('dragging across the last chart pins a map with the marker', async ({
  app,
  page,
}) => {
  await app.pressButton(/Corvo Pass/);

  await dragAcrossChart(page.getByLabel('Cadence chart'), 0.1, 0.5);

  await expect(page.getByLabel('Selected position').nth(1)).toBeInViewport();
});

test('dragging the end handle to the middle keeps half of a ride', async ({
  app,
  page,
}) => {
  await app.pressButton(/Sweet spot/);
  await app.pressButton('Activity options');
  await app.pressButton('Trim start or end');

  await dragAcrossChart(
    page.getByLabel('Profile with start and end handles'),
    0.99,
    0.5,
  );

  await app.expectText(/^Keeps .* in 37:\d\d$/);
});
