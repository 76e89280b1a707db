import type {Environment} from '../../server/src/configuration';
import {type MailInbox, startMailInbox} from './mailInbox';
import {startWeatherServer, type WeatherServer} from './weatherServer';

/** Local replacements for the outside services that the server calls. */
export type StandIns = {
  inbox: MailInbox;
  weather: WeatherServer;
};

export async function startStandIns(): Promise<StandIns> {
  return {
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
    MAIL_FROM: 'Switchback <sign-in@switchback.test>',
    SECRET_KEY: 'a-secret-key-for-development-only',
    SMTP_URL: standIns.inbox.url,
    WEATHER_URL: standIns.weather.url,
  };
}
