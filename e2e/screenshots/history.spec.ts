import type {AppDriver} from '../support/appDriver';
import {captureScreen, DENSE_VARIANTS} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {dragAcrossChart, openDemoHistory} from '../support/historyActions';
import {LONG_NAME, selectImperialUnits} from '../support/screenStates';
import {stallStorageReads} from '../support/stallStorageReads';

/** Leaves room for the header above `text`. */
async function scrollToText(app: AppDriver, text: string) {
  await app
    .getText(text)
    .first()
    .evaluate(element => {
      element.style.scrollMarginTop = '140px';
      element.scrollIntoView();
    });
}

test('history without activities', async ({app}) => {
  await app.openHome();
  await app.runControl('Fail storage reads');
  await app.openTab('History');
  await captureScreen(app, 'history/error');
  await app.runControl('Repair the storage');
  await app.pressButton('Retry');
  await captureScreen(app, 'history/empty');
});

test('history while it loads', async ({app}) => {
  await app.openHome();
  await stallStorageReads(app);
  await app.openTab('History');
  await captureScreen(app, 'history/loading');
});

test('history list', async ({app}) => {
  await openDemoHistory(app, 'Load a demo history');
  await captureScreen(app, 'history/list', DENSE_VARIANTS);
  await app.selectOption('Month');
  await app.page.getByLabel('Totals chart').click({position: {x: 290, y: 40}});
  await captureScreen(app, 'history/monthly-totals');
  await app.pressButton('Search activities');
  await app.fillField('Name or notes', 'hairpins');
  await captureScreen(app, 'history/search');
  await app.fillField('Name or notes', 'velodrome');
  await captureScreen(app, 'history/no-matches');
  await app.pressButton('Close search');

  await app.runControl('Pro');
  await app.pressButton('Trends');
  await app.expectText('Fitness and form');
  await captureScreen(app, 'history/fitness', DENSE_VARIANTS);
  await scrollToText(app, 'Power curve');
  await captureScreen(app, 'history/power-curve', DENSE_VARIANTS);
  await scrollToText(app, 'Pace curve');
  await captureScreen(app, 'history/pace-curve', ['small']);
  await app.runControl('Free');
  await captureScreen(app, 'history/trends-locked');
});

test('trends without data', async ({app}) => {
  await app.openHome();
  await app.recordActivity('Ride', 30);
  await app.saveActivity('Around the block');
  await app.runControl('Pro');
  await app.openTab('History');
  await app.getButton('Trends').waitFor();
  await app.runControl('Fail storage reads');
  await app.pressButton('Trends');
  await app.expectText('Trends could not be loaded');
  await captureScreen(app, 'history/trends-error');
  await app.runControl('Repair the storage');
  await app.pressButton('Retry');
  await app.expectText('No training load yet');
  await captureScreen(app, 'history/trends-empty');
});

test('trends while they load', async ({app}) => {
  await openDemoHistory(app);
  await app.runControl('Pro');
  await app.getButton('Trends').waitFor();
  await stallStorageReads(app);
  await app.pressButton('Trends');
  await captureScreen(app, 'history/trends-loading');
});

test('an indoor ride of one second without sensors', async ({app}) => {
  await app.openHome();
  await app.selectOption(/Indoor/);
  await app.recordActivity('Ride', 1);
  await app.saveActivity('Spin');
  await app.pressButton(/^Spin/);
  await app.expectText('Charts');
  await captureScreen(app, 'history/no-readings');
  await app.pressButton('Activity options');
  await app.pressButton('Trim start or end');
  await captureScreen(app, 'history/trim-too-short');
});

test('an analysis that cannot be stored', async ({app}) => {
  await openDemoHistory(app);
  await app.page.evaluate(async () => {
    const {database, logger} = window.simulation.device;
    await database.execute('DELETE FROM analyses');
    logger.areErrorsExpected = true;
    database.isDiskFull = true;
    database.writeLatencyMs = 1000;
  });
  await app.pressButton(/Sweet spot/);
  await app.expectText('Preparing your charts');
  await captureScreen(app, 'history/analysis-loading');
  await app.advanceUntilVisible(app.getButton('Retry'));
  await captureScreen(app, 'history/analysis-error');
});

test('ride detail', async ({app}) => {
  await openDemoHistory(app);
  await app.pressButton(/Corvo Pass/);
  await dragAcrossChart(
    app.page.getByLabel('Position in the activity'),
    0.1,
    0.3,
  );
  await app.page.mouse.wheel(0, -1000);
  await captureScreen(app, 'history/detail', DENSE_VARIANTS);
  for (const panel of ['Charts', 'Zones', 'Splits', 'Stats']) {
    await app.selectOption(panel);
    await scrollToText(app, 'Charts');
    await captureScreen(app, `history/${panel.toLowerCase()}`, DENSE_VARIANTS);
  }
  await app.selectOption('Charts');
  await scrollToText(app, 'Charts');
  await dragAcrossChart(app.page.getByLabel('Heart rate chart'), 0.3, 0.5);
  await captureScreen(app, 'history/scrubbing');
  await scrollToText(app, 'Best efforts');
  await captureScreen(app, 'history/best-efforts', DENSE_VARIANTS);
  await scrollToText(app, 'Radar');
  await captureScreen(app, 'history/radar-and-weather');
  await app.selectOption('Splits');
  await app.pressButton(/^Show all/);
  await captureScreen(app, 'history/all-splits');
});

test('run and indoor ride detail', async ({app}) => {
  await openDemoHistory(app);
  await app.pressButton(/Evening run/);
  await captureScreen(app, 'history/run');
  await app.pressButton('Back');
  await app.pressButton(/Sweet spot/);
  await captureScreen(app, 'history/indoor-ride');
  await app.selectOption('Splits');
  await captureScreen(app, 'history/laps');
  await app.pressButton('Back');
  await app.runControl('Fail storage reads');
  await app.pressButton(/Evening run/);
  await captureScreen(app, 'history/detail-error');
  await stallStorageReads(app);
  await app.pressButton('Retry');
  await captureScreen(app, 'history/detail-loading');
});

test('a long name in imperial units', async ({app}) => {
  await openDemoHistory(app);
  await selectImperialUnits(app);
  await app.openTab('History');
  await app.pressButton(/Corvo Pass/);
  await app.pressButton('Activity options');
  await app.pressButton('Edit activity');
  await app.fillField('Name', LONG_NAME);
  await app.pressButton('Save');
  await app.expectText('Charts');
  await captureScreen(app, 'history/imperial-detail', ['small']);
  await app.pressButton('Back');
  await captureScreen(app, 'history/imperial-list', ['small']);
});

test('changing an activity', async ({app}) => {
  await openDemoHistory(app);
  await app.pressButton(/Lunch ride/);
  await scrollToText(app, 'Charts');
  await captureScreen(app, 'history/estimate-locked');
  await app.runControl('Plus');
  await app.pressButton('Add estimated power');
  await captureScreen(app, 'history/estimate-setup', DENSE_VARIANTS);
  await app.pressButton('Estimate power');
  await app.expectText('Recalculate');
  await scrollToText(app, 'Charts');
  await captureScreen(app, 'history/estimate');

  await app.pressButton('Activity options');
  await captureScreen(app, 'history/menu');
  await app.pressButton('Edit activity');
  await captureScreen(app, 'history/edit');
  await app.pressButton('Back');
  await app.pressButton('Activity options');
  await app.pressButton('Save as a route');
  await captureScreen(app, 'history/save-route');
  await app.closeSheet();
  await app.pressButton('Activity options');
  await app.pressButton('Delete');
  await captureScreen(app, 'history/delete');
  await app.pressButton('Cancel');
  await app.pressButton('Activity options');
  await app.pressButton('Trim start or end');
  await dragAcrossChart(
    app.page.getByLabel('Profile with start and end handles'),
    0.99,
    0.7,
  );
  await captureScreen(app, 'history/trim', DENSE_VARIANTS);
  await app.pressButton('Trim');
  await captureScreen(app, 'history/trim-confirmation');
});
