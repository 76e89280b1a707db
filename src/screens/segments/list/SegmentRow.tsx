import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {type GeoPoint, measureDistanceM} from '../../../domain/geo/point';
import {
  type CachedSegment,
  getAverageGradePct,
} from '../../../domain/segments/segment';
import {formatDistanceAhead} from '../../../i18n/formatGuidance';
import {formatQuantity} from '../../../i18n/formatQuantity';
import {formatClimbSize} from '../../../i18n/formatRouteFigures';
import {joinDetails} from '../../../i18n/joinDetails';
import {useUnits} from '../../../i18n/unitsContext';
import {SPACING} from '../../../theme/sizes';
import {SegmentThumbnail} from '../SegmentThumbnail';
import {StarButton} from '../StarButton';
import {formatReferenceTimes} from '../segmentAppearance';

interface Props {
  segment: CachedSegment;
  position?: GeoPoint;
  onPress(): void;
}

export function SegmentRow({segment, position, onPress}: Props): ReactElement {
  const {t} = useTranslation(['segments', 'common']);
  const units = useUnits();

  const {distanceM, sport, start} = segment;
  const gradePct = sport === 'ride' ? getAverageGradePct(segment) : undefined;
  const details = joinDetails([
    sport === 'run' && t('common:sports.run'),
    gradePct === undefined
      ? formatQuantity('distance', distanceM, units)
      : formatClimbSize(distanceM, gradePct, units),
    position &&
      t('away', {
        distance: formatDistanceAhead(measureDistanceM(position, start), units),
      }),
  ]);
  return (
    <View style={styles.row}>
      <ListRow
        title={segment.name}
        subtitle={
          <>
            {`${details}\n`}
            <Text
              variant="captionStrong"
              color={segment.best ? 'text' : 'textSecondary'}>
              {formatReferenceTimes(segment)}
            </Text>
          </>
        }
        leading={<SegmentThumbnail segment={segment} />}
        trailing={false}
        accessory={<StarButton segment={segment} />}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {marginRight: -SPACING.s},
});
