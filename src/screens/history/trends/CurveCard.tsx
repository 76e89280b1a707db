import uniq from 'lodash/uniq';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Dropdown} from '../../../components/Dropdown';
import {Text} from '../../../components/Text';
import type {SeasonEffort} from '../../../domain/analysis/bestEfforts';
import {listCurvePoints} from '../../../domain/analysis/seasonCurve';
import {type CurveKind, SeasonCurve} from './SeasonCurve';

interface Props {
  kind: CurveKind;
  efforts: SeasonEffort[];
}

export function CurveCard({kind, efforts}: Props): ReactElement {
  const {t} = useTranslation('history');
  const [selectedYear, setSelectedYear] = useState<number>();
  const years = uniq(
    efforts.filter(effort => effort.kind === kind).map(effort => effort.year),
  ).sort((first, second) => second - first);
  const year = years.find(value => value === selectedYear) ?? years[0];
  const points = useMemo(
    () => listCurvePoints(efforts, kind, year),
    [efforts, kind, year],
  );

  if (points.length === 0) {
    return (
      <Card title={t(`curves.${kind}.title`)}>
        <Text color="textSecondary">{t(`curves.${kind}.empty`)}</Text>
      </Card>
    );
  }
  return (
    <Card
      title={t(`curves.${kind}.title`)}
      accessory={
        <Dropdown<number>
          label={t(`curves.${kind}.season`)}
          options={years.map(value => ({value, label: String(value)}))}
          value={year}
          width={104}
          onChange={setSelectedYear}
        />
      }>
      <SeasonCurve kind={kind} year={year} points={points} />
    </Card>
  );
}
