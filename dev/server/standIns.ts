import type {Environment} from '../../server/src/configuration';
import {
  createServiceConfiguration,
  type FitnessServiceServer,
  startFitnessService,
} from './fitnessService/fitnessService';
import {type MailInbox, startMailInbox} from './mailInbox';
import {startWeatherServer, type WeatherServer} from './weatherServer';

/** Local replacements for the outside services that the server calls. */
export type StandIns = {
  fitnessService: FitnessServiceServer;
  inbox: MailInbox;
  weather: WeatherServer;
};

export async function startStandIns(): Promise<StandIns> {
  return {
    fitnessService: await startFitnessService(),
    inbox: await startMailInbox(),
    weather: await startWeatherServer(),
  };
}

export async function stopStandIns(standIns: StandIns): Promise<void> {
  await Promise.all(
    Object.values(standIns).map(standIn => standIn.stopServer()),
  );
}

/** Returns the variables that point a server at `standIns`. */
export function createDevEnvironment(standIns: StandIns): Environment {
  return {
    FITNESS_SERVICES: JSON.stringify([
      createServiceConfiguration(standIns.fitnessService),
    ]),
    MAIL_FROM: 'Switchback <sign-in@switchback.test>',
    SECRET_KEY: 'a-secret-key-for-development-only',
    SMTP_URL: standIns.inbox.url,
    WEATHER_URL: standIns.weather.url,
  };
}
