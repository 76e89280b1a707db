import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {EmptyState} from '../../components/EmptyState';
import {ProgressSheet} from '../../components/ProgressSheet';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {useGetTrackQuery} from '../../core/queries/activities.queries';
import {
  measureRange,
  type RangeTotals,
  type Track,
} from '../../domain/activity/sampleRange';
import {useActivityChange} from '../../hooks/useActivityChange';
import {useRuntime} from '../../hooks/useRuntime';
import {useSheet} from '../../hooks/useSheet';
import {formatQuantity} from '../../i18n/formatQuantity';
import {useUnits} from '../../i18n/unitsContext';
import type {RootScreenProps} from '../../navigation/types';
import {ActivityFallback} from '../shared/ActivityFallback';
import {DiscardGuard} from '../shared/DiscardGuard';
import {TrackRangeScreen} from '../shared/trackRange/TrackRangeScreen';

export function TrimActivityScreen({
  navigation,
  route,
}: RootScreenProps<'TrimActivity'>): ReactElement {
  const {activityId} = route.params;
  const {t} = useTranslation('history');
  const {data: track, isError, refetch} = useGetTrackQuery(activityId);

  if (track === undefined) {
    return <ActivityFallback isError={isError} onRetry={refetch} />;
  }
  if (track.samples.length < 2) {
    return (
      <Screen title={t('trim.title')} onBack={navigation.goBack}>
        <EmptyState
          icon="content-cut"
          title={t('trim.tooShort.title')}
          message={t('trim.tooShort.message')}
        />
      </Screen>
    );
  }
  return <TrimEditor activityId={activityId} track={track} />;
}

function TrimEditor({
  activityId,
  track,
}: {
  activityId: string;
  track: Track;
}): ReactElement {
  const {t} = useTranslation('history');
  const navigation = useNavigation();
  const units = useUnits();
  const {activities} = useRuntime();
  const {runChange, progressProps} = useActivityChange();
  const {openSheet, sheetProps} = useSheet();
  const isTrimmedRef = useRef(false);
  const fullRange = {startIndex: 0, endIndex: track.samples.length - 1};
  const [range, setRange] = useState(fullRange);

  const isChanged = !isEqual(range, fullRange);
  const full = measureRange(track, fullRange);
  const remaining = measureRange(track, range);
  const removed = {
    distanceM: full.distanceM - remaining.distanceM,
    elapsedS: full.elapsedS - remaining.elapsedS,
  };

  function formatTotals({distanceM, elapsedS}: RangeTotals): string {
    const time = formatQuantity('duration', elapsedS, units);
    const distance = formatQuantity('distance', distanceM, units);
    return full.distanceM > 0 ? t('trim.totals', {distance, time}) : time;
  }

  function handleConfirm(): void {
    runChange(async options => {
      await activities.trimActivity(activityId, range, options);
      showToast('success', t('trim.success'));
      isTrimmedRef.current = true;
      navigation.goBack();
    });
  }

  return (
    <>
      <TrackRangeScreen
        title={t('trim.title')}
        hint={t('trim.hint')}
        track={track}
        range={range}
        onChange={setRange}
        footer={
          <>
            <Text variant="label" align="center">
              {t('trim.preview', {remaining: formatTotals(remaining)})}
            </Text>
            <Button
              icon="content-cut"
              label={t('trim.action')}
              isDisabled={!isChanged}
              onPress={openSheet}
            />
          </>
        }
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('trim.confirm.title')}
        message={t('trim.confirm.message', {removed: formatTotals(removed)})}
        confirmLabel={t('trim.confirm.action')}
        onConfirm={handleConfirm}
      />
      <ProgressSheet {...progressProps} title={t('trim.progress')} />
      <DiscardGuard hasUnsavedChanges={isChanged} bypassRef={isTrimmedRef} />
    </>
  );
}
