import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';

interface Props {
  onPress(): void;
}

export function CloseButton({onPress}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="close"
      label={t('close')}
      variant="muted"
      onPress={onPress}
    />
  );
}
