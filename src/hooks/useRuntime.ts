import {createContext, useContext} from 'react';
import type {Runtime} from '../controllers/createRuntime';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === undefined) {
    throw new Error('useRuntime must be called inside RuntimeContext');
  }
  return runtime;
}
