import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ZONE_COLORS} from '../theme/colors';
import {RADII} from '../theme/sizes';
import {Figure} from './Figure';

interface Props {
  zoneIndex: number;
}

export function ZoneBadge({zoneIndex}: Props): ReactElement {
  const {t} = useTranslation();
  const text = t('zoneBadge', {zoneNumber: zoneIndex + 1});
  return (
    <View style={[styles.badge, {backgroundColor: ZONE_COLORS[zoneIndex]}]}>
      <Figure text={text} size={15} color="onZone" />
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
