import range from 'lodash/range';
import {Fragment, type ReactElement} from 'react';
import ContentLoader, {Rect} from 'react-content-loader/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {RADII} from '../theme/sizes';
import {useTheme} from '../theme/theme';

const THUMBNAIL_SIZE = 56;
const ROW_HEIGHT = 76;

interface Props {
  rowCount?: number;
}

/** The loading state of rows that have a thumbnail and two lines of text. */
export function ListSkeleton({rowCount = 4}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ContentLoader
        animate={!isMotionReduced}
        width="100%"
        height={(rowCount - 1) * ROW_HEIGHT + THUMBNAIL_SIZE}
        backgroundColor={colors.surfaceMuted}
        foregroundColor={colors.border}>
        {range(0, rowCount * ROW_HEIGHT, ROW_HEIGHT).map(y => (
          <Fragment key={y}>
            <Rect
              y={y}
              width={THUMBNAIL_SIZE}
              height={THUMBNAIL_SIZE}
              rx={RADII.tile}
            />
            <Rect x={68} y={y + 10} width="40%" height={14} rx={7} />
            <Rect x={68} y={y + 34} width="60%" height={12} rx={6} />
          </Fragment>
        ))}
      </ContentLoader>
    </View>
  );
}
