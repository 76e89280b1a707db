import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/IconBadge';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {useSheet} from '../../hooks/useSheet';
import {DataScreensMenuRow} from '../dataScreens/DataScreensMenuRow';
import {RouteMenuRow} from '../guidance/RouteMenuRow';
import {RoutePickerSheet} from '../routes/RoutePickerSheet';
import {SegmentsMenuRow} from '../segments/live/SegmentsMenuRow';
import {SensorsMenuRow} from '../sensors/SensorsMenuRow';
import {SettingToggleRow} from '../shared/SettingToggleRow';
import {WorkoutMenuRow} from '../training/interval/WorkoutMenuRow';

interface Props {
  isOpen: boolean;
  onClose(): void;
}

export function RecordingMenu({isOpen, onClose}: Props): ReactElement {
  const {t} = useTranslation('recording');
  const routePicker = useSheet();

  if (routePicker.sheetProps.isOpen) {
    return <RoutePickerSheet {...routePicker.sheetProps} />;
  }
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('menu.title')}>
      <RowGroup>
        <RouteMenuRow onClose={onClose} onPickerOpen={routePicker.openSheet} />
        <SensorsMenuRow onClose={onClose} />
        <WorkoutMenuRow onClose={onClose} />
        <SegmentsMenuRow onClose={onClose} />
        <DataScreensMenuRow onClose={onClose} />
        <SettingToggleRow
          name="isVoiceEnabled"
          leading={<IconBadge icon="volume-high" />}
        />
        <SettingToggleRow
          name="isAutoPauseEnabled"
          leading={<IconBadge icon="pause" />}
        />
      </RowGroup>
    </Sheet>
  );
}
