import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../domain/geo/projection';
import type {Metric} from '../../domain/metrics/metric';
import {getMetricLabel} from '../../i18n/metricText';
import {SPACING} from '../../theme/sizes';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {TilePanel} from './TilePanel';

interface Props {
  metric: Metric;
  size: Size;
}

/** Decorative: the button around it carries the label. */
export function LockedTile({metric, size}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <View aria-hidden>
      <TilePanel size={size} label={getMetricLabel(metric.key)}>
        {() => (
          <View style={styles.row}>
            <Icon name="lock" size={18} color="primary" />
            <Text variant="cardTitle" color="primary" allowFontScaling={false}>
              {t(`tiers.${metric.tier}`)}
            </Text>
          </View>
        )}
      </TilePanel>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs},
});
