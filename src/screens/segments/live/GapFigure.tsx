import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Touchable} from '../../../components/Touchable';
import {setComparison} from '../../../core/slices/segments.slice';
import type {Comparison} from '../../../domain/segments/effort';
import {
  getGapS,
  type TimedSegment,
} from '../../../domain/segments/liveSegments';
import {useAppDispatch} from '../../../hooks/useStore';
import {HeadlineFigure} from './HeadlineFigure';

interface Props {
  live: TimedSegment;
  comparison: Comparison;
}

function classifyGap(gapS: number): 'ahead' | 'behind' | 'level' {
  if (Math.round(gapS) === 0) {
    return 'level';
  }
  return gapS < 0 ? 'ahead' : 'behind';
}

/** A tap switches between the best and the most recent effort. */
export function GapFigure({live, comparison}: Props): ReactElement {
  const {t} = useTranslation('segments');
  const dispatch = useAppDispatch();

  const gapS = getGapS(live, comparison);
  if (gapS === undefined) {
    return (
      <HeadlineFigure
        label={t('live.firstEffort')}
        quantity="percent"
        value={100 * live.fraction}
        variant="neutral"
      />
    );
  }
  const status = classifyGap(gapS);
  const isRecord =
    live.phase === 'finished' && comparison === 'best' && status === 'ahead';
  const variant = status === 'level' ? 'neutral' : status;
  return (
    <Touchable
      accessibilityHint={t('live.comparisonHint')}
      onPress={() =>
        dispatch(setComparison(comparison === 'best' ? 'recent' : 'best'))
      }>
      <HeadlineFigure
        label={isRecord ? t('live.newBest') : t(`live.${status}.${comparison}`)}
        quantity="timeGap"
        value={gapS}
        variant={isRecord ? 'record' : variant}
      />
    </Touchable>
  );
}
