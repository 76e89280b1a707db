import {useNavigation} from '@react-navigation/native';
import sum from 'lodash/sum';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {QuantityFigure} from '../../../components/QuantityFigure';
import {Text} from '../../../components/Text';
import {ZoneBadge} from '../../../components/ZoneBadge';
import {selectProfile} from '../../../core/slices/profile.slice';
import type {Activity} from '../../../domain/activity/activity';
import {getActivityZones} from '../../../domain/analysis/activityZones';
import {
  type Histogram,
  type HistogramField,
  listZoneDurationsS,
} from '../../../domain/analysis/histogram';
import {getPercentage} from '../../../domain/metrics/arithmetic';
import {useAppSelector} from '../../../hooks/useStore';
import {formatZoneRange, getZoneName} from '../../../i18n/zoneText';
import {ZONE_COLORS} from '../../../theme/colors';
import {SPACING} from '../../../theme/sizes';
import {FractionBar} from './FractionBar';

interface Props {
  activity: Activity;
  field: HistogramField;
  histogram: Histogram;
}

/** The time in each heart rate or power zone. */
export function ZoneDistribution({
  activity,
  field,
  histogram,
}: Props): ReactElement {
  const {t} = useTranslation('history');
  const profile = useAppSelector(selectProfile);
  const navigation = useNavigation();

  const kind = field === 'hr' ? 'hr' : 'power';
  const {lowerBounds, assumedThreshold} = getActivityZones(
    kind,
    activity,
    profile,
  );
  const durationsS = listZoneDurationsS(histogram, lowerBounds);

  return (
    <View style={styles.list}>
      <Text role="heading" variant="label">
        {t(`zones.titles.${field}`)}
      </Text>
      {durationsS.map((durationS, zoneIndex) => {
        const sharePct = getPercentage(durationS, sum(durationsS)) ?? 0;
        return (
          <View key={zoneIndex} accessible style={styles.row}>
            <ZoneBadge zoneIndex={zoneIndex} />
            <View style={styles.zone}>
              <Text variant="chip">
                {getZoneName(kind, zoneIndex)}{' '}
                <Text variant="caption" color="textSecondary">
                  {formatZoneRange(lowerBounds, zoneIndex)}
                </Text>
              </Text>
              <FractionBar
                fraction={sharePct / 100}
                color={ZONE_COLORS[zoneIndex]}
                height={8}
              />
            </View>
            <View style={styles.duration}>
              <QuantityFigure quantity="duration" value={durationS} size={17} />
            </View>
            <View style={styles.share}>
              <QuantityFigure
                quantity="percent"
                value={sharePct}
                size={15}
                color="textSecondary"
              />
            </View>
          </View>
        );
      })}
      {assumedThreshold !== undefined && (
        <>
          <Text variant="caption" color="textSecondary">
            {t(`zones.assumed.${kind}`, {threshold: assumedThreshold})}
          </Text>
          <Button
            label={t(`zones.setThreshold.${kind}`)}
            size="small"
            variant="tinted"
            onPress={() => navigation.navigate('Thresholds')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.s},
  row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.s},
  zone: {flex: 1, gap: 2},
  duration: {alignItems: 'flex-end', minWidth: 52},
  share: {alignItems: 'flex-end', minWidth: 36},
});
