import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Heading} from './Heading';
import {ProgressBar} from './ProgressBar';
import {Sheet} from './Sheet';

interface Props {
  isOpen: boolean;
  title: string;
  /** What is being worked on, such as a file name. */
  message?: string;
  fraction: number;
  /** Also called when the user dismisses the sheet. */
  onCancel(): void;
}

export function ProgressSheet({
  isOpen,
  title,
  message,
  fraction,
  onCancel,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onCancel}>
      <Heading title={title} message={message} align="center" />
      <ProgressBar label={title} fraction={fraction} />
      <Button label={t('cancel')} variant="muted" onPress={onCancel} />
    </Sheet>
  );
}
