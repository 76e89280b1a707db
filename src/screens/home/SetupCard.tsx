import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {RowGroup} from '../../components/RowGroup';
import {SportPicker} from '../../components/SportPicker';
import {selectCurrentSport} from '../../core/selectors/recording';
import {selectActiveRecording} from '../../core/slices/recording.slice';
import {isCyclingSport} from '../../domain/sport';
import {useSettings} from '../../hooks/useSettings';
import {useAppSelector} from '../../hooks/useStore';
import {SPACING} from '../../theme/sizes';
import {LiveTrackingRow} from '../liveTracking/LiveTrackingRow';
import {BikeSelector} from './BikeSelector';
import {GpsIndicator} from './GpsIndicator';
import {RouteRow} from './RouteRow';
import {SensorChips} from './SensorChips';
import {RING_SIZE} from './StartButton';

/** Everything that applies to the open recording, or else to the next one. */
export function SetupCard(): ReactElement {
  const [, updateSettings] = useSettings();
  const sport = useAppSelector(selectCurrentSport);
  const recording = useAppSelector(selectActiveRecording);
  return (
    <Card>
      <View style={styles.statusRow}>
        <View style={styles.start}>
          <GpsIndicator sport={sport} />
        </View>
        <View style={styles.end}>
          {isCyclingSport(sport) && <BikeSelector />}
        </View>
      </View>
      {recording === undefined && (
        <SportPicker
          value={sport}
          onChange={value => updateSettings({sport: value})}
        />
      )}
      <SensorChips />
      <RowGroup>
        <RouteRow sport={sport} />
        <LiveTrackingRow />
      </RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The gap leaves room for the Start button.
  statusRow: {
    flexDirection: 'row',
    gap: RING_SIZE - SPACING.m,
    height: 0.38 * RING_SIZE,
    marginHorizontal: -SPACING.xs,
    marginTop: -SPACING.m,
  },
  start: {alignItems: 'flex-start', flex: 1},
  end: {alignItems: 'flex-end', flex: 1},
});
