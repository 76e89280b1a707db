import cadence from './cadence.json';
import device from './device.json';
import distance from './distance.json';
import elevation from './elevation.json';
import energy from './energy.json';
import estimatedPower from './estimatedPower.json';
import heartRate from './heartRate.json';
import map from './map.json';
import navigation from './navigation.json';
import pace from './pace.json';
import power from './power.json';
import segment from './segment.json';
import sensors from './sensors.json';
import speed from './speed.json';
import time from './time.json';
import weather from './weather.json';
import workout from './workout.json';

/** The label and description of each metric, by its key. */
export const metrics = {
  ...cadence,
  ...device,
  ...distance,
  ...elevation,
  ...energy,
  ...estimatedPower,
  ...heartRate,
  ...map,
  ...navigation,
  ...pace,
  ...power,
  ...segment,
  ...sensors,
  ...speed,
  ...time,
  ...weather,
  ...workout,
};
