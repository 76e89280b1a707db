import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {ListRow} from '../../../components/ListRow';
import {QuantityFigure} from '../../../components/QuantityFigure';
import {RowGroup} from '../../../components/RowGroup';
import type {ActivityReview} from '../../../core/queries/activities.queries';
import type {BestEffort} from '../../../domain/analysis/bestEfforts';
import {convertSpeedToPace, type UnitSystem} from '../../../domain/units';
import {formatQuantity} from '../../../i18n/formatQuantity';
import {useUnits} from '../../../i18n/unitsContext';
import {formatEffortSpan} from '../formatEffort';

type Props = Pick<ActivityReview, 'activity' | 'bestEfforts'>;

function formatRate(
  {kind, value}: BestEffort,
  weightKg: number,
  units: UnitSystem,
): string {
  switch (kind) {
    case 'power':
      return formatQuantity('powerPerMass', value / weightKg, units);
    case 'rideSpeed':
      return formatQuantity('speed', value, units);
    case 'runSpeed':
      return formatQuantity('pace', convertSpeedToPace(value), units);
  }
}

export function BestEffortsCard({activity, bestEfforts}: Props): ReactElement {
  const {t} = useTranslation('history');
  const units = useUnits();
  return (
    <Card title={t('bestEfforts.title')}>
      <RowGroup>
        {bestEfforts.map(effort => (
          <ListRow
            key={`${effort.kind} ${effort.span}`}
            title={formatEffortSpan(effort)}
            subtitle={formatRate(effort, activity.athlete.weightKg, units)}
            trailing={
              <>
                {effort.isRecord && (
                  <Chip
                    icon="trophy"
                    label={t('bestEfforts.record')}
                    accessibilityLabel={t('bestEfforts.recordLabel', {
                      span: formatEffortSpan(effort),
                    })}
                    variant="warning"
                  />
                )}
                <View style={styles.result}>
                  {effort.kind === 'power' ? (
                    <QuantityFigure
                      quantity="power"
                      value={effort.value}
                      size={22}
                    />
                  ) : (
                    <QuantityFigure
                      quantity="duration"
                      value={effort.span / effort.value}
                      size={22}
                    />
                  )}
                </View>
              </>
            }
          />
        ))}
      </RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  result: {alignItems: 'flex-end', minWidth: 64},
});
