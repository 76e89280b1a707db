import {
  dragElement,
  startRowDrag,
  movePointerTo,
  openDataScreens,
} from './support/dataScreenActions';
import {expect, test} from './support/fixtures';
import {openTilePicker} from './support/tileActions';

const ROW_HEIGHT = 88;

async function expectAbove(upperRow, lowerRow) {
  await expect
    .poll(
      async () =>
        (await lowerRow.boundingBox()).y - (await upperRow.boundingBox()).y,
    )
    .toBeGreaterThan(ROW_HEIGHT / 2);
}

test('moves a tile by dragging it', async ({app}) => {
  await app.openHome();
  await openDataScreens(app);
  await app.pressButton(/^Overview/);

  await dragElement(
    app.getButton('Tile 5, Time'),
    app.getButton('Tile 2, Avg speed'),
  );

  await expect(app.getButton('Tile 2, Time')).toBeVisible();
});

test('reorders screens by dragging one', async ({app}) => {
  await app.openHome();
  await openDataScreens(app);

  const source = app.getButton(/^Laps and totals/);
  const target = app.getButton(/^Overview/);
  await startRowDrag(source);
  await movePointerTo(target);
  await expectAbove(source, target);
  await app.page.mouse.up();
  await app.pressButton('Options for Laps and totals');

  await expect(app.getButton('Move down')).toBeVisible();
  await expect(app.getButton('Move up')).toBeHidden();
});

test('scrolls a long list while a screen is dragged to its end', async ({
  app,
}) => {
  await app.openHome('Plus');
  await openDataScreens(app);
  for (let copyCount = 0; copyCount < 8; copyCount++) {
    await app.pressButton('Options for Laps and totals');
    await app.pressButton('Duplicate');
  }
  const firstRow = app.getButton(/^Overview/);

  await startRowDrag(firstRow);
  await movePointerTo(app.getButton('Add screen'));
  await expectAbove(app.getButton(/^Map and charts/), firstRow);
  await app.page.mouse.up();

  await app.pressButton('Options for Overview');
  await expect(app.getButton('Move up')).toBeVisible();
  await expect(app.getButton('Move down')).toBeHidden();
});

test('changes a tile with a long press during a ride', async ({app}) => {
  await app.openHome();
  await app.recordActivity('Ride', 20);

  await openTilePicker(app, /^Calories/);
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
