import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useListSegmentsQuery} from '../../core/queries/segments.queries';
import {selectPrivacyZones} from '../../core/slices/privacyZones.slice';
import {listExposedSegments} from '../../domain/segments/listExposedSegments';
import {useAppSelector} from '../../hooks/useStore';

/** Warns until the server has made private the segments that enter a zone. */
export function ExposedSegmentsBanner(): ReactElement | null {
  const {t} = useTranslation('privacy');
  const zones = useAppSelector(selectPrivacyZones);
  const {data: segments} = useListSegmentsQuery();
  const count = useMemo(
    () => listExposedSegments(segments ?? [], zones).length,
    [segments, zones],
  );

  if (count === 0) {
    return null;
  }
  return (
    <Banner
      icon="cloud-sync-outline"
      title={t('exposedSegments.title', {count})}
      message={t('exposedSegments.message', {count})}
    />
  );
}
