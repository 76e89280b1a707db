import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/IconBadge';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {DataScreensMenuRow} from '../dataScreens/DataScreensMenuRow';
import {SensorsMenuRow} from '../sensors/SensorsMenuRow';
import {AutoPauseRow} from '../settings/AutoPauseRow';
import {VoiceRow} from '../settings/VoiceRow';
import {WorkoutMenuRow} from '../training/interval/WorkoutMenuRow';

interface Props {
  isOpen: boolean;
  onClose(): void;
}

export function RecordingMenu({isOpen, onClose}: Props): ReactElement {
  const {t} = useTranslation('recording');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('menu.title')}>
      <RowGroup>
        <SensorsMenuRow onClose={onClose} />
        <WorkoutMenuRow onClose={onClose} />
        <DataScreensMenuRow onClose={onClose} />
        <VoiceRow leading={<IconBadge icon="volume-high" />} />
        <AutoPauseRow leading={<IconBadge icon="pause" />} />
      </RowGroup>
    </Sheet>
  );
}
