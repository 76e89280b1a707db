import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ListSkeleton} from '../../components/ListSkeleton';
import {Sheet} from '../../components/Sheet';
import {useGetFreeSpaceBytesQuery} from '../../core/queries/freeSpace.queries';
import type {AreaDetails} from '../../domain/offlineMaps/offlineArea';
import {
  type AreaExtent,
  classifyRequestFailure,
  useGetOfflineManifestQuery,
} from '../../services/offlineMaps.api';
import {DownloadEstimate} from './DownloadEstimate';

export interface DownloadRequest {
  details: AreaDetails;
  extent: AreaExtent;
}

interface Props extends DownloadRequest {
  onClose(): void;
  /** Called after `onClose`. */
  onStart?(): void;
}

/** Shows the size of an area before it is downloaded. It is open while mounted. */
export function DownloadSheet({
  details,
  extent,
  onClose,
  onStart,
}: Props): ReactElement {
  const {t} = useTranslation(['maps', 'common']);
  const {
    data: manifest,
    error,
    isFetching,
    refetch,
  } = useGetOfflineManifestQuery(extent);
  const {data: freeSpaceBytes} = useGetFreeSpaceBytesQuery();
  const failure =
    error && !isFetching ? classifyRequestFailure(error) : undefined;

  function handleStart(): void {
    onClose();
    onStart?.();
  }

  return (
    <Sheet isOpen title={t('offline.estimate.title')} onClose={onClose}>
      {isFetching && (
        <>
          <ListSkeleton rowCount={1} />
          <Button
            label={t('offline.estimate.loading')}
            isLoading
            onPress={refetch}
          />
        </>
      )}
      {failure && (
        <Banner
          icon="alert-circle-outline"
          title={t('offline.estimate.failed')}
          message={t(`offline.failures.${failure}`)}
        />
      )}
      {(failure === 'connection' || failure === 'server') && (
        <Button label={t('common:retry')} onPress={refetch} />
      )}
      {manifest && (
        <DownloadEstimate
          details={details}
          manifest={manifest}
          freeSpaceBytes={freeSpaceBytes}
          onStart={handleStart}
        />
      )}
    </Sheet>
  );
}
