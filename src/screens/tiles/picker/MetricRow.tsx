import type {ReactElement} from 'react';
import {Icon} from '../../../components/Icon';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {TierChip} from '../../../components/TierChip';
import {Touchable} from '../../../components/Touchable';
import {getMetricAppearance} from '../../../components/tiles/metricAppearance';
import type {Metric} from '../../../domain/metrics/metric';
import {
  getLockedMetricLabel,
  getMetricDescription,
  getMetricLabel,
} from '../../../i18n/metricText';

interface Props {
  metric: Metric;
  isSelected: boolean;
  isLocked: boolean;
  onPress(): void;
}

export function MetricRow({
  metric,
  isSelected,
  isLocked,
  onPress,
}: Props): ReactElement {
  const label = getMetricLabel(metric.key);
  const description = getMetricDescription(metric.key);

  return (
    <Touchable
      role="radio"
      aria-label={isLocked ? getLockedMetricLabel(metric) : label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onPress}>
      <ListRow
        title={label}
        subtitle={description}
        leading={<IconBadge {...getMetricAppearance(metric)} size={40} />}
        trailing={
          <>
            {isLocked && <TierChip tier={metric.tier} />}
            {isSelected && <Icon name="check-circle" color="primary" />}
          </>
        }
      />
    </Touchable>
  );
}
