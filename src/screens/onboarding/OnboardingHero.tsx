import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Circle, Path} from 'react-native-svg';
import {Text} from '../../components/Text';
import {Wordmark} from '../../components/Wordmark';
import {useLayoutSize} from '../../components/useLayoutSize';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {RADII, SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';

/** The mountains continue behind the card's rounded corners. */
const OVERLAP = RADII.sheet;
const DRAWING_WIDTH = 390;
const DRAWING_HEIGHT = 190 + OVERLAP;
const ROAD_HEIGHT = 130;

export function OnboardingHero(): ReactElement {
  const {t} = useTranslation('onboarding');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const [freeSize, handleLayout] = useLayoutSize();
  const {width} = useWindowDimensions();

  const scale = width / DRAWING_WIDTH;
  return (
    <View style={[styles.hero, {paddingTop: insets.top + SPACING.xl}]}>
      <Svg
        width={width}
        height={scale * DRAWING_HEIGHT}
        viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}
        style={styles.drawing}>
        <Path
          d="M0 140L70 86L120 118L250 0L390 130V220H0Z"
          fill={colors.onGradient}
          opacity={0.1}
        />
        <Path
          d="M44 220L290 46L390 113V220Z"
          fill={colors.brand}
          opacity={0.5}
        />
        {(freeSize?.height ?? 0) >= scale * ROAD_HEIGHT && (
          <>
            <Path
              d="M250 197L338 181C356 177 356 155 338 152L220 138C206 136 206 118 220 116L316 105C329 103 329 88 316 86L284 80"
              fill="none"
              stroke={colors.onGradient}
              strokeLinecap="round"
              strokeWidth={7}
            />
            <Circle cx={270} cy={77} r={7} fill={colors.brandAccent} />
          </>
        )}
      </Svg>
      <View style={styles.texts}>
        <Wordmark />
        {!isShortWindow && (
          <Text variant="title" color="onGradient">
            {t('tagline')}
          </Text>
        )}
      </View>
      <View onLayout={handleLayout} style={styles.freeSpace} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1},
  drawing: {bottom: -OVERLAP, left: 0, position: 'absolute'},
  texts: {gap: SPACING.m, paddingHorizontal: SPACING.xxl},
  freeSpace: {flexGrow: 1, minHeight: SPACING.xl},
});
