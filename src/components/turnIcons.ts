import type {Turn} from '../../contract/geo';
import type {IconName} from './Icon';

export const TURN_ICONS: Record<Turn, IconName> = {
  straight: 'arrow-up',
  slightLeft: 'arrow-top-left',
  left: 'arrow-left-top',
  sharpLeft: 'arrow-bottom-left',
  slightRight: 'arrow-top-right',
  right: 'arrow-right-top',
  sharpRight: 'arrow-bottom-right',
  keepLeft: 'arrow-top-left',
  keepRight: 'arrow-top-right',
  uTurn: 'arrow-u-down-left',
  roundabout: 'rotate-left',
  ferry: 'ferry',
  arrive: 'flag-checkered',
};
