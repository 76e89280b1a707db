import {useTranslation} from 'react-i18next';
import {
  MAX_SEGMENT_DISTANCE_M,
  MIN_SEGMENT_DISTANCE_M,
} from '../../../contract/segments';
import {PrivacyZoneError} from '../../controllers/segments/segmentController';
import type {UnitSystem} from '../../domain/units';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {formatQuantity} from '../../i18n/formatQuantity';
import {i18n} from '../../i18n/i18n';
import {useUnits} from '../../i18n/unitsContext';
import {BackendError} from '../../services/backendError';

export function formatLengthError(units: UnitSystem): string {
  return i18n.t('segments:errors.invalidSegmentLength', {
    min: formatQuantity('shortDistance', MIN_SEGMENT_DISTANCE_M, units),
    max: formatQuantity('totalDistance', MAX_SEGMENT_DISTANCE_M, units),
  });
}

/** Returns a function that gives the user's message for a failed segment request. */
export function useSegmentErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation('segments');
  const units = useUnits();
  const getRequestMessage = useErrorMessage();

  return error => {
    if (error instanceof PrivacyZoneError) {
      return t('errors.privacyZone');
    }
    switch (error instanceof BackendError && error.code) {
      case 'invalidSegmentLength':
        return formatLengthError(units);
      case 'tooManySegments':
        return t('errors.tooManySegments');
      default:
        return getRequestMessage(error);
    }
  };
}
