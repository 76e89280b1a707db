import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {StatisticGrid} from '../../components/StatisticGrid';
import {selectProfile} from '../../core/slices/profile.slice';
import {convertSpeedToPace} from '../../domain/units';
import {useAppSelector} from '../../hooks/useStore';
import type {SettingsScreenProps} from '../../navigation/types';
import {ZonesCard} from './ZonesCard';

export function ZonesScreen({
  navigation,
}: SettingsScreenProps<'Zones'>): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {ftpW, maxHr, thresholdSpeedMs} = useAppSelector(selectProfile);

  function openThresholds(): void {
    navigation.navigate('Thresholds');
  }

  return (
    <Screen title={t('zones.title')} onBack={navigation.goBack}>
      <Card
        title={t('thresholds.title')}
        accessory={
          <Button
            label={t('common:edit')}
            accessibilityLabel={t('thresholds.edit')}
            size="small"
            variant="tinted"
            onPress={openThresholds}
          />
        }>
        <StatisticGrid
          statistics={[
            {label: t('thresholds.ftp'), quantity: 'power', value: ftpW},
            {label: t('thresholds.maxHr'), quantity: 'heartRate', value: maxHr},
            {
              label: t('thresholds.pace'),
              quantity: 'pace',
              value: convertSpeedToPace(thresholdSpeedMs),
            },
          ]}
        />
      </Card>
      {(['hr', 'power'] as const).map(kind => (
        <ZonesCard
          key={kind}
          kind={kind}
          onEdit={() => navigation.navigate('ZoneEditor', {kind})}
          onSetThreshold={openThresholds}
        />
      ))}
    </Screen>
  );
}
