import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {DoubleTapBlocker} from '../../components/DoubleTapBlocker';
import {Touchable} from '../../components/Touchable';
import type {ActiveRecording} from '../../core/slices/recording.slice';
import {useRuntime} from '../../hooks/useRuntime';
import {RECORDING_CONTROL_SIZE, SPACING} from '../../theme/sizes';
import {HoldButton} from './HoldButton';
import {RoundControlFace} from './RoundControlFace';
import {useLapToast} from './useLapToast';

interface Props {
  recording: ActiveRecording;
  onFinish(): void;
}

export function RecordingControls({recording, onFinish}: Props): ReactElement {
  const {t} = useTranslation('recording');
  const {recorder} = useRuntime();
  useLapToast();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('lap')}
        onPress={() => recorder.completeLap('manual')}>
        <RoundControlFace
          icon="flag-variant"
          iconColor="text"
          label={t('lap')}
        />
      </Touchable>
      {recording.pauseTrigger === 'manual' ? (
        <Button
          icon="play"
          label={t('resume')}
          onPress={() => recorder.resumeRecording()}
          style={styles.mainButton}
        />
      ) : (
        <Button
          icon="pause"
          label={t('pauseAction')}
          variant="inverse"
          onPress={() => recorder.pauseRecording()}
          style={styles.mainButton}
        />
      )}
      <HoldButton
        icon="stop"
        iconColor="heartRate"
        label={t('finish')}
        hint={t('holdToFinish')}
        onHold={onFinish}
      />
      <DoubleTapBlocker />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.m},
  mainButton: {
    flex: 1,
    minHeight: RECORDING_CONTROL_SIZE,
    paddingHorizontal: SPACING.xs,
  },
});
