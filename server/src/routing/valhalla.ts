import path from 'node:path';
import merge from 'lodash/merge';
import {loadEngine} from '../region/loadEngine';
import baseConfiguration from './valhallaDefaults.json';

const PACKAGE_NAME = '@valhallajs/valhallajs';

// The fields that the server reads: https://valhalla.github.io/valhalla/api/turn-by-turn/api-reference/
export interface Maneuver {
  type: number;
  begin_shape_index: number;
  /** Present if the way has other names at the turn than further on. */
  begin_street_names?: string[];
  street_names?: string[];
  roundabout_exit_count?: number;
}

export interface Leg {
  /** A polyline with 6 decimals. */
  shape: string;
  maneuvers: Maneuver[];
  elevation?: number[];
}

export interface Directions {
  trip: {legs: Leg[]};
  /** Map matching returns the sections after each gap here. */
  alternates?: Directions[];
}

export interface Actor {
  route(request: object): Promise<Directions>;
  traceRoute(request: object): Promise<Directions>;
}

interface ValhallaConfiguration {
  additional_data: {elevation: string};
}

export const SHAPE_PRECISION = 6;

function loadValhalla(): {Actor: new (configuration: object) => Actor} {
  return loadEngine(PACKAGE_NAME);
}

export function createValhallaConfiguration(
  regionDirectory: string,
): ValhallaConfiguration {
  return merge({}, baseConfiguration, {
    additional_data: {elevation: path.join(regionDirectory, 'elevation')},
    mjolnir: {
      admin: path.join(regionDirectory, 'admins.sqlite'),
      tile_dir: path.join(regionDirectory, 'graph'),
    },
  });
}

/** Routing fails once any actor of the process is garbage-collected, so none is released. */
const actorsByDirectory = new Map<string, Actor>();

export function getActor(regionDirectory: string): Actor {
  const actor =
    actorsByDirectory.get(regionDirectory) ??
    new (loadValhalla().Actor)(createValhallaConfiguration(regionDirectory));
  actorsByDirectory.set(regionDirectory, actor);
  return actor;
}

export function getValhallaToolPath(toolName: string): string {
  // Loading reports an absent package or an unsupported platform with its cause.
  loadValhalla();
  return path.join(
    path.dirname(require.resolve(PACKAGE_NAME)),
    process.platform,
    process.arch,
    toolName,
  );
}
