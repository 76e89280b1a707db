import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {useLayoutSize} from '../useLayoutSize';
import {TrackOutline} from './TrackOutline';

interface Props {
  outline: string;
  height: number;
}

/** A recorded track across the width of a card. */
export function TrackPreview({outline, height}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={t('recordedTrack')}
      onLayout={handleLayout}
      style={[styles.frame, {backgroundColor: colors.surfaceMuted, height}]}>
      {size && (
        <TrackOutline
          {...size}
          outline={outline}
          color="track"
          strokeWidth={4}
          hasEndpoints
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: RADII.tile},
});
