import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ChartCursor} from '../../../components/charts/ChartCursor';
import {ChartLegend} from '../../../components/charts/ChartLegend';
import {
  LineChart,
  type LineChartProps,
} from '../../../components/charts/LineChart';

interface Props extends LineChartProps {
  /** The index of the value that the cursor marks. */
  index: number;
}

export function TrendChart({index, ...chartProps}: Props): ReactElement {
  const {lines} = chartProps;
  return (
    <>
      <ChartLegend lines={lines} />
      <View>
        <LineChart {...chartProps} />
        <ChartCursor index={index} itemCount={lines[0].values.length} />
      </View>
    </>
  );
}
