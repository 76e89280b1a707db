import max from 'lodash/max';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {Summary} from '../../../domain/activity/activity';
import {divideValues} from '../../../domain/metrics/arithmetic';
import {useSheet} from '../../../hooks/useSheet';
import {type Column, SplitHeader, SplitRow} from './SplitRow';

const PREVIEW_ROW_COUNT = 10;
/** A narrower window has room for four columns instead of five. */
const MIN_WIDE_WINDOW_WIDTH = 370;

interface Props<Row> {
  title: string;
  rows: readonly Row[];
  /** In order of importance. Those without values are left out. */
  columns: Column<Row>[];
  formatRowName(row: Row, index: number): string;
}

/** Laps or splits. A long table continues in a sheet, where it is virtualized. */
export function SplitTable<Row extends Pick<Summary, 'avgSpeedMs'>>({
  title,
  rows,
  columns,
  formatRowName,
}: Props<Row>): ReactElement {
  const {t} = useTranslation('history');
  const {width} = useWindowDimensions();
  const {openSheet, sheetProps} = useSheet();

  const maxSpeedMs = max(rows.map(row => row.avgSpeedMs));
  const visibleColumns = columns
    .filter(({getValue}) => rows.some(row => getValue(row) !== undefined))
    .slice(0, width < MIN_WIDE_WINDOW_WIDTH ? 4 : 5);

  function renderRow(row: Row, index: number): ReactElement {
    return (
      <SplitRow
        key={index}
        name={formatRowName(row, index)}
        row={row}
        columns={visibleColumns}
        barFraction={divideValues(row.avgSpeedMs, maxSpeedMs) ?? 0}
      />
    );
  }

  return (
    <>
      <Text role="heading" variant="label">
        {title}
      </Text>
      <View>
        <SplitHeader columns={visibleColumns} />
        {rows.slice(0, PREVIEW_ROW_COUNT).map(renderRow)}
      </View>
      {rows.length > PREVIEW_ROW_COUNT && (
        <Button
          label={t('splits.showAll', {rowCount: rows.length})}
          size="small"
          variant="tinted"
          onPress={openSheet}
        />
      )}
      <Sheet {...sheetProps} title={title} hasList>
        <SplitHeader columns={visibleColumns} />
        <FlatList
          data={rows}
          renderItem={({item, index}) => renderRow(item, index)}
        />
      </Sheet>
    </>
  );
}
