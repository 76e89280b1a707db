import {expect, test} from './support/fixtures';

const INITIAL_TITLES = ['Warm-up', 'Threshold', 'Rest', 'Cool-down'];
const STEP_TITLE_PATTERN = new RegExp(`^(${INITIAL_TITLES.join('|')})$`);

/** The list ignores a press until it has measured its rows, and enlarges the row that it accepts. */
async function startDrag(page, handle) {
  const {width} = await handle.boundingBox();
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await handle.boundingBox()).width, {timeout: 2000})
      .toBeGreaterThan(1.01 * width);
  }).toPass();
}

function listTitlesFromTop(app) {
  return app
    .getText(STEP_TITLE_PATTERN)
    .evaluateAll(elements =>
      elements
        .sort(
          (first, second) =>
            first.getBoundingClientRect().top -
            second.getBoundingClientRect().top,
        )
        .map(element => element.textContent),
    );
}

/** Handles count in the order of the starter workout: warm-up, repeat, effort, rest, cool-down. */
async function reorderStep(app, handleIndex, offsetY) {
  const {mouse} = app.page;
  const handle = app.page.getByLabel('Reorder').nth(handleIndex);
  await startDrag(app.page, handle);
  const {x, y, width, height} = await handle.boundingBox();
  await mouse.move(x + width / 2, y + height / 2 + offsetY, {steps: 12});
  await expect.poll(() => listTitlesFromTop(app)).not.toEqual(INITIAL_TITLES);
  await mouse.up();
}

async function expectSavedOrder(app, expectedTitles) {
  await app.fillField('Name', 'Reordered');
  await app.pressButton('Save');
  await app.expectText('Start workout');
  await expect(app.getText(STEP_TITLE_PATTERN)).toHaveText(expectedTitles);
}

test.beforeEach(async ({app}) => {
  await app.openHome('Plus');
  await app.openTab('Training');
  await app.pressButton('Add a workout');
  await app.pressButton('New ride workout');
});

test('drags a step past a repeat group', async ({app}) => {
  await reorderStep(app, 0, 220);

  await expectSavedOrder(app, ['Threshold', 'Rest', 'Warm-up', 'Cool-down']);
});

test('drags a step inside a repeat group', async ({app}) => {
  await reorderStep(app, 2, 70);

  await expectSavedOrder(app, ['Warm-up', 'Rest', 'Threshold', 'Cool-down']);
});
