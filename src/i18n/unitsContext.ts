import {createContext, useContext} from 'react';
import type {UnitSystem} from '../domain/units';

export const UnitsContext = createContext<UnitSystem>('metric');

export function useUnits(): UnitSystem {
  return useContext(UnitsContext);
}
