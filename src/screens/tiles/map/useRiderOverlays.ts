import {useTranslation} from 'react-i18next';
import type {MapMarker, MapPolyline} from '../../../components/map/mapContent';
import {selectSnapshot} from '../../../core/slices/live.slice';
import {type GeoPoint, hasPosition} from '../../../domain/geo/point';
import {EMPTY_LIVE_TRACK} from '../../../domain/map/liveTrack';
import {useAppSelector} from '../../../hooks/useStore';

const TRACK_STYLE = {color: 'track', width: 5} as const;

interface RiderOverlays {
  /** Without a signal, the last known one. */
  position: GeoPoint;
  headingDeg?: number;
  polylines: MapPolyline[];
  marker: MapMarker;
}

/** Returns the rider and the ridden track, once there has been a position. */
export function useRiderOverlays(): RiderOverlays | undefined {
  const {t} = useTranslation('maps');
  const snapshot = useAppSelector(selectSnapshot);
  const {history, tail, headingDeg} = snapshot?.track ?? EMPTY_LIVE_TRACK;
  const sample = snapshot?.recording.sample;
  const hasSignal = sample !== undefined && hasPosition(sample);
  const position = hasSignal ? sample : tail.at(-1);
  return (
    position && {
      position,
      headingDeg,
      polylines: [
        {id: 'history', points: history, ...TRACK_STYLE},
        {id: 'tail', points: tail, ...TRACK_STYLE},
      ],
      marker: {
        id: 'rider',
        kind: 'rider',
        point: position,
        headingDeg: hasSignal ? headingDeg : undefined,
        color: hasSignal ? 'primary' : 'textSecondary',
        label: hasSignal ? t('live.position') : t('live.lastPosition'),
      },
    }
  );
}
