import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FitnessService} from '../../../contract/services';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/Toast';
import {useRuntime} from '../../hooks/useRuntime';
import {useSheet} from '../../hooks/useSheet';
import {useSignIn} from '../../hooks/useSignIn';
import {
  useCreateAuthorizationMutation,
  useDeleteConnectionMutation,
} from '../../services/services.api';

interface Props {
  service: FitnessService;
}

export function ServiceRow({service}: Props): ReactElement {
  const {t} = useTranslation('sharing');
  const {isSignedIn} = useSignIn();
  return service.isConnected ? (
    <ListRow
      title={service.name}
      subtitle={t('services.connected')}
      leading={<IconBadge icon="check" color="success" />}
      trailing={<DisconnectButton service={service} />}
    />
  ) : (
    <ListRow
      title={service.name}
      subtitle={t(
        isSignedIn ? 'services.notConnected' : 'services.signInFirst',
      )}
      leading={<IconBadge icon="link-variant" />}
      trailing={<ConnectButton service={service} />}
    />
  );
}

function ConnectButton({service: {id, name}}: Props): ReactElement {
  const {t} = useTranslation('sharing');
  const {linking} = useRuntime().device;
  const {isSignedIn, openSignIn} = useSignIn();
  const [createAuthorization, {isLoading}] = useCreateAuthorizationMutation();

  async function openConsentPage(): Promise<void> {
    try {
      const {url} = await createAuthorization(id).unwrap();
      await linking.openUrl(url);
    } catch {
      showToast('error', t('services.openFailed', {name}));
    }
  }

  if (!isSignedIn) {
    return <Button label={t('signIn')} size="small" onPress={openSignIn} />;
  }
  return (
    <Button
      label={t('services.connect')}
      accessibilityLabel={t('services.connectName', {name})}
      size="small"
      isLoading={isLoading}
      onPress={openConsentPage}
    />
  );
}

function DisconnectButton({service: {id, name}}: Props): ReactElement {
  const {t} = useTranslation('sharing');
  const {openSheet, sheetProps} = useSheet();
  const [deleteConnection, {isLoading}] = useDeleteConnectionMutation();

  async function handleConfirm(): Promise<void> {
    const {error} = await deleteConnection(id);
    if (error) {
      showToast('error', t('services.disconnect.failed', {name}));
    }
  }

  return (
    <>
      <Button
        label={t('services.disconnect.action')}
        accessibilityLabel={t('services.disconnect.actionName', {name})}
        size="small"
        variant="muted"
        isLoading={isLoading}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('services.disconnect.title', {name})}
        message={t('services.disconnect.message', {name})}
        confirmLabel={t('services.disconnect.action')}
        onConfirm={handleConfirm}
      />
    </>
  );
}
