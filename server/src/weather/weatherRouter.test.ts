import times from 'lodash/times';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';

describe('with a weather server', () => {
  const server = setUpTestServer();

  beforeEach(() => {
    server.advanceTime(3600);
    Object.assign(server.standIns.weather, {queries: [], isFailing: false});
  });

  function requestWeather(lat = 48.14, lon = 11.58) {
    return server.client.get('/weather').query({lat, lon});
  }

  it('returns the conditions in SI units without an account', async () => {
    expect((await requestWeather()).body).toMatchObject({
      temperatureC: 18,
      windSpeedMs: 4,
      windDirectionDeg: 315,
    });
  });

  it("passes on only the center of the position's cell", async () => {
    await requestWeather(-33.8688, 151.2093);

    expect(server.standIns.weather.queries).toMatchObject([
      {latitude: '-33.85', longitude: '151.2'},
    ]);
  });

  it.each([
    ['the same cell', 48.16, 1],
    ['the next cell', 48.18, 2],
  ])(
    'serves a second position in %s, at latitude %f, with %i fetches',
    async (_name, lat, expected) => {
      await requestWeather(48.14);

      await requestWeather(lat);

      expect(server.standIns.weather.queries).toHaveLength(expected);
    },
  );

  it('shares one fetch among concurrent requests', async () => {
    await Promise.all(times(10, () => requestWeather()));

    expect(server.standIns.weather.queries).toHaveLength(1);
  });

  it('fetches again after 10 minutes', async () => {
    await requestWeather();
    server.advanceTime(600);

    await requestWeather();

    expect(server.standIns.weather.queries).toHaveLength(2);
  });

  it('does not cache a failure', async () => {
    server.standIns.weather.isFailing = true;
    await requestWeather().expect(502);
    server.standIns.weather.isFailing = false;

    expect((await requestWeather()).status).toBe(200);
  });

  it('logs no coordinates', async () => {
    server.standIns.weather.isFailing = true;

    await requestWeather(48.15, 11.55);

    expect(server.logLines.join()).not.toMatch(/48\.15|11\.55/);
  });

  it.each(['', 'lat=48', 'lat=&lon=', 'lat=91&lon=0', 'lat=a&lon=0'])(
    'rejects the query "%s"',
    async query => {
      expect((await server.client.get(`/weather?${query}`)).status).toBe(400);
    },
  );
});

describe('without WEATHER_URL', () => {
  const server = setUpTestServer({environment: {WEATHER_URL: ''}});

  it('answers 503', async () => {
    expect((await server.client.get('/weather?lat=0&lon=0')).status).toBe(503);
  });
});
