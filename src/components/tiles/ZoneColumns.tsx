import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ZONE_COLORS} from '../../theme/colors';
import {Figure} from '../Figure';
import type {TileBody} from './TilePanel';

const MIN_COLUMN_HEIGHT = 3;
const NUMBER_SIZE = 13;
const NUMBER_HEIGHT = 16;
const MIN_HEIGHT_FOR_NUMBERS = 44;

interface Props {
  body: TileBody;
  durationsS: readonly number[];
  zoneIndex?: number;
}

/** The time in each zone as a column. The current zone is at full strength. */
export function ZoneColumns({
  body: {width, height, padding},
  durationsS,
  zoneIndex,
}: Props): ReactElement {
  const showsNumbers = height >= MIN_HEIGHT_FOR_NUMBERS;
  const maxHeight = height - padding - (showsNumbers ? NUMBER_HEIGHT : 0);
  const maxDurationS = Math.max(1, ...durationsS);
  return (
    <View
      style={[
        styles.columns,
        {width: width - 2 * padding, height: height - padding},
      ]}>
      {durationsS.map((durationS, index) => (
        <View key={index} style={styles.zone}>
          <View
            style={[
              styles.column,
              index !== zoneIndex && styles.inactive,
              {
                backgroundColor: ZONE_COLORS[index],
                height: Math.max(
                  MIN_COLUMN_HEIGHT,
                  (maxHeight * durationS) / maxDurationS,
                ),
              },
            ]}
          />
          {showsNumbers && (
            <Figure
              text={String(index + 1)}
              size={NUMBER_SIZE}
              color={index === zoneIndex ? 'text' : 'textSecondary'}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: 3},
  zone: {alignItems: 'center', flex: 1, justifyContent: 'flex-end'},
  column: {alignSelf: 'stretch', borderRadius: 3},
  inactive: {opacity: 0.5},
});
