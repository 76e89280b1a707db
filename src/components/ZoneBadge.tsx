import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ZONE_COLORS} from '../theme/colors';
import {RADII} from '../theme/sizes';
import {Figure} from './Figure';

interface Props {
  zoneIndex: number;
}

export function ZoneBadge({zoneIndex}: Props): ReactElement {
  return (
    <View style={[styles.badge, {backgroundColor: ZONE_COLORS[zoneIndex]}]}>
      <Figure text={String(zoneIndex + 1)} size={17} color="onZone" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: 26,
    justifyContent: 'center',
    width: 26,
  },
});
