import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {showToast} from '../../components/Toast';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useRuntime} from '../../hooks/useRuntime';
import {useRequestCodeMutation} from '../../services/accounts.api';

const RESEND_DELAY_S = 30;

interface Props {
  email: string;
  onResent(): void;
}

export function ResendButton({email, onResent}: Props): ReactElement {
  const {t} = useTranslation('account');
  const {clock} = useRuntime().device;
  const [requestCode, {isLoading}] = useRequestCodeMutation();
  const getErrorMessage = useErrorMessage();
  const [remainingS, setRemainingS] = useState(RESEND_DELAY_S);

  const isCountingDown = remainingS > 0;
  useEffect(() => {
    // Timers stop while the user is in the mail app, so ticks cannot be counted.
    const endMs = clock.getMonotonicMs() + RESEND_DELAY_S * 1000;
    const updateCountdown = (): void =>
      setRemainingS(Math.round((endMs - clock.getMonotonicMs()) / 1000));
    return isCountingDown
      ? clock.setInterval(updateCountdown, 1000)
      : undefined;
  }, [clock, isCountingDown]);

  async function handlePress(): Promise<void> {
    const {error} = await requestCode({email});
    if (error) {
      showToast('error', getErrorMessage(error));
    } else {
      showToast('success', t('code.resent'));
      setRemainingS(RESEND_DELAY_S);
      onResent();
    }
  }

  if (isCountingDown) {
    return (
      <Chip
        icon="timer-outline"
        label={t('code.resendCountdown', {seconds: remainingS})}
      />
    );
  }
  return (
    <Button
      label={t('code.resend')}
      size="small"
      variant="tinted"
      isLoading={isLoading}
      onPress={handlePress}
    />
  );
}
