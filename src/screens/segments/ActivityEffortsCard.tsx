import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {RowGroup} from '../../components/RowGroup';
import {useListActivityEffortsQuery} from '../../core/queries/segments.queries';
import {useEntitlement} from '../../hooks/useEntitlement';
import {formatQuantity} from '../../i18n/formatQuantity';
import {useUnits} from '../../i18n/unitsContext';
import {EffortRow} from './EffortRow';

export function ActivityEffortsCard({
  activityId,
}: {
  activityId: string;
}): ReactElement | null {
  const {t} = useTranslation('segments');
  const navigation = useNavigation();
  const units = useUnits();
  const {isEntitled} = useEntitlement('liveSegments');
  const {currentData: efforts = []} = useListActivityEffortsQuery(activityId, {
    skip: !isEntitled,
  });

  if (efforts.length === 0) {
    return null;
  }
  return (
    <Card title={t('title')}>
      <RowGroup>
        {efforts.map(({segment, effort}) => (
          <EffortRow
            key={`${segment.id} ${effort.startT}`}
            title={segment.name}
            detail={formatQuantity('distance', segment.distanceM, units)}
            segment={segment}
            effort={effort}
            onPress={() =>
              navigation.navigate('SegmentDetail', {segmentId: segment.id})
            }
          />
        ))}
      </RowGroup>
    </Card>
  );
}
