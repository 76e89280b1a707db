import type {Route} from '../../../domain/routes/route';
import {useSettings} from '../../../hooks/useSettings';

/** A file rarely says what it is for, so an imported route follows the sport selected on Home. */
export function useRouteSport({routingProfile, source}: Route): 'ride' | 'run' {
  const [{sport}] = useSettings();
  const isRun =
    routingProfile === 'foot' || (source === 'gpx' && sport === 'run');
  return isRun ? 'run' : 'ride';
}
