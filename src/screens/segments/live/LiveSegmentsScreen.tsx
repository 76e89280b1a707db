import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {OptionRow} from '../../../components/OptionRow';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {selectLiveSegments} from '../../../core/selectors/segments';
import {
  LIVE_SCOPES,
  selectSegmentPreferences,
  setComparison,
  setLiveScope,
} from '../../../core/slices/segments.slice';
import {COMPARISONS} from '../../../domain/segments/effort';
import {isTimed, type LiveSegment} from '../../../domain/segments/liveSegments';
import {useRuntime} from '../../../hooks/useRuntime';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {formatDistanceAhead} from '../../../i18n/formatGuidance';
import {useUnits} from '../../../i18n/unitsContext';
import type {RootScreenProps} from '../../../navigation/types';
import {SegmentThumbnail} from '../SegmentThumbnail';
import {formatReferenceTimes} from '../segmentAppearance';

export function LiveSegmentsScreen({
  navigation,
}: RootScreenProps<'LiveSegments'>): ReactElement {
  const {t} = useTranslation('segments');
  const dispatch = useAppDispatch();
  const units = useUnits();
  const {race} = useRuntime();
  const {comparison, liveScope} = useAppSelector(selectSegmentPreferences);
  const {choices = [], current} = useAppSelector(selectLiveSegments) ?? {};

  function formatStatus(live: LiveSegment): string {
    return isTimed(live)
      ? t(`live.phases.${live.phase}`)
      : t('away', {
          distance: formatDistanceAhead(live.distanceToStartM, units),
        });
  }

  function handleChoice({segment}: LiveSegment): void {
    race.chooseSegment(segment.id);
    navigation.goBack();
  }

  return (
    <Screen title={t('live.title')} onBack={navigation.goBack}>
      <Card title={t('live.choices')}>
        {choices.length === 0 ? (
          <Text color="textSecondary">{t(`live.noChoices.${liveScope}`)}</Text>
        ) : (
          <RowGroup>
            {choices.map(live => (
              <OptionRow
                key={live.segment.id}
                title={live.segment.name}
                subtitle={`${formatStatus(live)}\n${formatReferenceTimes(live.references)}`}
                leading={<SegmentThumbnail segment={live.segment} />}
                isSelected={live === current}
                onPress={() => handleChoice(live)}
              />
            ))}
          </RowGroup>
        )}
      </Card>
      <Card title={t('live.comparison')}>
        <SegmentedControl
          label={t('live.comparison')}
          options={COMPARISONS.map(value => ({
            value,
            label: t(`detail.${value}`),
          }))}
          value={comparison}
          onChange={value => dispatch(setComparison(value))}
        />
      </Card>
      <Card title={t('live.scope')}>
        <SegmentedControl
          label={t('live.scope')}
          options={LIVE_SCOPES.map(value => ({
            value,
            label: t(`live.scopes.${value}`),
          }))}
          value={liveScope}
          onChange={value => dispatch(setLiveScope(value))}
        />
        <Text variant="caption" color="textSecondary">
          {t('live.scopeHint')}
        </Text>
      </Card>
    </Screen>
  );
}
