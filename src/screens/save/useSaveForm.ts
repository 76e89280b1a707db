import {useNavigation} from '@react-navigation/native';
import {type FormikContextType, useFormik} from 'formik';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import type {
  ActivityDetails,
  ActivityHeader,
} from '../../domain/activity/activity';
import {useRuntime} from '../../hooks/useRuntime';
import {formatDefaultActivityName} from '../../i18n/formatDate';
import type {RootScreenProps} from '../../navigation/types';

type Status = 'editing' | 'writing' | 'saved' | 'discarded' | 'resumed';

interface SaveFormState {
  form: FormikContextType<ActivityDetails>;
  isClosing: boolean;
  discardActivity(): void;
  resumeRecording(): void;
}

export function useSaveForm(activity: ActivityHeader): SaveFormState {
  const {t} = useTranslation('save');
  const navigation =
    useNavigation<RootScreenProps<'SaveActivity'>['navigation']>();
  const {recorder, device} = useRuntime();
  const [status, setStatus] = useState<Status>('editing');
  const defaultName = formatDefaultActivityName(activity);

  // Navigates in an effect, after the render that switched off the discard guard.
  useEffect(() => {
    if (status === 'saved') {
      navigation.popTo('Tabs', {screen: 'HistoryTab'});
    } else if (status === 'discarded') {
      navigation.popTo('Tabs', {screen: 'HomeTab'});
    } else if (status === 'resumed') {
      navigation.replace('Recording');
    }
  }, [navigation, status]);

  async function closeActivity(
    outcome: 'saved' | 'discarded',
    write: Promise<unknown>,
  ): Promise<void> {
    setStatus('writing');
    try {
      await write;
      showToast('success', t(`outcomes.${outcome}.success`));
      setStatus(outcome);
    } catch (error) {
      device.logger.logError(
        `Closing activity ${activity.id} as ${outcome} failed`,
        error,
      );
      showToast('error', t(`outcomes.${outcome}.failure`));
      setStatus('editing');
    }
  }

  const form = useFormik<ActivityDetails>({
    initialValues: {name: defaultName, notes: '', bikeId: activity.bikeId},
    onSubmit: ({name, notes, bikeId}) =>
      closeActivity(
        'saved',
        recorder.saveActivity({
          name: name.trim() || defaultName,
          notes: notes.trim(),
          bikeId,
        }),
      ),
  });

  return {
    form,
    isClosing: status !== 'editing',
    discardActivity: () =>
      closeActivity('discarded', recorder.discardActivity()),
    resumeRecording() {
      recorder.resumeRecording();
      setStatus('resumed');
    },
  };
}
