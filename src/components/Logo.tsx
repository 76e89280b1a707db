import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../theme/theme';

interface Props {
  size: number;
}

/** The mark of assets/icon/logo.svg, for use on the gradient. */
export function Logo({size}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M7 41L33 36.5A5.5 5.5 0 0 0 33 25.6L15 23.4A5 5 0 0 1 15 13.5L29 10.5"
        fill="none"
        stroke={colors.onGradient}
        strokeLinecap="round"
        strokeWidth={5}
      />
      <Circle cx={38} cy={8.5} r={4} fill={colors.brandAccent} />
    </Svg>
  );
}
