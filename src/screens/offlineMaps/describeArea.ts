import moment from 'moment';
import type {IconName} from '../../components/Icon';
import {
  type OfflineArea,
  predictSizeMb,
} from '../../domain/offlineMaps/offlineArea';
import {i18n} from '../../i18n/i18n';
import {joinDetails} from '../../i18n/joinDetails';
import type {ColorName} from '../../theme/colors';
import {formatMegabytes, formatSize} from './formatSize';

/** `locked` is a ready area after the subscription has ended. */
type AreaStatus = OfflineArea['state'] | 'locked';

export const STATUS_BADGES: Record<
  AreaStatus,
  {icon: IconName; color: ColorName}
> = {
  queued: {icon: 'clock-outline', color: 'textSecondary'},
  downloading: {icon: 'download', color: 'primary'},
  ready: {icon: 'check', color: 'success'},
  failed: {icon: 'alert-circle-outline', color: 'danger'},
  locked: {icon: 'lock-outline', color: 'textSecondary'},
};

export function describeArea(area: OfflineArea, status: AreaStatus): string {
  switch (status) {
    case 'queued':
      return i18n.t('maps:offline.details.queued', {
        size: formatSize(predictSizeMb(area)),
      });
    case 'downloading':
      return i18n.t('maps:offline.details.downloading', {
        megabytes: formatMegabytes(area.sizeMb),
        size: formatSize(predictSizeMb(area)),
      });
    case 'ready':
      return joinDetails([
        formatSize(area.sizeMb),
        i18n.t('maps:offline.details.ready', {
          date: moment(area.downloadedAt).format(i18n.t('dateFormats.day')),
        }),
      ]);
    case 'failed':
      return i18n.t(`maps:offline.failures.${area.failure ?? 'server'}`);
    case 'locked':
      return joinDetails([
        formatSize(area.sizeMb),
        i18n.t('maps:offline.details.locked'),
      ]);
  }
}
