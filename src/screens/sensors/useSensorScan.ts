import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import useAppState from 'react-native-appstate-hook';
import {useRuntime} from '../../hooks/useRuntime';

/** Starts a scan each time the calling screen becomes visible. */
export function useSensorScan(isEnabled: boolean): void {
  const {pairing} = useRuntime();
  const isFocused = useIsFocused();
  const {appState} = useAppState();
  const shouldScan = isEnabled && isFocused && appState !== 'background';

  useEffect(() => {
    if (!shouldScan) {
      return undefined;
    }
    pairing.startScan();
    return () => pairing.stopScan();
  }, [shouldScan, pairing]);
}
