import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from './ConfirmSheet';

interface Props {
  isOpen: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

/** Asks whether to discard unsaved edits. */
export function DiscardSheet(props: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.confirm')}
      cancelLabel={t('discardChanges.cancel')}
    />
  );
}
