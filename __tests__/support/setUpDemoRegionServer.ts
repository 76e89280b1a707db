import {installDemoRegion} from '../../dev/region/installDemoRegion';
import {setUpTestServer} from './setUpTestServer';

/** The first test run on a checkout also builds the region. */
const BUILD_TIMEOUT_MS = 300_000;

/** Like `setUpTestServer`, with routing, tiles and places of the demo region. */
export function setUpDemoRegionServer() {
  const server = setUpTestServer();
  beforeAll(
    () => installDemoRegion(server.dependencies.database),
    BUILD_TIMEOUT_MS,
  );
  return server;
}
