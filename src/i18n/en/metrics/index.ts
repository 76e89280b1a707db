import distance from './distance.json';
import elevation from './elevation.json';
import energy from './energy.json';
import pace from './pace.json';
import speed from './speed.json';
import time from './time.json';

/** The label and description of each metric, by its key. */
export const metrics = {
  ...distance,
  ...elevation,
  ...energy,
  ...pace,
  ...speed,
  ...time,
};
