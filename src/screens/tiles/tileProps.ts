import type {Size} from '../../domain/geo/projection';

/** A tile fills `size` and selects its own data from the store. */
export interface TileProps {
  metricKey: string;
  size: Size;
}
