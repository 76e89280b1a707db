import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Sheet} from '../../components/Sheet';
import {Touchable} from '../../components/Touchable';
import type {ActiveRecording} from '../../core/slices/recording.slice';
import {isOutdoorSport} from '../../domain/sport';
import {useSheet} from '../../hooks/useSheet';
import {joinDetails} from '../../i18n/joinDetails';
import {TILE_GAP} from '../../theme/sizes';
import {CueBanner} from '../guidance/CueBanner';
import {StatusPill} from './StatusPill';
import {type RecordingAlert, useRecordingAlerts} from './useRecordingAlerts';

interface Props {
  recording: ActiveRecording;
  isLandscape: boolean;
}

/** The pause and all alerts share one row, so that the tiles stay readable. */
export function RecordingBanners({
  recording,
  isLandscape,
}: Props): ReactElement {
  const {pauseTrigger, sport} = recording;
  const {t} = useTranslation('recording');
  const alerts = useRecordingAlerts(sport);

  const hasAlerts = alerts.length > 0;
  const itemStyle = [styles.item, isLandscape && styles.fill];
  return (
    <View style={[styles.banners, isLandscape && styles.row]}>
      {isOutdoorSport(sport) && <CueBanner style={itemStyle} />}
      {(pauseTrigger || hasAlerts) && (
        <View style={[styles.row, itemStyle]}>
          {pauseTrigger && (
            <View style={!hasAlerts && styles.fill}>
              <StatusPill
                variant="warning"
                icon="pause-circle"
                title={t(
                  `pause.${pauseTrigger}.${hasAlerts ? 'shortTitle' : 'title'}`,
                )}
                detail={
                  hasAlerts ? undefined : t(`pause.${pauseTrigger}.message`)
                }
              />
            </View>
          )}
          {hasAlerts && <AlertsButton alerts={alerts} />}
        </View>
      )}
    </View>
  );
}

/** Names the first alert, and opens all of them with their remedies. */
function AlertsButton({alerts}: {alerts: RecordingAlert[]}): ReactElement {
  const {t} = useTranslation('recording');
  const {openSheet, sheetProps} = useSheet();
  const otherCount = alerts.length - 1;
  return (
    <>
      <Touchable
        aria-label={joinDetails(alerts.map(({title}) => title))}
        onPress={openSheet}
        style={styles.fill}>
        <StatusPill
          {...alerts[0]}
          detail={otherCount > 0 ? t('alerts.others', {otherCount}) : undefined}
          hasChevron={otherCount === 0}
        />
      </Touchable>
      <Sheet {...sheetProps} title={t('alerts.title')}>
        {alerts.map(alert => (
          <Banner key={alert.title} {...alert} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Each item has its own margin, which replaces the parent's gap.
  banners: {marginBottom: -TILE_GAP},
  item: {marginBottom: TILE_GAP},
  row: {flexDirection: 'row', gap: TILE_GAP},
  fill: {flex: 1},
});
