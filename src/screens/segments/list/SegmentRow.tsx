import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {type GeoPoint, measureDistanceM} from '../../../domain/geo/point';
import {
  type CachedSegment,
  getAverageGradePct,
} from '../../../domain/segments/segment';
import {formatQuantity} from '../../../i18n/formatQuantity';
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

  const gradePct = getAverageGradePct(segment);
  const details = joinDetails([
    segment.sport === 'run' && t('common:sports.run'),
    formatQuantity('distance', segment.distanceM, units),
    segment.sport === 'ride' &&
      gradePct !== undefined &&
      formatQuantity('grade', gradePct, units),
    position &&
      t('away', {
        distance: formatQuantity(
          'distance',
          measureDistanceM(position, segment.start),
          units,
        ),
      }),
  ]);
  return (
    <View style={styles.row}>
      <Touchable style={styles.link} onPress={onPress}>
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
        />
      </Touchable>
      <StarButton segment={segment} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', marginRight: -SPACING.s},
  link: {flex: 1},
});
