import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CODE_LENGTH} from '../../../contract/accounts';
import {extractSignInCode} from '../../domain/extractSignInCode';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useRuntime} from '../../hooks/useRuntime';
import {BackendError} from '../../services/backendError';

interface CodeEntry {
  code: string;
  errorMessage?: string;
  isSubmitting: boolean;
  /** Submits as soon as `text` holds a complete code. */
  enterCode(text: string): void;
  pasteCode(): void;
}

export function useCodeEntry(email: string, onSignedIn: () => void): CodeEntry {
  const {t} = useTranslation('account');
  const {account, device} = useRuntime();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitCode(completeCode: string): Promise<void> {
    setIsSubmitting(true);
    try {
      await account.signIn({email, code: completeCode});
      onSignedIn();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsSubmitting(false);
      if (error instanceof BackendError && error.code === 'invalidCode') {
        setCode('');
      }
    }
  }

  function enterCode(text: string): void {
    if (isSubmitting) {
      return;
    }
    const digits = extractSignInCode(text);
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  async function pasteCode(): Promise<void> {
    const digits = extractSignInCode(await device.clipboard.getText());
    if (digits.length === CODE_LENGTH) {
      enterCode(digits);
    } else {
      setErrorMessage(t('code.nothingToPaste'));
    }
  }

  return {code, errorMessage, isSubmitting, enterCode, pasteCode};
}
