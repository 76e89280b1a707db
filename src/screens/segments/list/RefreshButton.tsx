import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useRuntime} from '../../../hooks/useRuntime';
import {useDownloadStatus} from './useDownloadStatus';

export function RefreshButton(): ReactElement | null {
  const {t} = useTranslation('segments');
  const {segmentDownloader} = useRuntime();
  const {isEntitled} = useEntitlement('liveSegments');
  const {phase} = useDownloadStatus();

  if (!isEntitled) {
    return null;
  }
  return (
    <IconButton
      icon="refresh"
      label={t('refresh')}
      variant="header"
      isDisabled={phase === 'downloading'}
      onPress={() => segmentDownloader.refreshSegments()}
    />
  );
}
