import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import type {LiveShare} from '../../domain/liveTracking/liveShare';
import {useRuntime} from '../../hooks/useRuntime';
import {useSheet} from '../../hooks/useSheet';
import {useFailureToast} from './useFailureToast';

interface Props {
  share: LiveShare;
}

export function RevokeButton({share}: Props): ReactElement {
  const {t} = useTranslation('liveTracking');
  const {liveTracking} = useRuntime();
  const {openSheet, sheetProps} = useSheet();
  const showFailure = useFailureToast();
  return (
    <>
      <Button
        label={t('revoke.action')}
        variant="danger"
        size="small"
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('revoke.title')}
        message={t('revoke.message')}
        confirmLabel={t('revoke.confirm')}
        onConfirm={() => liveTracking.revokeShare(share).catch(showFailure)}
      />
    </>
  );
}
