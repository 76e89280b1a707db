import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconBadge} from '../../components/IconBadge';
import {IconButton} from '../../components/IconButton';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {
  getDownloadFraction,
  type OfflineArea,
} from '../../domain/offlineMaps/offlineArea';
import {useRuntime} from '../../hooks/useRuntime';
import {useSheet} from '../../hooks/useSheet';
import {SPACING} from '../../theme/sizes';
import {describeArea, STATUS_BADGES} from './describeArea';
import {useDownloadAccess} from './useDownloadAccess';

interface Props {
  area: OfflineArea;
  /** Defaults to the state. */
  title?: string;
}

export function AreaStatusRow({area, title}: Props): ReactElement {
  const {t} = useTranslation('maps');
  const {device, offlineMaps} = useRuntime();
  const access = useDownloadAccess();
  const {openSheet, sheetProps} = useSheet();

  const {name, state} = area;
  const status =
    state === 'ready' && access.status === 'locked' ? 'locked' : state;
  const removal =
    state === 'queued' || state === 'downloading' ? 'cancel' : 'delete';

  function handleRemove(): void {
    offlineMaps.deleteArea(area.id).catch(error => {
      device.logger.logError('Deleting an offline area failed', error);
      showToast('error', t('offline.deleteFailed'));
    });
  }

  return (
    <View style={styles.row}>
      <IconBadge {...STATUS_BADGES[status]} />
      <View style={[styles.texts, state === 'downloading' && styles.progress]}>
        <Text variant="label" numberOfLines={2}>
          {title ?? t(`offline.states.${status}`)}
        </Text>
        {state === 'downloading' && (
          <ProgressBar
            label={t('offline.states.downloading')}
            fraction={getDownloadFraction(area)}
          />
        )}
        <Text
          variant="caption"
          color={state === 'failed' ? 'danger' : 'textSecondary'}>
          {describeArea(area, status)}
        </Text>
      </View>
      <View style={styles.actions}>
        {state === 'failed' && (
          <IconButton
            icon="refresh"
            label={t('offline.retry', {name})}
            variant="link"
            onPress={() =>
              access.runIfAllowed(() => offlineMaps.retryArea(area.id))
            }
          />
        )}
        <IconButton
          icon={removal === 'cancel' ? 'close' : 'trash-can-outline'}
          label={t(`offline.${removal}.action`, {name})}
          onPress={openSheet}
        />
        <ConfirmSheet
          {...sheetProps}
          title={t(`offline.${removal}.title`)}
          message={t(`offline.${removal}.message`, {name})}
          confirmLabel={t(`offline.${removal}.confirm`)}
          cancelLabel={t(`offline.${removal}.dismiss`)}
          onConfirm={handleRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', paddingVertical: 10},
  texts: {flex: 1, marginLeft: SPACING.m, marginRight: SPACING.xs},
  progress: {gap: SPACING.xs},
  // Aligns the last icon with the chevrons of other rows.
  actions: {flexDirection: 'row', marginRight: -10},
});
