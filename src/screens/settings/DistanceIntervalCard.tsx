import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DropdownRow} from '../../components/DropdownRow';
import {RowGroup} from '../../components/RowGroup';
import {Text} from '../../components/Text';
import type {DistanceInterval} from '../../domain/settings';
import {getUnitLabel} from '../../i18n/formatQuantity';
import {useUnits} from '../../i18n/unitsContext';

const UNIT_COUNTS = [0, 0.5, 1, 2, 5, 10, 20];
const INTERVAL_SPORTS = ['ride', 'run'] as const;

interface Props {
  title: string;
  description: string;
  interval: DistanceInterval;
  onChange(interval: DistanceInterval): void;
}

export function DistanceIntervalCard({
  title,
  description,
  interval,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const unit = getUnitLabel('distance', useUnits());
  const options = UNIT_COUNTS.map(value => ({
    value,
    label: value === 0 ? t('common:off') : t('interval.every', {value, unit}),
  }));
  return (
    <Card title={title}>
      <Text color="textSecondary">{description}</Text>
      <RowGroup>
        {INTERVAL_SPORTS.map(sport => (
          <DropdownRow
            key={sport}
            label={t(`interval.${sport}`)}
            options={options}
            value={interval[sport]}
            width={164}
            onChange={value => onChange({...interval, [sport]: value})}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
