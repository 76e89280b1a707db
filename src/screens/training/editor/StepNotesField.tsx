import without from 'lodash/without';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {LabeledField} from '../../../components/form/LabeledField';
import {formatCadenceTarget} from '../../../i18n/formatWorkout';
import {SPACING} from '../../../theme/sizes';
import type {StepFormState} from './useStepForm';

/** The cadence target and the messages of an imported step, each with a button that removes it. */
export function StepNotesField({
  form,
}: Pick<StepFormState, 'form'>): ReactElement | null {
  const {t} = useTranslation('training');
  const {cadence, messages = []} = form.values;

  if (cadence === undefined && messages.length === 0) {
    return null;
  }
  return (
    <LabeledField label={t('editor.step.notes')}>
      {cadence && (
        <NoteRow
          icon="autorenew"
          text={formatCadenceTarget(cadence)}
          onRemove={() => form.setFieldValue('cadence', undefined)}
        />
      )}
      {messages.map((message, index) => (
        <NoteRow
          key={index}
          icon="message-text-outline"
          text={message.text}
          onRemove={() =>
            form.setFieldValue('messages', without(messages, message))
          }
        />
      ))}
    </LabeledField>
  );
}

interface NoteRowProps {
  icon: IconName;
  text: string;
  onRemove(): void;
}

function NoteRow({icon, text, onRemove}: NoteRowProps): ReactElement {
  const {t} = useTranslation('training');
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} color="textSecondary" />
      <Text style={styles.text}>{text}</Text>
      <IconButton
        icon="trash-can-outline"
        label={t('editor.step.removeNote', {text})}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.s},
  text: {flex: 1},
});
