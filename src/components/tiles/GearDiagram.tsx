import range from 'lodash/range';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GearPosition} from '../../domain/sensors/sensorValues';
import {SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import type {TileBody} from './TilePanel';

/** The heights of the innermost and the outermost cog, as fractions of the diagram. */
const CHAINRING_HEIGHTS = {inner: 0.7, outer: 1};
const SPROCKET_HEIGHTS = {inner: 1, outer: 0.3};

interface Props {
  body: TileBody;
  position: GearPosition;
}

/** The chainrings and the cassette from above, with the engaged cogs highlighted. */
export function GearDiagram({
  body: {width, height, padding},
  position,
}: Props): ReactElement {
  // Without a count, the drivetrain has at least as many gears as the current one.
  const {
    frontGear,
    frontGearCount = frontGear ?? 0,
    rearGear,
    rearGearCount = rearGear ?? 0,
  } = position;
  return (
    <View
      style={[
        styles.diagram,
        {width: width - 2 * padding, height: height - 1.5 * padding},
      ]}>
      {frontGearCount > 1 && (
        <CogSet
          gear={frontGear}
          gearCount={frontGearCount}
          {...CHAINRING_HEIGHTS}
        />
      )}
      <CogSet gear={rearGear} gearCount={rearGearCount} {...SPROCKET_HEIGHTS} />
    </View>
  );
}

interface CogSetProps {
  gear?: number;
  gearCount: number;
  inner: number;
  outer: number;
}

function CogSet({gear, gearCount, inner, outer}: CogSetProps): ReactElement {
  const {colors} = useTheme();
  const step = (outer - inner) / Math.max(1, gearCount - 1);
  return (
    <View style={[styles.cogs, {flex: gearCount}]}>
      {range(gearCount).map(index => (
        <View
          key={index}
          style={[
            styles.cog,
            {
              backgroundColor:
                index + 1 === gear ? colors.primary : colors.inactive,
              height: `${100 * (inner + index * step)}%`,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {flexDirection: 'row', gap: SPACING.s},
  cogs: {alignItems: 'center', flexDirection: 'row', gap: 2},
  cog: {borderRadius: 3, flex: 1},
});
