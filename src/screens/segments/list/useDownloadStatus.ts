import {useCallback, useSyncExternalStore} from 'react';
import type {DownloadStatus} from '../../../controllers/segments/segmentDownloader';
import {useRuntime} from '../../../hooks/useRuntime';

export function useDownloadStatus(): DownloadStatus {
  const {segmentDownloader} = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => segmentDownloader.subscribe(listener),
    [segmentDownloader],
  );
  return useSyncExternalStore(subscribe, () => segmentDownloader.getStatus());
}
