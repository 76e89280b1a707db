import type {MapSource} from '../components/map/mapContent';

const BLANK_GRID: MapSource = {kind: 'tiles', locateTile: () => undefined};

export function useMapSource(): MapSource {
  return BLANK_GRID;
}
