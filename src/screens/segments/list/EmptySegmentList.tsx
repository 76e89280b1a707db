import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ListSkeleton} from '../../../components/ListSkeleton';
import {selectLocationStatus} from '../../../core/slices/deviceStatus.slice';
import {useRuntime} from '../../../hooks/useRuntime';
import {useAppSelector} from '../../../hooks/useStore';
import type {SegmentFilter} from './filterSegments';
import {useDownloadStatus} from './useDownloadStatus';

const ICONS = {
  denied: 'crosshairs-off',
  disabled: 'crosshairs-off',
  searching: 'crosshairs',
  offline: 'cloud-off-outline',
  nearby: 'flag-checkered',
  starred: 'star-outline',
  own: 'flag-plus-outline',
} as const;

const LOCATION_CAUSES = {
  denied: 'denied',
  approximate: 'denied',
  disabled: 'disabled',
  searching: 'searching',
  weak: 'searching',
  ready: 'searching',
} as const;

interface Props {
  filter: SegmentFilter;
  hasPosition: boolean;
  isLoading: boolean;
}

export function EmptySegmentList({
  filter,
  hasPosition,
  isLoading,
}: Props): ReactElement {
  const {t} = useTranslation('segments');
  const navigation = useNavigation();
  const {permissions} = useRuntime();
  const locationStatus = useAppSelector(selectLocationStatus);
  const {phase} = useDownloadStatus();

  function getCause(): keyof typeof ICONS {
    if (filter !== 'nearby') {
      return filter;
    }
    if (!hasPosition) {
      return LOCATION_CAUSES[locationStatus];
    }
    return phase === 'failed' ? 'offline' : 'nearby';
  }

  const cause = getCause();
  if (isLoading || (cause === filter && phase === 'downloading')) {
    return (
      <Card>
        <ListSkeleton />
      </Card>
    );
  }
  return (
    <EmptyState
      icon={ICONS[cause]}
      title={t(`empty.${cause}.title`)}
      message={t(`empty.${cause}.message`)}>
      {cause === 'denied' && (
        <Button
          label={t('allowLocation')}
          onPress={() => permissions.requestOrOpenSettings('location')}
        />
      )}
      {(cause === 'nearby' || cause === 'own') && (
        <Button
          label={t('openHistory')}
          onPress={() => navigation.navigate('Tabs', {screen: 'HistoryTab'})}
        />
      )}
    </EmptyState>
  );
}
