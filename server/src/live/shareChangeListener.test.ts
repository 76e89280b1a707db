import {
  openViewer,
  waitForTrackTimes,
} from '../../../__tests__/support/openViewer';
import {startServerProcess} from '../../../dev/server/serverProcess';
import {
  CAN_CREATE_CLUSTER,
  TemporaryCluster,
} from '../../../dev/server/temporaryCluster';
import {TestServer} from '../../../dev/server/testServer';
import {createBatch, createShare} from '../../__tests__/support/liveShares';

const describeWithCluster = CAN_CREATE_CLUSTER ? describe : describe.skip;

// Waits time out before the 20 s heartbeat, so only a notification can satisfy them.
describeWithCluster('a viewer on another server process', () => {
  const cluster = new TemporaryCluster();
  let riderServer: TestServer;
  let viewerServer;
  let share;
  let viewer;

  beforeAll(async () => {
    await cluster.setUp();
    riderServer = new TestServer({environment: {DATABASE_URL: cluster.url}});
    await riderServer.setUp();
    viewerServer = await startServerProcess(riderServer);
  });

  afterAll(async () => {
    await viewerServer.stopServer();
    await riderServer.tearDown();
    await cluster.tearDown();
  });

  beforeEach(async () => {
    share = await createShare(riderServer);
    viewer = await openViewer(`${viewerServer.url}/l/${share.token}`);
  });

  it('receives a point', async () => {
    await share.postBatch(createBatch([1000]));

    await waitForTrackTimes(viewer, [1000]);
  });

  it('receives every point after PostgreSQL restarts', async () => {
    await cluster.stopCluster();
    await cluster.startCluster();

    // The first point can precede the listener's reconnection; the second follows it.
    await share.postBatch(createBatch([1000])).expect(204);
    await waitForTrackTimes(viewer, [1000]);
    await share.postBatch(createBatch([2000]));
    await waitForTrackTimes(viewer, [1000, 2000]);
  });
});
