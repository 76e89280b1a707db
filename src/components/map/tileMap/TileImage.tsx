import {useEffect, useState, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {TILE_SIZE} from '../../../domain/map/viewport';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

interface Props {
  uri: string;
}

/** Retries a failed load with exponential backoff, because a weak signal still counts as online. */
export function TileImage({uri}: Props): ReactElement | null {
  const [failureCount, setFailureCount] = useState(0);
  const [isRetryPending, setIsRetryPending] = useState(false);

  useEffect(() => {
    if (failureCount === 0) {
      return undefined;
    }
    const timerId = setTimeout(
      () => setIsRetryPending(false),
      Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
        MAX_RETRY_DELAY_MS,
      ),
    );
    return () => clearTimeout(timerId);
  }, [failureCount]);

  function handleError(): void {
    setFailureCount(failureCount + 1);
    setIsRetryPending(true);
  }

  // An image requests the same `uri` again only when it is mounted again.
  if (isRetryPending) {
    return null;
  }
  return (
    <Image
      testID="map-tile"
      source={{uri}}
      fadeDuration={0}
      onError={handleError}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: {height: TILE_SIZE, width: TILE_SIZE},
});
