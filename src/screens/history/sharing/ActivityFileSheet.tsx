import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {ProgressSheet} from '../../../components/ProgressSheet';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {
  type ActivityFileFormat,
  exportActivity,
  type ExportRequest,
} from '../../../controllers/sharing/exportActivity';
import {selectPrivacyZones} from '../../../core/slices/privacyZones.slice';
import type {Activity} from '../../../domain/activity/activity';
import {useFileExport} from '../../../hooks/useFileExport';
import {useRuntime} from '../../../hooks/useRuntime';
import {useAppSelector} from '../../../hooks/useStore';

const FORMAT_ICONS = {
  fit: 'file-chart-outline',
  gpx: 'map-marker-path',
} as const;

interface Props extends PropsWithChildren {
  activity: Activity;
  scope: ExportRequest['scope'];
  title: string;
  isOpen: boolean;
  onClose(): void;
}

/** Offers the activity as a file for the system's share sheet, below `children`. */
export function ActivityFileSheet({
  activity,
  scope,
  children,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation('sharing');
  const navigation = useNavigation();
  const runtime = useRuntime();
  const hasZones = useAppSelector(selectPrivacyZones).length > 0;
  const {exportFile, progressProps} = useFileExport();

  const hasTrack = activity.outline !== '';
  const formats: ActivityFileFormat[] = hasTrack ? ['fit', 'gpx'] : ['fit'];
  const notice = scope === 'shared' && !hasZones ? 'noZones' : scope;

  function handleSelect(format: ActivityFileFormat): void {
    const request = {activityId: activity.id, format, scope};
    sheetProps.onClose();
    exportFile(options => exportActivity(runtime, request, options));
  }

  function handleAddZone(): void {
    sheetProps.onClose();
    navigation.navigate('PrivacyZoneEditor', {});
  }

  return (
    <>
      <Sheet {...sheetProps}>
        {children}
        <RowGroup>
          {formats.map(format => (
            <ListRow
              key={format}
              title={t(`formats.${format}.label`)}
              subtitle={t(`formats.${format}.description`)}
              leading={<IconBadge icon={FORMAT_ICONS[format]} />}
              onPress={() => handleSelect(format)}
            />
          ))}
        </RowGroup>
        {hasTrack && (
          <Banner
            icon={notice === 'shared' ? 'shield-home-outline' : 'eye-outline'}
            variant="info"
            title={t(`notices.${notice}.title`)}
            message={t(`notices.${notice}.message`)}
            action={
              notice === 'noZones'
                ? {label: t('notices.noZones.action'), onPress: handleAddZone}
                : undefined
            }
          />
        )}
      </Sheet>
      <ProgressSheet
        {...progressProps}
        title={t('export.progress')}
        message={activity.name}
      />
    </>
  );
}
