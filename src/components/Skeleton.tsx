import type {PropsWithChildren, ReactElement} from 'react';
import ContentLoader from 'react-content-loader/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../theme/theme';

interface Props extends PropsWithChildren {
  height: number;
}

/** Draws its children, which are SVG shapes, as a loading state. */
export function Skeleton({height, children}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ContentLoader
        animate={!isMotionReduced}
        width="100%"
        height={height}
        backgroundColor={colors.surfaceMuted}
        foregroundColor={colors.border}>
        {children}
      </ContentLoader>
    </View>
  );
}
