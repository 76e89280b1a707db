import {memo, type ReactElement} from 'react';
import Svg, {Circle, Polyline} from 'react-native-svg';
import {decodePolyline} from '../../domain/geo/polyline';
import {fitPoints, type Size} from '../../domain/geo/projection';
import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/theme';
import {formatSvgPoints} from './formatSvgPoints';

interface Props extends Size {
  /** An encoded polyline of at least one point. */
  outline: string;
  color: ColorName;
  strokeWidth: number;
  hasEndpoints?: boolean;
}

/** The shape of a track, without a map behind it. */
export const TrackOutline = memo(
  ({
    outline,
    color,
    width,
    height,
    strokeWidth,
    hasEndpoints,
  }: Props): ReactElement => {
    const {colors} = useTheme();
    const points = fitPoints(
      decodePolyline(outline),
      {width, height},
      strokeWidth * 4,
    );
    const endpoints = [
      {point: points[points.length - 1], fill: colors.text},
      {point: points[0], fill: colors.success},
    ];
    return (
      <Svg width={width} height={height}>
        <Polyline
          points={formatSvgPoints(points)}
          fill="none"
          stroke={colors[color]}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={strokeWidth}
        />
        {hasEndpoints &&
          endpoints.map(({point, fill}) => (
            <Circle
              key={fill}
              cx={point.x}
              cy={point.y}
              r={7}
              fill={fill}
              stroke={colors.surface}
              strokeWidth={2.5}
            />
          ))}
      </Svg>
    );
  },
);
