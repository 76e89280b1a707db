import noop from 'lodash/noop';
import {createContext} from 'react';
import type {ChartPoint} from '../../../domain/analysis/chartSeries';

interface ScrubState {
  /** Absent until the user touches a chart. */
  point?: ChartPoint;
  setPoint(point: ChartPoint): void;
}

export const ScrubContext = createContext<ScrubState>({setPoint: noop});
