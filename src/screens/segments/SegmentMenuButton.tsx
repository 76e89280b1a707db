import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_SEGMENT_NAME_LENGTH,
  type Segment,
  type SegmentChanges,
} from '../../../contract/segments';
import type {ButtonVariant} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import type {MenuItem} from '../../components/MenuSheet';
import {showToast} from '../../components/Toast';
import {useRuntime} from '../../hooks/useRuntime';
import {useSheet} from '../../hooks/useSheet';
import {MenuButton} from '../shared/MenuButton';
import {useSegmentErrorMessage} from './useSegmentErrorMessage';

interface Props {
  segment: Segment;
  variant: ButtonVariant;
  onDeleted?(): void;
}

export function SegmentMenuButton({
  segment,
  variant,
  onDeleted,
}: Props): ReactElement {
  const {t} = useTranslation('segments');
  const {segments} = useRuntime();
  const getErrorMessage = useSegmentErrorMessage();
  const publishSheet = useSheet();

  function showResult(change: Promise<void>, successMessage: string): void {
    change.then(
      () => showToast('success', successMessage),
      error => showToast('error', getErrorMessage(error)),
    );
  }

  function updateSegment(
    changes: SegmentChanges,
    successMessage: string,
  ): void {
    showResult(segments.updateSegment(segment, changes), successMessage);
  }

  function deleteSegment(): void {
    showResult(
      segments.deleteSegment(segment.id).then(onDeleted),
      t('menu.deleted'),
    );
  }

  const visibilityItem: MenuItem =
    segment.visibility === 'private'
      ? {
          icon: 'earth',
          label: t('menu.publish'),
          onPress: publishSheet.openSheet,
        }
      : {
          icon: 'lock-outline',
          label: t('menu.unpublish'),
          onPress: () =>
            updateSegment({visibility: 'private'}, t('menu.unpublished')),
        };
  return (
    <>
      <MenuButton
        label={t('menu.open', {name: segment.name})}
        variant={variant}
        title={segment.name}
        items={[visibilityItem]}
        renaming={{
          title: t('menu.renameTitle'),
          initialName: segment.name,
          maxLength: MAX_SEGMENT_NAME_LENGTH,
          onSave: name => updateSegment({name}, t('menu.renamed')),
        }}
        deletion={{
          title: t('menu.deleteTitle'),
          message: t('menu.deleteMessage', {name: segment.name}),
          confirmLabel: t('menu.deleteConfirm'),
          onConfirm: deleteSegment,
        }}
      />
      <ConfirmSheet
        {...publishSheet.sheetProps}
        title={t('menu.publishTitle')}
        message={t('menu.publishMessage')}
        confirmLabel={t('menu.publish')}
        variant="primary"
        onConfirm={() =>
          updateSegment({visibility: 'public'}, t('menu.published'))
        }
      />
    </>
  );
}
