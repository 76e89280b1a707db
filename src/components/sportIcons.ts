import type {Sport} from '../domain/sport';
import type {IconName} from './Icon';

export const SPORT_ICONS: Record<Sport, IconName> = {
  ride: 'bike',
  run: 'run',
  indoorRide: 'home-lightning-bolt-outline',
};
