import type {TargetStatus} from '../../domain/workouts/targets';
import type {ColorName} from '../../theme/colors';

export const STATUS_COLORS: Record<TargetStatus, ColorName> = {
  under: 'primary',
  on: 'success',
  over: 'danger',
};
