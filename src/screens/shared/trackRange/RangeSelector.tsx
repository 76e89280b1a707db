import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Stepper} from '../../../components/Stepper';
import {READING_STYLES} from '../../../components/activity/readingStyles';
import {AreaChart} from '../../../components/charts/AreaChart';
import {RangeOverlay} from '../../../components/charts/RangeOverlay';
import {ScrubArea} from '../../../components/charts/ScrubArea';
import {
  moveNearestBound,
  type SampleRange,
  type Track,
} from '../../../domain/activity/sampleRange';
import {formatQuantity} from '../../../i18n/formatQuantity';
import {joinDetails} from '../../../i18n/joinDetails';
import {useUnits} from '../../../i18n/unitsContext';
import {SPACING} from '../../../theme/sizes';
import {listProfiles} from './listProfiles';

/** A button moves a bound by about a third of a point on the chart. */
const STEP_COUNT = 1000;
const CHART_HEIGHT = 104;

export interface RangeSelectorProps {
  /** Needs at least two samples. */
  track: Track;
  range: SampleRange;
  onChange(range: SampleRange): void;
}

export function RangeSelector({
  track: {samples},
  range,
  onChange,
}: RangeSelectorProps): ReactElement {
  const {t} = useTranslation('history');
  const units = useUnits();
  const profiles = useMemo(() => listProfiles(samples), [samples]);
  const bounds = [
    {field: 'startIndex', min: 0, max: range.endIndex - 1},
    {field: 'endIndex', min: range.startIndex + 1, max: samples.length - 1},
  ] as const;

  return (
    <>
      <ScrubArea
        aria-label={t('range.profile')}
        itemCount={samples.length}
        onScrub={index => onChange(moveNearestBound(range, index))}
        style={styles.chart}>
        {profiles.map(({field, values}) => (
          <AreaChart key={field} values={values} {...READING_STYLES[field]} />
        ))}
        <RangeOverlay {...range} itemCount={samples.length} />
      </ScrubArea>
      <RowGroup>
        {bounds.map(({field, ...limits}) => (
          <ListRow
            key={field}
            title={t(`range.${field}`)}
            subtitle={joinDetails([
              formatQuantity('duration', samples[range[field]].t, units),
              formatQuantity(
                'distance',
                samples[range[field]].distanceM,
                units,
              ),
            ])}
            trailing={
              <Stepper
                label={t(`range.${field}`)}
                value={range[field]}
                range={limits}
                step={Math.ceil(samples.length / STEP_COUNT)}
                onChange={index => onChange({...range, [field]: index})}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the handles clear of the system's back gesture at the screen edges.
  chart: {height: CHART_HEIGHT, marginHorizontal: SPACING.m},
});
