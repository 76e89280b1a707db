import {Formik, type FormikHelpers} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {
  MAX_SEGMENT_NAME_LENGTH,
  type Segment,
} from '../../../../contract/segments';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {ToggleRow} from '../../../components/ToggleRow';
import {TextField} from '../../../components/form/TextField';
import {runTask} from '../../../device/runTask';
import type {Sample} from '../../../domain/activity/activity';
import {cutSegment} from '../../../domain/segments/cutSegment';
import {useRuntime} from '../../../hooks/useRuntime';
import {useSegmentErrorMessage} from '../useSegmentErrorMessage';

const INITIAL_VALUES = {name: '', isPublic: false};
type Values = typeof INITIAL_VALUES;

interface Props {
  isOpen: boolean;
  samples: readonly Sample[];
  sport: Segment['sport'];
  onSaved(segmentId: string): void;
  onClose(): void;
}

/** The form encloses the sheet, so that its values survive closing it to adjust the range. */
export function SaveSegmentSheet({
  samples,
  sport,
  onSaved,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation(['segments', 'common']);
  const {device, segments} = useRuntime();
  const getErrorMessage = useSegmentErrorMessage();

  async function handleSubmit(
    {name, isPublic}: Values,
    {setStatus}: FormikHelpers<Values>,
  ): Promise<void> {
    setStatus(undefined);
    try {
      const {id} = await segments.createSegment({
        ...(await runTask(cutSegment(samples), device.clock)),
        name,
        sport,
        visibility: isPublic ? 'public' : 'private',
      });
      onSaved(id);
    } catch (error) {
      setStatus(getErrorMessage(error));
    }
  }

  return (
    <Formik
      initialValues={INITIAL_VALUES}
      validationSchema={object({
        name: string().trim().required(t('common:validation.required')),
      })}
      onSubmit={handleSubmit}>
      {({isSubmitting, setFieldValue, status, submitForm, values}) => (
        <Sheet {...sheetProps} title={t('create.detailsTitle')}>
          <TextField
            name="name"
            label={t('common:name')}
            placeholder={t('create.namePlaceholder')}
            maxLength={MAX_SEGMENT_NAME_LENGTH}
            autoFocus
          />
          <ToggleRow
            title={t('create.publish')}
            subtitle={t('create.publishHint')}
            isOn={values.isPublic}
            onChange={isOn => setFieldValue('isPublic', isOn)}
          />
          {status !== undefined && (
            <Banner
              icon="alert-circle-outline"
              title={status}
              variant="danger"
            />
          )}
          <Button
            label={t('create.save')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('create.uploadHint')}
          </Text>
        </Sheet>
      )}
    </Formik>
  );
}
