import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {selectHasWarning} from '../../core/selectors/warnings';
import {useAppSelector} from '../../hooks/useStore';

const ICONS = {
  bluetoothDenied: 'bluetooth-off',
  bluetoothOff: 'bluetooth-off',
  sessionExpired: 'access-point-off',
  speechFailure: 'volume-off',
} as const;

interface Props {
  warning: keyof typeof ICONS;
}

/** Shows `warning` while it applies. A dismissed banner returns if the fault does. */
export function WarningBanner({warning}: Props): ReactElement | null {
  const hasWarning = useAppSelector(state => selectHasWarning(state, warning));
  return hasWarning ? <DismissibleBanner warning={warning} /> : null;
}

function DismissibleBanner({warning}: Props): ReactElement | null {
  const {t} = useTranslation('warnings');
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) {
    return null;
  }
  return (
    <Banner
      icon={ICONS[warning]}
      title={t(`${warning}.title`)}
      message={t(`${warning}.message`)}
      action={{label: t('dismiss'), onPress: () => setIsDismissed(true)}}
    />
  );
}
