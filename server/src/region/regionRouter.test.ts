import {setUpDemoRegionServer} from '../../../__tests__/support/setUpDemoRegionServer';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {GEO_PATHS} from '../../../contract/geo';
import {exhaustRateLimits} from '../../__tests__/support/exhaustRateLimits';

describe('with a region', () => {
  const server = setUpDemoRegionServer();

  it('describes it, centered on its town', async () => {
    const {body} = await server.client.get(GEO_PATHS.region);

    expect(body).toEqual({
      name: 'Runa Valley',
      bbox: [10.3, 46.36, 10.7, 46.64].map(degrees =>
        expect.closeTo(degrees, 1),
      ),
      center: {lat: expect.closeTo(46.5), lon: expect.closeTo(10.5)},
      hasElevation: true,
    });
  });

  it('refuses a request past the rate limit', async () => {
    await server.client.get(GEO_PATHS.region);
    await exhaustRateLimits(server);

    expect((await server.client.get(GEO_PATHS.region)).status).toBe(429);
  });
});

describe('without a region', () => {
  const server = setUpTestServer();

  it.each(['/region', '/places?query=Sarnau', '/tiles/light/12/2167/1448.png'])(
    'answers %s with 503 that names the cause',
    async path => {
      const {body} = await server.client.get(path).expect(503);

      expect(body.error.message).toContain('No region is imported');
    },
  );
});
