import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {selectCurrentShare} from '../../core/selectors/liveTracking';
import {useAppSelector} from '../../hooks/useStore';

interface Props {
  isDisabled: boolean;
}

export function LiveTrackingButton({isDisabled}: Props): ReactElement {
  const {t} = useTranslation('liveTracking');
  const navigation = useNavigation();
  const isOn = useAppSelector(selectCurrentShare)?.isActive;
  return (
    <IconButton
      icon={isOn ? 'access-point-check' : 'access-point'}
      label={t(isOn ? 'activeLabel' : 'title')}
      variant={isOn ? 'tinted' : 'plain'}
      isDisabled={isDisabled}
      onPress={() => navigation.navigate('LiveTracking')}
    />
  );
}
