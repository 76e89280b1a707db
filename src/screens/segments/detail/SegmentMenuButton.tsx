import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_SEGMENT_NAME_LENGTH,
  type Segment,
  type SegmentChanges,
} from '../../../../contract/segments';
import type {ButtonVariant} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {IconButton} from '../../../components/IconButton';
import {type MenuItem, MenuSheet} from '../../../components/MenuSheet';
import {NameSheet} from '../../../components/NameSheet';
import {showToast} from '../../../components/Toast';
import {useRuntime} from '../../../hooks/useRuntime';
import {useSheet} from '../../../hooks/useSheet';
import {useSegmentErrorMessage} from '../useSegmentErrorMessage';

interface Props {
  segment: Segment;
  variant: ButtonVariant;
  onDeleted(): void;
}

export function SegmentMenuButton({
  segment,
  variant,
  onDeleted,
}: Props): ReactElement {
  const {t} = useTranslation(['segments', 'common']);
  const {segments} = useRuntime();
  const getErrorMessage = useSegmentErrorMessage();
  const menuSheet = useSheet();
  const renameSheet = useSheet();
  const publishSheet = useSheet();
  const deleteSheet = useSheet();

  function reportOutcome(change: Promise<void>, successMessage: string): void {
    change.then(
      () => showToast('success', successMessage),
      error => showToast('error', getErrorMessage(error)),
    );
  }

  function updateSegment(
    changes: SegmentChanges,
    successMessage: string,
  ): void {
    reportOutcome(segments.updateSegment(segment, changes), successMessage);
  }

  function deleteSegment(): void {
    reportOutcome(
      segments.deleteSegment(segment.id).then(onDeleted),
      t('menu.deleted'),
    );
  }

  const items: MenuItem[] = [
    {
      icon: 'pencil-outline',
      label: t('common:rename'),
      onPress: renameSheet.openSheet,
    },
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
        },
    {
      icon: 'trash-can-outline',
      label: t('common:delete'),
      isDestructive: true,
      onPress: deleteSheet.openSheet,
    },
  ];
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('menu.open')}
        variant={variant}
        onPress={menuSheet.openSheet}
      />
      <MenuSheet {...menuSheet.sheetProps} title={segment.name} items={items} />
      <NameSheet
        {...renameSheet.sheetProps}
        title={t('menu.renameTitle')}
        initialName={segment.name}
        maxLength={MAX_SEGMENT_NAME_LENGTH}
        onSave={name => updateSegment({name}, t('menu.renamed'))}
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
      <ConfirmSheet
        {...deleteSheet.sheetProps}
        title={t('menu.deleteTitle')}
        message={t('menu.deleteMessage', {name: segment.name})}
        confirmLabel={t('menu.deleteConfirm')}
        onConfirm={deleteSegment}
      />
    </>
  );
}
