import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {OfflineManifest} from '../../../contract/offlineMaps';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {
  type AreaDetails,
  calculateMissingBytes,
} from '../../domain/offlineMaps/offlineArea';
import {BYTES_PER_MB} from '../../domain/units';
import {useRuntime} from '../../hooks/useRuntime';
import {formatSize} from './formatSize';

interface Props {
  details: AreaDetails;
  manifest: OfflineManifest;
  /** If it is unknown, the check before each part still applies. */
  freeSpaceBytes?: number;
  onStart(): void;
}

export function DownloadEstimate({
  details,
  manifest,
  freeSpaceBytes = Infinity,
  onStart,
}: Props): ReactElement {
  const {t} = useTranslation('maps');
  const {device, offlineMaps} = useRuntime();
  const [status, setStatus] = useState<'idle' | 'starting' | 'failed'>('idle');
  const size = formatSize(manifest.estimatedSizeBytes / BYTES_PER_MB);
  const missingBytes = calculateMissingBytes(
    manifest.estimatedSizeBytes,
    freeSpaceBytes,
  );

  function handleDownload(): void {
    setStatus('starting');
    offlineMaps.addArea(details, manifest).then(onStart, error => {
      device.logger.logError('Adding an offline area failed', error);
      setStatus('failed');
    });
  }

  return (
    <>
      <ListRow
        title={t('offline.estimate.size', {size})}
        subtitle={t(
          `offline.estimate.${details.routeId ? 'corridor' : 'square'}`,
        )}
        leading={<IconBadge icon="map-outline" size={54} />}
      />
      {!manifest.isComplete && (
        <Banner
          icon="map-marker-off-outline"
          variant="info"
          title={t('offline.estimate.partial.title')}
          message={t('offline.estimate.partial.message')}
        />
      )}
      {missingBytes > 0 && (
        <Banner
          icon="harddisk"
          title={t('offline.estimate.noSpace.title')}
          message={t('offline.estimate.noSpace.message', {
            size: formatSize(Math.ceil(missingBytes / BYTES_PER_MB)),
          })}
        />
      )}
      {status === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          variant="danger"
          title={t('offline.estimate.failed')}
          message={t('offline.failures.storage')}
        />
      )}
      <Button
        icon="download"
        label={t('offline.estimate.confirm')}
        isDisabled={missingBytes > 0}
        isLoading={status === 'starting'}
        onPress={handleDownload}
      />
    </>
  );
}
