import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {QuantityFigure} from '../../components/QuantityFigure';
import {RowGroup} from '../../components/RowGroup';
import {getSpeedStatistic} from '../../components/activity/listSummaryStatistics';
import type {Lap} from '../../domain/activity/activity';
import type {Sport} from '../../domain/sport';
import {formatQuantity} from '../../i18n/formatQuantity';
import {joinDetails} from '../../i18n/joinDetails';
import {useUnits} from '../../i18n/unitsContext';

interface Props {
  laps: Lap[];
  sport: Sport;
}

export function LapsCard({laps, sport}: Props): ReactElement {
  const {t} = useTranslation(['history', 'common']);
  const units = useUnits();
  return (
    <Card title={t('laps')}>
      <RowGroup>
        {laps.map((lap, index) => {
          const {quantity, value} = getSpeedStatistic(lap, sport);
          return (
            <ListRow
              key={lap.startT}
              title={t('common:lapNumber', {lapNumber: index + 1})}
              subtitle={joinDetails([
                formatQuantity('distance', lap.distanceM, units),
                formatQuantity(quantity, value, units),
              ])}
              trailing={
                <QuantityFigure
                  quantity="duration"
                  value={lap.movingS}
                  size={22}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Card>
  );
}
