import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {selectPrivacyZones} from '../../core/slices/privacyZones.slice';
import {useAppSelector} from '../../hooks/useStore';
import {useUnits} from '../../i18n/unitsContext';
import type {RootScreenProps} from '../../navigation/types';
import {RoutingConsentRow} from '../routes/RoutingConsentRow';
import {ExposedSegmentsBanner} from './ExposedSegmentsBanner';
import {ZoneEffectsCard} from './ZoneEffectsCard';

export function PrivacyScreen({
  navigation,
}: RootScreenProps<'Privacy'>): ReactElement {
  const {t} = useTranslation('privacy');
  const units = useUnits();
  const zones = useAppSelector(selectPrivacyZones);

  const addButton = (
    <Button
      icon="plus"
      label={t('zones.add')}
      onPress={() => navigation.navigate('PrivacyZoneEditor', {})}
    />
  );
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <ExposedSegmentsBanner />
      {zones.length === 0 ? (
        <EmptyState
          icon="shield-home-outline"
          title={t('zones.emptyTitle')}
          message={t('zones.emptyMessage')}>
          {addButton}
        </EmptyState>
      ) : (
        <Card title={t('zones.title')}>
          <RowGroup>
            {zones.map(zone => (
              <ListRow
                key={zone.id}
                title={zone.name}
                subtitle={t('zones.radius', {
                  radius: t(`radii.${units}.${zone.radiusM}`),
                })}
                leading={<IconBadge icon="shield-home-outline" />}
                onPress={() =>
                  navigation.navigate('PrivacyZoneEditor', {zoneId: zone.id})
                }
              />
            ))}
          </RowGroup>
          {addButton}
        </Card>
      )}
      <ZoneEffectsCard />
      <Card>
        <RowGroup>
          <RoutingConsentRow />
        </RowGroup>
      </Card>
    </Screen>
  );
}
