import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectHasRadar} from '../../core/selectors/sensors';
import {appliesToSport} from '../../domain/sensors/sources';
import type {Sport} from '../../domain/sport';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useAppSelector} from '../../hooks/useStore';
import {TILE_GAP} from '../../theme/sizes';
import {RadarStrip} from './radar/RadarStrip';
import {TrainerBar} from './trainer/TrainerBar';

interface Props extends PropsWithChildren {
  sport: Sport;
}

/** Puts the radar strip beside the data screens, and the trainer's controls below them. */
export function RecordingSensorFrame({sport, children}: Props): ReactElement {
  const hasRadar = useAppSelector(selectHasRadar);
  const {isEntitled} = useEntitlement('radar');
  const showsRadar = hasRadar && isEntitled && appliesToSport('radar', sport);
  return (
    <>
      <View style={styles.row}>
        {children}
        {showsRadar && <RadarStrip />}
      </View>
      {appliesToSport('trainer', sport) && <TrainerBar />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', gap: TILE_GAP},
});
