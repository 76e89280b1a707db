import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useSettings} from '../../hooks/useSettings';
import {LocationRequiredSheet} from './LocationRequiredSheet';
import {useStartRecording} from './useStartRecording';

/** Starts the sport that is selected on Home. */
export function StartActivityButton(): ReactElement {
  const {t} = useTranslation('recording');
  const [{sport}] = useSettings();
  const {startRecording, locationSheetProps} = useStartRecording();
  return (
    <>
      <Button
        label={t(`start.${sport}`)}
        onPress={() => startRecording(sport)}
      />
      <LocationRequiredSheet {...locationSheetProps} />
    </>
  );
}
