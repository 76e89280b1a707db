import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {modalClosures} from './modalQueue';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its earlier siblings briefly after mounting, so that the second tap of a
 * double tap cannot press a control that the first one put under the finger.
 */
export function DoubleTapBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timerId = setTimeout(
      () => setIsBlocking(false),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timerId);
  }, []);

  // React Native would otherwise remove a view that draws nothing.
  return isBlocking ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}

/** Mounts a new `DoubleTapBlocker` each time a sheet closes. */
export function DoubleTapBlockerHost(): ReactElement {
  const [closureCount, setClosureCount] = useState(0);
  useEffect(
    () => modalClosures.subscribe(() => setClosureCount(count => count + 1)),
    [],
  );
  return <DoubleTapBlocker key={closureCount} />;
}
