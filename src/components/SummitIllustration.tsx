import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../theme/theme';

const WIDTH = 210;
const HEIGHT = 160;
/** In a shorter window it shrinks, so that the actions below it stay in view. */
const FULL_SIZE_WINDOW_HEIGHT = 844;

export function SummitIllustration(): ReactElement {
  const {colors} = useTheme();
  const {height} = useWindowDimensions();
  const scale = Math.min(height / FULL_SIZE_WINDOW_HEIGHT, 1);
  return (
    <Svg
      width={WIDTH * scale}
      height={HEIGHT * scale}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Circle cx={104} cy={80} r={80} fill={colors.primaryTint} />
      <Circle cx={60} cy={46} r={11} fill={colors.highlight} />
      <Path
        d="M8 138L64 77L85 100L130 43L202 138Z"
        fill={colors.primarySoft}
        stroke={colors.primarySoft}
        strokeLinejoin="round"
        strokeWidth={8}
      />
      <Path
        d="M64 138L160 123C170 120 170 110 160 108L112 102C100 99 101 89 112 87L138 82C148 79 146 69 132 65"
        fill="none"
        stroke={colors.primary}
        strokeDasharray="1 8"
        strokeLinecap="round"
        strokeWidth={4}
      />
      <Path
        d="M130 40V12L150 19L130 27"
        fill={colors.primary}
        stroke={colors.primary}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={3}
      />
    </Svg>
  );
}
