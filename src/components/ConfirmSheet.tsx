import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Heading} from './Heading';
import {Sheet} from './Sheet';

interface Props {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Heading title={title} message={message} align="center" />
      <Button label={confirmLabel} variant={variant} onPress={handleConfirm} />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="muted"
        onPress={onClose}
      />
    </Sheet>
  );
}
