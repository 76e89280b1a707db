import {type ReactElement, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_SEGMENT_DISTANCE_M,
  MIN_SEGMENT_DISTANCE_M,
} from '../../../../contract/segments';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {useGetTrackQuery} from '../../../core/queries/activities.queries';
import type {Sample} from '../../../domain/activity/activity';
import {listTrackGaps} from '../../../domain/activity/listTrackGaps';
import type {
  RangeTotals,
  SampleRange,
} from '../../../domain/activity/sampleRange';
import {hasPosition} from '../../../domain/geo/point';
import {useSheet} from '../../../hooks/useSheet';
import {formatQuantity} from '../../../i18n/formatQuantity';
import {useUnits} from '../../../i18n/unitsContext';
import type {RootScreenProps} from '../../../navigation/types';
import {ActivityFallback} from '../../shared/ActivityFallback';
import {DiscardGuard} from '../../shared/DiscardGuard';
import {TrackRangeScreen} from '../../shared/trackRange/TrackRangeScreen';
import {formatLengthError} from '../useSegmentErrorMessage';
import {SaveSegmentSheet} from './SaveSegmentSheet';

/** Measures from the first position to the last, which are the segment's ends. */
function measureSegment(samples: Sample[]): RangeTotals {
  const first = samples.find(hasPosition);
  const last = samples.findLast(hasPosition);
  return first && last
    ? {distanceM: last.distanceM - first.distanceM, elapsedS: last.t - first.t}
    : {distanceM: 0, elapsedS: 0};
}

export function CreateSegmentScreen({
  navigation,
  route,
}: RootScreenProps<'CreateSegment'>): ReactElement {
  const {activityId, sport} = route.params;
  const {t} = useTranslation('segments');
  const units = useUnits();
  const {data: track, isError, refetch} = useGetTrackQuery(activityId);
  const {openSheet, sheetProps} = useSheet();
  const [selectedRange, setSelectedRange] = useState<SampleRange>();
  const isSavedRef = useRef(false);
  const gaps = useMemo(() => listTrackGaps(track?.samples ?? []), [track]);

  function getSelectionError(
    samples: Sample[],
    distanceM: number,
  ): string | undefined {
    if (
      distanceM < MIN_SEGMENT_DISTANCE_M ||
      distanceM > MAX_SEGMENT_DISTANCE_M
    ) {
      return formatLengthError(units);
    }
    const startT = samples[0].t;
    const endT = samples[samples.length - 1].t;
    const gap = gaps.find(({from, to}) => from.t < endT && to.t > startT);
    return (
      gap &&
      t('create.trackGap', {
        distance: formatQuantity('distance', gap.from.distanceM, units),
      })
    );
  }

  function handleSaved(segmentId: string): void {
    isSavedRef.current = true;
    sheetProps.onClose();
    showToast('success', t('create.success'));
    navigation.replace('SegmentDetail', {segmentId});
  }

  if (track === undefined) {
    return <ActivityFallback isError={isError} onRetry={refetch} />;
  }
  const range = selectedRange ?? {
    startIndex: 0,
    endIndex: track.samples.length - 1,
  };
  const samples = track.samples.slice(range.startIndex, range.endIndex + 1);
  const {distanceM, elapsedS} = measureSegment(samples);
  const selectionError = getSelectionError(samples, distanceM);
  const summary = t('create.selection', {
    distance: formatQuantity('distance', distanceM, units),
    time: formatQuantity('duration', elapsedS, units),
  });
  return (
    <>
      <TrackRangeScreen
        title={t('create.title')}
        hint={t('create.hint')}
        track={track}
        range={range}
        onChange={setSelectedRange}
        footer={
          <>
            <Text
              variant="label"
              align="center"
              color={selectionError ? 'danger' : 'text'}>
              {selectionError ?? summary}
            </Text>
            <Button
              label={t('create.continue')}
              isDisabled={selectionError !== undefined}
              onPress={openSheet}
            />
          </>
        }
      />
      <SaveSegmentSheet
        {...sheetProps}
        samples={samples}
        sport={sport}
        onSaved={handleSaved}
      />
      <DiscardGuard
        hasUnsavedChanges={selectedRange !== undefined}
        bypassRef={isSavedRef}
      />
    </>
  );
}
