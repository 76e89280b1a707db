import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {ListRow} from '../../components/ListRow';
import {QuantityFigure} from '../../components/QuantityFigure';
import {Text} from '../../components/Text';
import {
  type EffortTimes,
  measureResultGapS,
} from '../../domain/segments/effort';
import type {CachedSegment} from '../../domain/segments/segment';
import {formatQuantity} from '../../i18n/formatQuantity';
import {joinDetails} from '../../i18n/joinDetails';
import {useUnits} from '../../i18n/unitsContext';

interface Props {
  title: string;
  /** Precedes the speed or the pace. */
  detail: string;
  segment: CachedSegment;
  effort: EffortTimes;
  onPress(): void;
}

export function EffortRow({
  title,
  detail,
  segment,
  effort,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation('segments');
  const units = useUnits();

  const {best = effort, distanceM, sport} = segment;
  const gapS = measureResultGapS(effort, best);
  const isBest = gapS <= 0;
  const rate =
    sport === 'run'
      ? formatQuantity('pace', effort.elapsedS / distanceM, units)
      : formatQuantity('speed', distanceM / effort.elapsedS, units);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([detail, rate])}
      onPress={onPress}
      trailing={
        <>
          {isBest && (
            <Chip
              icon="trophy"
              accessibilityLabel={t('detail.best')}
              variant="warning"
            />
          )}
          <View style={styles.result}>
            <QuantityFigure
              quantity="duration"
              value={effort.elapsedS}
              size={22}
            />
            {!isBest && (
              <Text variant="caption" color="textSecondary">
                {formatQuantity('timeGap', gapS, units)}
              </Text>
            )}
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  result: {alignItems: 'flex-end'},
});
