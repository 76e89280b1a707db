import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {selectHasRadar} from '../../core/selectors/sensors';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useAppSelector} from '../../hooks/useStore';

export function RadarLockedBanner(): ReactElement | null {
  const {t} = useTranslation('sensors');
  const hasRadar = useAppSelector(selectHasRadar);
  const {isEntitled, openUpgrade} = useEntitlement('radar');

  if (isEntitled || !hasRadar) {
    return null;
  }
  return (
    <Banner
      icon="bell-off"
      title={t('radar.locked.title')}
      message={t('radar.locked.message')}
      action={{label: t('radar.locked.action'), onPress: openUpgrade}}
    />
  );
}
