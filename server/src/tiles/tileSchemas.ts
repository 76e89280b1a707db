import {number, object, string} from 'yup';
import {
  MAP_THEMES,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
} from '../../../contract/tiles';

export const tileIndexSchema = number().integer().min(0).required();

export const tileSchema = object({
  theme: string().oneOf(MAP_THEMES).required(),
  zoom: number().integer().min(MIN_TILE_ZOOM).max(MAX_TILE_ZOOM).required(),
  x: tileIndexSchema,
  y: tileIndexSchema,
});
