import {createLakeLoop} from '../../dev/region/demoTracks';
import {pickFiles} from '../support/fileActions';
import {expect, test} from '../support/fixtures';
import {createRideFile, formatTrack} from '../support/gpxFiles';
import {openViewerPage, readLink} from '../support/liveTrackingActions';
import {
  openMapPage,
  startRouteDownload,
  waitForDownload,
  waitForTiles,
} from '../support/mapDriver';
import {importGpxFile} from '../support/routeActions';
import {pairSensor} from '../support/sensorActions';
import {purchasePlus} from '../support/signIn';

// The segment "Lido sprint" covers meters 900 to 1,900 of this track.
const TRACK = createLakeLoop();

test('a road cyclist races a segment on an imported route while sharing live', async ({
  app,
}) => {
  test.slow();

  await test.step('pair the sensors', async () => {
    await app.openHome();
    await app.pressButton('Sensors');
    await pairSensor(app, 'Power pedals 884');
    await pairSensor(app, 'RTL515 30417');
  });

  await test.step('subscribe for radar alerts', async () => {
    await app.pressButton('Get alerts with Plus');
    await purchasePlus(app);
    await expect(app.getText('Radar alerts are off')).toBeHidden();
    await app.pressButton('Back');
  });

  await test.step('import a slower ride to race against', async () => {
    await app.openTab('History');
    const file = createRideFile(TRACK, {speedMs: 8, durationS: 260});
    await pickFiles(app, 'Import FIT or GPX files', [file]);
    await app.expectText('1 activity imported');
    await app.pressButton('Done');
  });

  await test.step('look up the time to beat', async () => {
    await app.openTab('Routes');
    await app.selectOption('Segments');
    // About 1 km at 8 m/s.
    await app.advanceUntilVisible(
      app.getButton(/^Lido sprint.*Best (1:5|2:0)/),
    );
  });

  await test.step('import the route with its map', async () => {
    await app.selectOption('Routes');
    await importGpxFile(app, 'lake.gpx', `<gpx>${formatTrack(TRACK)}</gpx>`);
    await app.pressButton('Allow');
    await app.expectText(/Turns with street names/);
    await startRouteDownload(app);
    await waitForDownload(app);
  });

  const viewer = await test.step('set off with live tracking', async () => {
    await app.runControl('Ride');
    await app.pressButton('Navigate');
    await app.pressButton('Live tracking');
    await app.pressButton('Start sharing');
    const link = await readLink(app);
    await app.pressButton('Back');
    return openViewerPage(app, link);
  });

  await test.step('follow the route', async () => {
    await app.advanceTime(30);
    await app.expectSpeech(/^Following the route/);
    await app.expectLabel(/^Power 3 s: \d+ W/);
    await viewer.expectText('32.4 km/h');
  });

  await test.step('be warned of a car', async () => {
    await app.runControl('Send a car');
    await app.advanceTime(2);
    await app.expectLabel('Car behind');
  });

  await test.step('race the segment', async () => {
    await app.advanceTime(45);
    await app.expectText('Starts in');
    await app.advanceTime(55);
    await app.expectText('Ahead of best');
    await app.advanceTime(90);
    await app.expectSpeech(/^Lido sprint finished .* A new best/);
  });

  await test.step('read the map without a connection', async () => {
    await app.runControl('Go offline');
    await openMapPage(app);
    await waitForTiles(app);
    await app.runControl('Go online');
  });

  await test.step('review the ride', async () => {
    await app.saveActivity('Lake ride');
    await app.pressButton(/^Lake ride/);
    // 221 s at 9 m/s.
    await app.expectLabel('Distance: 1.99 km');
    await app.expectLabel('Power chart');
    await app.expectLabel('Cars passed: 1');
    await app.pressButton(/^Lido sprint/);
    await app.expectLabel('Efforts: 2');
  });
});
