import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import type {
  CircleOverlay,
  LineOverlay,
  MapViewProps,
} from '../../../device/mapView';
import {projectDistance, projectPoint} from '../../../domain/geo/projection';
import {
  convertFromScreen,
  convertToScreen,
  getWorldSize,
} from '../../../domain/map/viewport';
import {listVisibleSubpaths, OVERSCAN} from '../../../domain/map/visiblePath';
import {formatSvgPoints} from '../formatSvgPoints';
import type {RenderedLayerProps} from './useViewport';

type ShapeProps = Pick<RenderedLayerProps, 'frame' | 'renderedViewport'>;

const LineShape = memo(
  ({
    points,
    color,
    width,
    dashPattern,
    frame,
    renderedViewport,
  }: LineOverlay & ShapeProps): ReactElement => (
    <Path
      d={listVisibleSubpaths(points, renderedViewport, frame)
        .map(subpath => `M${formatSvgPoints(subpath)}`)
        .join('')}
      fill="none"
      stroke={color}
      strokeDasharray={dashPattern}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeWidth={width}
      testID="map-line"
    />
  ),
);

function CircleShape({
  center,
  radiusM,
  fillColor,
  strokeColor,
  frame,
  renderedViewport,
}: CircleOverlay & ShapeProps): ReactElement {
  const {x, y} = convertToScreen(projectPoint(center), renderedViewport, frame);
  const radius =
    projectDistance(radiusM, center.lat) * getWorldSize(renderedViewport.zoom);
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={fillColor}
      stroke={strokeColor}
      strokeWidth={2}
    />
  );
}

type Props = RenderedLayerProps & Pick<MapViewProps, 'lines' | 'circles'>;

/** Draws lines and circles for `renderedViewport`, and transforms the drawing to the current viewport. */
export const ShapeLayer = memo(
  ({lines, circles, viewport, ...shapeProps}: Props): ReactElement => {
    const {frame, renderedViewport} = shapeProps;
    const width = frame.width + 2 * OVERSCAN;
    const height = frame.height + 2 * OVERSCAN;

    const positionStyle = useAnimatedStyle(() => {
      const current = viewport.get();
      const origin = {x: frame.width / 2, y: frame.height / 2};
      const {x, y} = convertToScreen(
        convertFromScreen(origin, renderedViewport, frame),
        current,
        frame,
      );
      return {
        transform: [
          {translateX: x - origin.x},
          {translateY: y - origin.y},
          {rotate: `${renderedViewport.headingDeg - current.headingDeg}deg`},
          {scale: 2 ** (current.zoom - renderedViewport.zoom)},
        ],
      };
    });

    return (
      <Animated.View style={[styles.layer, positionStyle]}>
        <Svg
          width={width}
          height={height}
          viewBox={`${-OVERSCAN} ${-OVERSCAN} ${width} ${height}`}>
          {circles.map(circle => (
            <CircleShape key={circle.id} {...circle} {...shapeProps} />
          ))}
          {lines.map(({onPress, ...line}) => (
            <LineShape key={line.id} {...line} {...shapeProps} />
          ))}
        </Svg>
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  layer: {left: -OVERSCAN, position: 'absolute', top: -OVERSCAN},
});
