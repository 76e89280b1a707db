import {FormikProvider} from 'formik';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Screen} from '../../components/Screen';
import type {RecorderState} from '../../controllers/recording/recorderEvent';
import {isRecordingAbandoned} from '../../domain/recording/recovery';
import {useRuntime} from '../../hooks/useRuntime';
import {useSheet} from '../../hooks/useSheet';
import {SPACING} from '../../theme/sizes';
import {ActivityFields} from '../shared/ActivityFields';
import {DiscardGuard} from '../shared/DiscardGuard';
import {FtpOfferCard} from '../training/result/FtpOfferCard';
import {RecordingSummaryCard} from './RecordingSummaryCard';
import {useSaveForm} from './useSaveForm';

export function SaveActivityScreen(): ReactElement | null {
  const {recorder} = useRuntime();
  // Read once: the recorder is already closed while this screen animates out.
  const [state] = useState(() => recorder.getState());
  return state ? <SaveForm {...state} /> : null;
}

function SaveForm({activity, recording}: RecorderState): ReactElement {
  const {t} = useTranslation(['save', 'common']);
  const {form, isClosing, isLeavingRef, discardActivity, resumeRecording} =
    useSaveForm(activity);
  const discardSheet = useSheet();
  const resumeSheet = useSheet();

  const isAbandoned = isRecordingAbandoned(recording, recording.sample.t);
  return (
    <FormikProvider value={form}>
      <Screen
        title={t(`title.${activity.sport}`)}
        actions={
          !isAbandoned && (
            <Button
              icon="play"
              label={t('resume.label')}
              size="small"
              variant="header"
              isDisabled={isClosing}
              onPress={form.dirty ? resumeSheet.openSheet : resumeRecording}
            />
          )
        }
        footer={
          <View style={styles.footer}>
            <Button
              label={t('discard.label')}
              accessibilityLabel={t('discard.action')}
              variant="danger"
              isDisabled={isClosing}
              onPress={discardSheet.openSheet}
            />
            <Button
              label={t('common:save')}
              accessibilityLabel={t('save')}
              isLoading={isClosing}
              onPress={form.submitForm}
              style={styles.saveButton}
            />
          </View>
        }>
        {isAbandoned && (
          <Banner
            icon="history"
            title={t('abandoned.title')}
            message={t('abandoned.message')}
          />
        )}
        <FtpOfferCard activityId={activity.id} />
        <RecordingSummaryCard activity={activity} recording={recording} />
        <Card>
          <ActivityFields sport={activity.sport} />
        </Card>
      </Screen>
      <ConfirmSheet
        {...discardSheet.sheetProps}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={discardActivity}
      />
      <ConfirmSheet
        {...resumeSheet.sheetProps}
        title={t('resume.title')}
        message={t('resume.message')}
        confirmLabel={t('resume.confirm')}
        variant="primary"
        onConfirm={resumeRecording}
      />
      <DiscardGuard hasUnsavedChanges={form.dirty} bypassRef={isLeavingRef} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', gap: SPACING.s},
  saveButton: {flex: 1},
});
