import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {
  selectHasWriteFailure,
  selectLocationStatus,
} from '../../core/slices/deviceStatus.slice';
import type {ActiveRecording} from '../../core/slices/recording.slice';
import {isOutdoorSport} from '../../domain/sport';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {CueBanner} from '../guidance/CueBanner';
import {WarningBanner} from '../shared/WarningBanner';

interface Props {
  recording: ActiveRecording;
}

export function RecordingBanners({recording}: Props): ReactElement {
  const {t} = useTranslation('recording');
  const hasWriteFailure = useAppSelector(selectHasWriteFailure);
  const {pauseTrigger, sport} = recording;
  return (
    <>
      {isOutdoorSport(sport) && <CueBanner />}
      {hasWriteFailure && (
        <Banner
          variant="danger"
          icon="content-save-alert"
          title={t('writeFailure.title')}
          message={t('writeFailure.message')}
        />
      )}
      {pauseTrigger && (
        <Banner
          icon="pause-circle"
          title={t(`pause.${pauseTrigger}.title`)}
          message={t(`pause.${pauseTrigger}.message`)}
        />
      )}
      {isOutdoorSport(sport) && <LocationBanner />}
      <WarningBanner warning="bluetoothDenied" />
      <WarningBanner warning="bluetoothOff" />
      <WarningBanner warning="sessionExpired" />
      <WarningBanner warning="speechFailure" />
    </>
  );
}

function LocationBanner(): ReactElement | null {
  const {t} = useTranslation(['recording', 'common']);
  const {permissions} = useRuntime();
  const status = useAppSelector(selectLocationStatus);

  if (status === 'ready' || status === 'weak') {
    return null;
  }
  if (status === 'searching' || status === 'disabled') {
    return (
      <Banner
        icon="crosshairs-off"
        title={t(`location.${status}.title`)}
        message={t(`location.${status}.message`)}
      />
    );
  }
  return (
    <Banner
      variant="danger"
      icon="crosshairs-off"
      title={t(`location.${status}.title`)}
      action={{
        label: t('common:openSettings'),
        onPress: () => permissions.requestOrOpenSettings('location'),
      }}
    />
  );
}
