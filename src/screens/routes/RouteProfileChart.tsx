import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {ElevationProfile} from '../../components/charts/ElevationProfile';
import type {DistanceRange} from '../../components/charts/layOutProfile';
import type {ProfilePoint} from '../../domain/activity/grade';
import {formatQuantity} from '../../i18n/formatQuantity';
import {useUnits} from '../../i18n/unitsContext';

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
  const lengthM = range.endM - range.startM;
  return (
    <View>
      <ElevationProfile
        profile={profile}
        range={range}
        label={t('elevationProfile')}
        style={{height}}
      />
      <View aria-hidden style={styles.axis}>
        <Text variant="caption" color="textSecondary" style={styles.label}>
          0
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatQuantity('distance', lengthM / 2, units)}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          style={styles.label}>
          {formatQuantity('distance', lengthM, units)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {flexDirection: 'row', marginTop: 2},
  label: {flex: 1},
});
