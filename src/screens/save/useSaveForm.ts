import {useNavigation} from '@react-navigation/native';
import {type FormikContextType, useFormik} from 'formik';
import {useRef, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import type {
  ActivityDetails,
  ActivityHeader,
} from '../../domain/activity/activity';
import {useRuntime} from '../../hooks/useRuntime';
import {formatDefaultActivityName} from '../../i18n/formatDate';
import type {RootScreenProps} from '../../navigation/types';

const DESTINATION_TABS = {saved: 'HistoryTab', discarded: 'HomeTab'} as const;

interface SaveFormState {
  form: FormikContextType<ActivityDetails>;
  isClosing: boolean;
  /** For `DiscardGuard`. */
  isLeavingRef: RefObject<boolean>;
  discardActivity(): void;
  resumeRecording(): void;
}

export function useSaveForm(activity: ActivityHeader): SaveFormState {
  const {t} = useTranslation('save');
  const navigation =
    useNavigation<RootScreenProps<'SaveActivity'>['navigation']>();
  const {recorder, device} = useRuntime();
  const [isClosing, setIsClosing] = useState(false);
  const isLeavingRef = useRef(false);
  const defaultName = formatDefaultActivityName(activity);

  async function closeActivity(
    outcome: 'saved' | 'discarded',
    write: Promise<unknown>,
  ): Promise<void> {
    setIsClosing(true);
    try {
      await write;
      showToast('success', t(`outcomes.${outcome}.success`));
      isLeavingRef.current = true;
      navigation.popTo('Tabs', {screen: DESTINATION_TABS[outcome]});
    } catch (error) {
      device.logger.logError(
        `Closing activity ${activity.id} as ${outcome} failed`,
        error,
      );
      showToast('error', t(`outcomes.${outcome}.failure`));
      setIsClosing(false);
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
    isClosing,
    isLeavingRef,
    discardActivity: () =>
      closeActivity('discarded', recorder.discardActivity()),
    resumeRecording() {
      recorder.resumeRecording();
      isLeavingRef.current = true;
      navigation.replace('Recording');
    },
  };
}
