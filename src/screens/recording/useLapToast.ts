import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import {useRuntime} from '../../hooks/useRuntime';
import {formatQuantity} from '../../i18n/formatQuantity';
import {joinDetails} from '../../i18n/joinDetails';
import {useUnits} from '../../i18n/unitsContext';

/** Confirms a press of the lap button with the lap's time and distance. */
export function useLapToast(): void {
  const {t} = useTranslation();
  const {recorder} = useRuntime();
  const units = useUnits();
  useEffect(
    () =>
      recorder.subscribe(event => {
        if (event.type === 'lapCompleted' && event.lap.trigger === 'manual') {
          const details = [
            t('lapNumber', {lapNumber: event.lapIndex + 1}),
            formatQuantity('duration', event.lap.movingS, units),
            formatQuantity('distance', event.lap.distanceM, units),
          ];
          showToast('success', joinDetails(details));
        }
      }),
    [recorder, t, units],
  );
}
