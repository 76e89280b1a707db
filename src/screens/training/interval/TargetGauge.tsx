import {scaleLinear} from 'd3-scale';
import clamp from 'lodash/clamp';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Figure} from '../../../components/Figure';
import type {TargetBand} from '../../../domain/workouts/targets';
import type {TargetType} from '../../../domain/workouts/workout';
import {formatTargetValue} from '../../../i18n/formatWorkout';
import {useUnits} from '../../../i18n/unitsContext';
import {RADII, SPACING} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';

/** The band's position on the track, in percent of the track's width. */
const BAND_START_PCT = 34;
const BAND_WIDTH_PCT = 32;
const MARKER_WIDTH = 6;

interface Props {
  target: TargetType;
  band: TargetBand;
  value?: number;
}

/** The target band on a track, with a marker at `value`. Harder is to the right. */
export function TargetGauge({target, band, value}: Props): ReactElement {
  const {colors} = useTheme();
  const units = useUnits();
  const limits = [band.low, band.high];
  const getPositionPct = scaleLinear(limits, [
    BAND_START_PCT,
    BAND_START_PCT + BAND_WIDTH_PCT,
  ]);
  return (
    <View style={styles.gauge}>
      <View style={[styles.track, {backgroundColor: colors.border}]}>
        <View
          style={[styles.track, styles.band, {backgroundColor: colors.goal}]}
        />
        {value !== undefined && (
          <View
            style={[
              styles.marker,
              {
                backgroundColor: colors.text,
                left: `${clamp(getPositionPct(value), 1, 99)}%`,
              },
            ]}
          />
        )}
      </View>
      <View style={styles.limits}>
        {limits.map((limit, index) => (
          <View key={index} style={styles.limit}>
            <Figure
              text={formatTargetValue(target, limit, units)}
              size={18}
              color="textSecondary"
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {gap: SPACING.xs},
  track: {borderRadius: RADII.pill, height: 14, justifyContent: 'center'},
  band: {left: `${BAND_START_PCT}%`, width: `${BAND_WIDTH_PCT}%`},
  marker: {
    borderRadius: RADII.pill,
    height: 24,
    marginLeft: -MARKER_WIDTH / 2,
    position: 'absolute',
    width: MARKER_WIDTH,
  },
  limits: {flexDirection: 'row', justifyContent: 'center'},
  limit: {alignItems: 'center', minWidth: 56, width: `${BAND_WIDTH_PCT}%`},
});
