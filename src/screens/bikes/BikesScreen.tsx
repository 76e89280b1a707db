import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {selectActiveBike, selectBikes} from '../../core/slices/bikes.slice';
import {useAppSelector} from '../../hooks/useStore';
import {formatBikeDetails} from '../../i18n/formatBikeDetails';
import {useUnits} from '../../i18n/unitsContext';
import type {SettingsScreenProps} from '../../navigation/types';

export function BikesScreen({
  navigation,
}: SettingsScreenProps<'Bikes'>): ReactElement {
  const {t} = useTranslation('settings');
  const units = useUnits();
  const bikes = useAppSelector(selectBikes);
  const activeBike = useAppSelector(selectActiveBike);
  return (
    <Screen
      title={t('bikes.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="plus"
          label={t('bikes.add')}
          onPress={() => navigation.navigate('BikeEditor', {})}
        />
      }>
      <Card>
        <RowGroup>
          {bikes.map(bike => (
            <ListRow
              key={bike.id}
              title={bike.name}
              subtitle={formatBikeDetails(bike, units)}
              leading={<IconBadge icon="bike" />}
              trailing={
                bike === activeBike ? (
                  <Chip label={t('bikes.active')} variant="selected" />
                ) : undefined
              }
              onPress={() =>
                navigation.navigate('BikeEditor', {bikeId: bike.id})
              }
            />
          ))}
        </RowGroup>
        <Text variant="caption" color="textSecondary">
          {t('bikes.hint')}
        </Text>
      </Card>
    </Screen>
  );
}
