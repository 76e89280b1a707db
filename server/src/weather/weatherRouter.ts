import {Router} from 'express';
import {positionSchema} from '../../../contract/geo';
import type {WeatherQuery, WeatherResponse} from '../../../contract/weather';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {parseInput} from '../http/parseInput';
import {limitByIpAddress, type RateLimit} from '../http/rateLimit';
import {fetchOpenMeteoWeather} from './fetchOpenMeteoWeather';
import {WeatherCache} from './weatherCache';

const WEATHER_REQUESTS_PER_IP_ADDRESS: RateLimit = {
  name: 'weatherRequestsPerIpAddress',
  maxRequestCount: 300,
  windowS: 60,
};

async function fetchWeather(
  {configuration, logger}: ServerDependencies,
  position: WeatherQuery,
): Promise<WeatherResponse> {
  if (configuration.WEATHER_URL === undefined) {
    throw new ApiError(503, 'weatherUnavailable', 'WEATHER_URL is not set', {
      'Retry-After': '3600',
    });
  }
  try {
    return await fetchOpenMeteoWeather(configuration.WEATHER_URL, position);
  } catch (error) {
    logger.warn({err: error}, 'Fetching the weather failed');
    throw new ApiError(502, 'weatherUnavailable', 'The weather server failed');
  }
}

export function createWeatherRouter(dependencies: ServerDependencies): Router {
  const cache = new WeatherCache(dependencies, center =>
    fetchWeather(dependencies, center),
  );
  const limitRate = limitByIpAddress(
    dependencies,
    WEATHER_REQUESTS_PER_IP_ADDRESS,
  );

  return Router().get('/weather', limitRate, async (request, response) => {
    const position = parseInput(positionSchema, request.query);
    response.json(await cache.getWeather(position));
  });
}
