import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AxisLabels} from '../../components/charts/AxisLabels';
import {ElevationProfile} from '../../components/charts/ElevationProfile';
import type {DistanceRange} from '../../components/charts/layOutProfile';
import type {ProfilePoint} from '../../domain/activity/grade';
import {formatDistanceAhead} from '../../i18n/formatGuidance';
import {useUnits} from '../../i18n/unitsContext';

const AXIS_LABEL_COUNT = 4;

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
  const spacingM = (range.endM - range.startM) / (AXIS_LABEL_COUNT - 1);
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
          itemCount={AXIS_LABEL_COUNT}
          formatLabel={index =>
            index === 0 ? '0' : formatDistanceAhead(index * spacingM, units)
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {marginTop: 2},
});
