import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import useAppState from 'react-native-appstate-hook';
import type {Fix} from '../domain/recording/fix';
import {useRuntime} from './useRuntime';

/** Runs the location receiver while the calling screen is visible. */
export function useLocationWatch(
  isEnabled: boolean,
  onFix?: (fix: Fix) => void,
): void {
  const {location} = useRuntime();
  const isFocused = useIsFocused();
  const {appState} = useAppState();
  const handleFix = useEffectEvent((fix: Fix) => onFix?.(fix));
  const isWatching = isEnabled && isFocused && appState !== 'background';

  useEffect(
    () => (isWatching ? location.subscribe(fix => handleFix(fix)) : undefined),
    [isWatching, location],
  );
}
