import {useEffect, useRef, useState} from 'react';
import {CancellationError, type TaskOptions} from '../device/runTask';

export interface ProgressProps {
  isOpen: boolean;
  fraction: number;
  onCancel(): void;
}

interface Progress {
  /** Resolves to `undefined` if the user cancels `work`; other errors reject. */
  runWithProgress<Result>(
    work: (options: Required<TaskOptions>) => Promise<Result>,
  ): Promise<Result | undefined>;
  /** Spread onto a `ProgressSheet`. */
  progressProps: ProgressProps;
}

/** Tracks long work that the user can cancel. Unmounting or starting other work cancels it too. */
export function useProgress(): Progress {
  const [percent, setPercent] = useState<number>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelWork(): void {
    controllerRef.current?.abort();
    setPercent(undefined);
  }

  const runWithProgress: Progress['runWithProgress'] = async work => {
    cancelWork();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    const updatePercent = (value?: number): void => {
      if (!signal.aborted) {
        setPercent(value);
      }
    };
    updatePercent(0);
    try {
      return await work({
        signal,
        onProgress: fraction => updatePercent(Math.round(100 * fraction)),
      });
    } catch (error) {
      if (error instanceof CancellationError) {
        return undefined;
      }
      throw error;
    } finally {
      updatePercent(undefined);
    }
  };

  return {
    runWithProgress,
    progressProps: {
      isOpen: percent !== undefined,
      fraction: (percent ?? 0) / 100,
      onCancel: cancelWork,
    },
  };
}
