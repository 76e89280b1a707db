import {expect, test} from './support/fixtures';

const INITIAL_TITLES = ['Warm-up', 'Threshold', 'Rest', 'Cool-down'];
const STEP_TITLE_PATTERN = new RegExp(`^(${INITIAL_TITLES.join('|')})$`);

/** Handles count in the order of the starter workout: warm-up, repeat, effort, rest, cool-down. */
async function dragHandle(page, handleIndex, offsetY) {
  const handle = page.getByLabel('Reorder').nth(handleIndex);
  await handle.hover();
  const {x, y, width, height} = await handle.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(x + width / 2, y + height / 2 + offsetY, {steps: 12});
  await page.waitForTimeout(300);
  await page.mouse.up();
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

/** The list ignores a drag until it has measured its rows, so this repeats until one moves. */
async function reorderStep(app, handleIndex, offsetY) {
  await expect(async () => {
    await dragHandle(app.page, handleIndex, offsetY);
    expect(await listTitlesFromTop(app)).not.toEqual(INITIAL_TITLES);
  }).toPass();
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
