import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ProfilePoint} from '../../domain/activity/grade';
import {useUnits} from '../../i18n/unitsContext';
import {AxisLabels} from './AxisLabels';
import {ElevationProfile} from './ElevationProfile';
import {listDistanceTicks} from './axisTicks';
import type {DistanceRange} from './layOutProfile';

interface Props {
  profile: readonly ProfilePoint[];
  range: DistanceRange;
  height: number;
}

/** An elevation profile above the distances from the start of `range`. */
export function RouteProfileChart({
  profile,
  range,
  height,
}: Props): ReactElement {
  const {t} = useTranslation('routes');
  const units = useUnits();
  return (
    <View>
      <ElevationProfile
        profile={profile}
        range={range}
        label={t('elevationProfile')}
        style={{height}}
      />
      <View aria-hidden style={styles.axis}>
        <AxisLabels
          ticks={listDistanceTicks(range.endM - range.startM, units)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {marginTop: 2},
});
