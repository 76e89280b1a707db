import {dragElement, openDataScreens} from './support/dataScreenSteps';
import {expect, test} from './support/fixtures';

test('moves a tile by dragging it', async ({app}) => {
  await app.openHome();
  await openDataScreens(app);
  await app.pressButton(/^Overview/);

  await dragElement(
    app.getButton('Tile 5, Time'),
    app.getButton('Tile 2, Avg speed'),
  );

  await expect(app.getButton('Tile 2, Time')).toBeVisible();
  await app.pressButton('Done');
});

test('reorders screens by dragging one', async ({app}) => {
  await app.openHome();
  await openDataScreens(app);

  const source = app.getButton(/^Laps and totals/);
  const target = app.getButton(/^Overview/);
  // The list ignores a drag until it has measured its rows.
  await expect(async () => {
    await dragElement(source, target, 600);
    await expect
      .poll(
        async () =>
          (await source.boundingBox()).y < (await target.boundingBox()).y,
        {timeout: 3000},
      )
      .toBe(true);
  }).toPass();
  await app.pressButton('Options for Laps and totals');

  await expect(app.getButton('Move down')).toBeVisible();
  await expect(app.getButton('Move up')).toBeHidden();
});

test('changes a tile with a long press during a ride', async ({app}) => {
  await app.openHome();
  await app.recordActivity('Ride', 20);

  await app.page
    .getByLabel(/^Calories/)
    .first()
    .click({delay: 800});
  await app.fillField('Search metrics', 'gps');
  await app.selectOption('GPS accuracy');

  await app.expectLabel('GPS accuracy: 5 m');
});

test('truncates no text with 24 tiles on the smallest phone', async ({app}) => {
  await app.page.setViewportSize({width: 320, height: 568});
  await app.openHome();
  for (const control of ['Pro', 'Pair road sensors', 'Show 24 tiles']) {
    await app.runControl(control);
  }
  await app.recordActivity('Ride', 40);
  await app.expectLabel('Time: 0:40');

  const truncatedTexts = await app.page
    .locator('[aria-label*=": "] [dir=auto]')
    .evaluateAll(elements =>
      elements
        .filter(element => element.scrollWidth > element.clientWidth)
        .map(element => element.textContent),
    );

  expect(truncatedTexts).toEqual([]);
});
